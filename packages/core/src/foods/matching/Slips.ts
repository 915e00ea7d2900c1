import {distance} from 'fastest-levenshtein';
import {groupBy} from './groupBy';

export const SHORTEST_MISSPELT = 3;

const sortedLetters = (word: string) => [...word].sort().join('');

/** One letter added, dropped, changed or moved. */
function isSlip(typed: string, word: string): boolean {
  const edits = distance(typed, word);
  return (
    edits === 1 ||
    (edits === 2 &&
      typed.length === word.length &&
      sortedLetters(typed) === sortedLetters(word))
  );
}

/** A slip leaves the first or the last third of a word alone. */
function ends(text: string, length: number): string[] {
  const kept = Math.max(1, Math.floor(length / 3));
  return [text.slice(0, kept) + length, length + text.slice(-kept)];
}

/** Which letters a text has, as bits. */
function letterBits(text: string): number {
  let bits = 0;
  for (let at = 0; at < text.length; at++) bits |= 1 << text.charCodeAt(at);
  return bits;
}

const lessOneBit = (bits: number) => bits & (bits - 1);

/** Finds the spellings that are one slip from a typed one. Cheap to build, since a phone does so while its user waits. */
export class Slips {
  private byEnd?: Map<string, string[]>;
  private readonly lettersByEnd = new Map<string, number[]>();

  constructor(private readonly spellings: () => Iterable<string>) {}

  from(typed: string): string[] {
    if (typed.length < SHORTEST_MISSPELT) return [];
    this.byEnd ??= groupBy(this.spellings(), text => ends(text, text.length));
    const letters = letterBits(typed);
    const slips: string[] = [];
    for (let length = typed.length - 1; length <= typed.length + 1; length++) {
      for (const end of ends(typed, length)) {
        const near = this.byEnd.get(end);
        if (!near) continue;
        this.lettersOf(end, near).forEach((its, at) => {
          // A slip takes away one letter and brings one, at most.
          if (lessOneBit(lessOneBit(letters ^ its)) !== 0) return;
          const text = near[at]!;
          if (!slips.includes(text) && isSlip(typed, text)) slips.push(text);
        });
      }
    }
    return slips;
  }

  private lettersOf(end: string, texts: string[]): number[] {
    let letters = this.lettersByEnd.get(end);
    if (!letters) this.lettersByEnd.set(end, (letters = texts.map(letterBits)));
    return letters;
  }
}
