import type {CookedAs, Picked} from '@wellness/core';
import {v4 as uuid} from 'uuid';

/** Without foods the form is Manual, which can start from a name. */
export interface FormStart {
  foods?: Picked[];
  /** The parts of a typed meal that were not understood. */
  unknown?: string[];
  name?: string;
  /** For a recipe that starts from one of ours. */
  cooked?: CookedAs;
}

let latest: {id: string; start: FormStart} | undefined;

/** Keeps what the meal form should open with, so that its route needs only an id. */
export function handOver(start: FormStart): string {
  latest = {id: uuid(), start};
  return latest.id;
}

export function handedOver(id: string | undefined): FormStart {
  return latest && latest.id === id ? latest.start : {};
}
