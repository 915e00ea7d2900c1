import {withoutArticle} from './spelling';
import type {Vocabulary} from './vocabulary';

const SHORTEST_PART = 3;
const LONGEST_PAIR = 24;

/** Joins "water melon", and splits "icecream". */
export function mendSpaces(words: string[], vocabulary: Vocabulary): string[] {
  const knows = (word: string) =>
    word.length >= SHORTEST_PART && vocabulary.knows(withoutArticle(word));

  function split(word: string): string[] {
    if (word.length > LONGEST_PAIR || knows(word)) return [word];
    for (let at = SHORTEST_PART; at <= word.length - SHORTEST_PART; at++) {
      const parts = [word.slice(0, at), word.slice(at)];
      if (!parts.every(knows)) continue;
      return vocabulary.hasLikelyReading(withoutArticle(word)) ? [word] : parts;
    }
    return [word];
  }

  const mended: string[] = [];
  for (const word of words) {
    const previous = mended.at(-1);
    if (previous && word.length >= SHORTEST_PART && knows(previous + word)) {
      mended[mended.length - 1] = previous + word;
    } else {
      mended.push(...split(word));
    }
  }
  return mended;
}
