import type {Day} from '@wellness/core';

/** The phone's health store. It can only be read, and only for steps. */
export interface HealthStore {
  name: 'healthConnect' | 'appleHealth' | 'browser';
  /** `undisclosed`: the store never says whether reading is allowed. */
  permission(): Promise<
    'granted' | 'withheld' | 'undisclosed' | 'notInstalled' | 'unsupported'
  >;
  askToRead(): Promise<unknown>;
  /** The store's own totals, which count a phone and a watch once. Both ends are included. */
  dailySteps(from: Day, to: Day): Promise<{date: Day; steps: number}[]>;
  /** Opens the place where access is changed, or where the store is installed. */
  openSettings(): Promise<unknown>;
}
