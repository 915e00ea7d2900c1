import {isArabic} from '../names';

export function withoutArticle(word: string): string {
  return word.includes('ل') ? word.replace(/^(و?ب?ال|لل)(?=..)/, '') : word;
}

/** What a word shares with its plural, dual and feminine. لبنة is no form of لبن, nor دونات of دون. */
export function stem(word: string): string {
  if (isArabic(word))
    return word.replace(
      /(?<=..)(ات|ه)$(?<!^لبنه|^دونات)|(?<=...)(تين|تان)$/,
      '',
    );
  if (!/[esy]$/.test(word)) return word;
  return word
    .replace(/(?<=..)(ies|ie|y)$/, 'i')
    .replace(/(?<=[al])ves$/, 'f')
    .replace(/(?<=...)(es|e|(?<!s)s)$/, '');
}
