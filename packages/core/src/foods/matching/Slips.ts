import {distance} from 'fastest-levenshtein';
import {groupBy} from './groupBy';

export const SHORTEST_MISSPELT = 3;

const sortedLetters = (word: string) => [...word].sort().join('');

/** One letter added, dropped, changed or moved. */
function isSlip(typed: string, word: string): boolean {
  const edits = distance(typed, word);
  return (
    edits === 1 || (edits === 2 && sortedLetters(typed) === sortedLetters(word))
  );
}

/** A slip leaves the first or the last third of a word alone. */
function ends(text: string, length: number): string[] {
  const kept = Math.max(1, Math.floor(length / 3));
  return [text.slice(0, kept) + length, length + text.slice(-kept)];
}

/** Finds the spellings that are one slip from a typed one. Cheap to build, since a phone does so while its user waits. */
export class Slips {
  private byEnd?: Map<string, string[]>;

  constructor(private readonly spellings: () => Iterable<string>) {}

  from(typed: string): string[] {
    if (typed.length < SHORTEST_MISSPELT) return [];
    const byEnd = (this.byEnd ??= groupBy(this.spellings(), text =>
      ends(text, text.length),
    ));
    const near = [-1, 0, 1]
      .flatMap(more => ends(typed, typed.length + more))
      .flatMap(end => byEnd.get(end) ?? []);
    return [...new Set(near)].filter(text => isSlip(typed, text));
  }
}
