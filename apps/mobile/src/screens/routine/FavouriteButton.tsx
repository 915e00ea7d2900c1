import type {Serving} from '@wellness/core';

export function FavouriteButton(_: {serving: Serving}) {
  return null;
}
