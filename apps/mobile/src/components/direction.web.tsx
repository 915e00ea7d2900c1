import type * as Native from './direction';

export const viewDirection: typeof Native.viewDirection = dir => ({
  dir,
  style: {},
});

export const textDirection: typeof Native.textDirection = dir => ({
  dir,
  style: {},
});

export const setApart: typeof Native.setApart = (words, dir) => (
  <bdi dir={dir}>{words}</bdi>
);
