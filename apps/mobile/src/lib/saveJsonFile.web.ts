import type * as Native from './saveJsonFile';

export const saveJsonFile: typeof Native.saveJsonFile = (download, json) => {
  const href = URL.createObjectURL(
    new Blob([json], {type: 'application/json'}),
  );
  Object.assign(document.createElement('a'), {href, download}).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
};

export const sweepExportCopy: typeof Native.sweepExportCopy = () =>
  Promise.resolve();
