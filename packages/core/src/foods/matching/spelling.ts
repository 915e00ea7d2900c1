import {distance} from 'fastest-levenshtein';

export const SHORTEST_MISSPELT = 3;

export function withoutArticle(word: string): string {
  return word.replace(/^(و?ب?ال|لل)(?=..)/, '');
}

/** What a word shares with its plural, dual and feminine. */
export function stem(word: string): string {
  return word
    .replace(/(?<=..)(ات|ه)$|(?<=...)(تين|تان)$/, '')
    .replace(/(?<=..)(ies|ie|y)$/, 'i')
    .replace(/(?<=[al])ves$/, 'f')
    .replace(/(?<=...)(es|e|(?<!s)s)$/, '');
}

/** The word, and each way to leave out one letter. Words one typo apart share one of these. */
export function omissions(word: string): string[] {
  const shorter = Array.from(
    {length: word.length},
    (_, at) => word.slice(0, at) + word.slice(at + 1),
  );
  return [word, ...shorter];
}

const sortedLetters = (word: string) => [...word].sort().join('');

/** One letter added, dropped, changed or moved. */
export function isSlip(typed: string, word: string): boolean {
  const edits = distance(typed, word);
  return (
    edits === 1 || (edits === 2 && sortedLetters(typed) === sortedLetters(word))
  );
}
