import type {Sharp} from 'sharp';
import type {CatalogueFood} from '../foods/catalogue';

export interface Helping {
  food: CatalogueFood;
  grams: number;
}

/** What an analyser saw, before it is put in the user's language. */
export interface Reading {
  /** The main item comes first. Never empty. */
  items: Helping[];
  alternatives: Helping[];
  unsure: boolean;
}

export interface Analyser {
  /** How many photos it works on at once. */
  concurrency: number;
  /** Null means that the photo shows no food. */
  read(photo: Sharp, signal?: AbortSignal): Promise<Reading | null>;
  start?(): void;
  close?(): Promise<void>;
}

export const MOST_ALTERNATIVES = 5;

/** An error's message with its causes, where fetch keeps the useful part. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const {message, code, cause} = error as NodeJS.ErrnoException;
  return [message || code, cause ? explain(cause) : '']
    .filter(Boolean)
    .join(': ');
}
