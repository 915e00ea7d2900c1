import type {PhotoPlace} from '@wellness/core';
import type {Sharp} from 'sharp';
import type {CatalogueFood} from '../foods/catalogue';
import type {IfQuiet} from './WaitingLine';

export interface Helping {
  food: CatalogueFood;
  grams: number;
  chance?: number;
}

export interface SeenFood extends Helping {
  at?: PhotoPlace;
  unsure: boolean;
  alternatives: Helping[];
  /** Set when it is laid out for several people. `grams` is then one serving. */
  wholeGrams?: number;
}

/** A meal as an analyser saw it, before it is put in the user's language. */
export interface Reading {
  /** The main dish comes first. Never empty. */
  items: SeenFood[];
  maybe: SeenFood[];
  /** The true calories of four meals in five lie within these multiples of the estimate. */
  range: {low: number; high: number};
}

/** Null means that the photo shows no food. */
export type Seen = Reading | 'label' | null;

export interface Analyser {
  /** How many photos it works on at once. */
  concurrency: number;
  read(
    photo: Sharp,
    turn: {ifQuiet: IfQuiet; signal?: AbortSignal},
  ): Promise<Seen>;
  start?(): void;
  close?(): Promise<void>;
}

export const MOST_ALTERNATIVES = 5;
export const MOST_MAYBE = 3;
export const PHONE_PHOTO_RANGE = {low: 0.66, high: 1.63};

/** An error's message with its causes, where fetch keeps the useful part. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const {message, code, cause} = error as NodeJS.ErrnoException;
  return [message || code, cause ? explain(cause) : '']
    .filter(Boolean)
    .join(': ');
}
