import {plainDigits} from '../numbers';

const SAME_LETTER: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ھ: 'ه',
  ہ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  گ: 'ك',
  ݣ: 'ك',
  چ: 'ج',
  پ: 'ب',
  ڤ: 'ف',
  ڨ: 'ق',
};
const LETTER_VARIANTS = new RegExp(
  `[${Object.keys(SAME_LETTER).join('')}]`,
  'g',
);
const PLAIN_WORD = /^[a-zابت-غف-وي]+$/;

/** Splits text into words without case, accents, vowel marks, hamza or tatweel. */
export function plainWords(text: string): string[] {
  if (PLAIN_WORD.test(text)) return [text];
  return (
    plainDigits(text)
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}\p{Lm}ء'’‘`]/gu, '')
      .replace(LETTER_VARIANTS, letter => SAME_LETTER[letter]!)
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

/** The same for names that differ only in case, spacing, punctuation or common Arabic spellings. */
export function nameKey(name: string): string {
  // A name may be nothing but an emoji.
  return plainWords(name).join(' ') || name.trim();
}

export function isArabic(text: string): boolean {
  return /[ء-يٮ-ۓ\ufb50-\ufdff\ufe70-\ufefc]/.test(text);
}
