import {parseTypedNumber, plainDigits} from '../../numbers';
import {plainWords} from '../names';

/** Where something stands in the typed text. */
export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  /** A plain word, a number's digits, or "," for any mark that ends an item. */
  word: string;
  /** For digits. NaN when they could mean two numbers, as 1.200 could. */
  value?: number;
}

export const STOP = ',';

const DIGIT = '[0-9٠-٩۰-۹０-９]';
const UNSEEN = '\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069\\ufeff';
const LIST_NUMBER = `^ *${DIGIT}{1,2}[.)-] `;
const CLOCK = `${DIGIT}{1,2}(?:[:.]${DIGIT}{2})?`;
/** A time of day, a date or a pizza's width counts nothing. */
const NO_AMOUNT = `الساع[ةه] ${CLOCK}|${CLOCK}[ -]?(?:[ap]m|o['’]?clock|inch(?:es)?)\\b|(?:\\d+(?:st|nd|rd|th)|(?:six|twelve)[ -]inch)\\b`;
const NUMBER = `(?:${DIGIT}+|(?<![^\\s(+])[.٫]${DIGIT}+)(?:[.,٫٬،/⁄:–-]${DIGIT}+)*(?: ?[%٪])?|[¼½¾⅓⅔⅛]`;
const MARK =
  '\\bw/o?(?![a-z])|(?<!\\b(?:[dm]r|oz|fl|lbs?|tb?sp))\\.|[,،;؛+\\n!?؟/|•&×*]';
const EMOJI =
  '[\\u2615\\u{1f32d}-\\u{1f37f}\\u{1f950}-\\u{1f96f}\\u{1f9c0}-\\u{1f9cb}\\u{1fad0}-\\u{1fadf}]';
const SIGNS: Record<string, string> = {
  '&': 'and',
  '×': 'x',
  '*': 'x',
  'w/': 'with',
  'w/o': 'without',
};
// A digit between Latin letters is a letter of chat Arabic, as in "ta3meya".
const WORD = /\p{L}(?:[\p{L}\p{M}'’‘`]|(?<=[a-wyz])[235-9](?=[a-z]))*/u;
const TOKEN = new RegExp(
  `(${LIST_NUMBER})|(${NO_AMOUNT})|(${NUMBER})|(${MARK})|(${EMOJI})|${WORD.source}(?:[${UNSEEN}]+${WORD.source})*`,
  'gimu',
);

function readDigits(typed: string): [word: string, value?: number] {
  const text = plainDigits(typed).normalize('NFKD');
  const word = text.replace(/\D/g, '');
  // A percentage describes the food.
  if (/[%٪]/.test(text)) return [word];
  const [above = NaN, below = 1, more] = text
    .split(/[/⁄]/)
    .map(part => Number(parseTypedNumber(part)));
  return [word, more === undefined ? above / below : NaN];
}

export function readTokens(text: string): Token[] {
  const tokens: Token[] = [];
  // Unlike matchAll, exec does not copy the long pattern for each text.
  for (let match; (match = TOKEN.exec(text));) {
    const [typed, listNumber, noAmount, digits, mark, emoji] = match;
    if (noAmount) continue;
    const [start, end] = [match.index, TOKEN.lastIndex];
    const add = (word: string, value?: number) =>
      tokens.push({word, start, end, value});
    if (listNumber ?? mark) add(SIGNS[typed.toLowerCase()] ?? STOP);
    else if (emoji) add(emoji);
    else if (digits) add(...readDigits(digits));
    else for (const word of plainWords(typed)) add(word === 'n' ? 'and' : word);
  }
  return tokens;
}
