import type * as Native from './sweep';

// A browser reads the chosen file where it is, and makes no copy.
export const sweepPhotoCopies: typeof Native.sweepPhotoCopies = () =>
  Promise.resolve();
