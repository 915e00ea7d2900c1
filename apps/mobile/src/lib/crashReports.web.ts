import type * as Native from './crashReports';

// The page may talk to our own server alone, so a crash goes no further than React's console message.
export const reportCrash: typeof Native.reportCrash = () => {};
