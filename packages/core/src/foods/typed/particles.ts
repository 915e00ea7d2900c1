import {flatMap} from '../matching/flatMap';
import {CHAT_WORDS} from './chat';
import {WITHOUT_IN_DIALECT} from './grammar';
import {countedForms, type Lexicon} from './Lexicon';
import type {Pantry} from './Pantry';
import type {Token} from './tokens';

/** Parts Arabic's "and" and "with" from the words that they are written on, and mends what digits split. */
export function separateParticles(
  tokens: Token[],
  lexicon: Lexicon,
  pantry: Pantry,
): Token[] {
  const isCounted = (word: string) =>
    !pantry.isListed(word) &&
    countedForms(word).some(form => pantry.isListed(form.word));
  const isWord = (word: string) =>
    lexicon.has(word) ||
    pantry.isListed(word) ||
    isCounted(word) ||
    WITHOUT_IN_DIALECT.includes(word);

  function part(token: Token): Token[] {
    const {word, start, end} = token;
    const [particle = '', rest] = [word[0], word.slice(1)];
    if (!'وب'.includes(particle) || rest.length < 2 || isWord(word))
      return [token];
    // A food keeps its ب, which may be part of a dish's name. A strange word loses its و, so as to be shown alone.
    const parts =
      particle === 'و'
        ? pantry.confidence(word) <= pantry.confidence(rest)
        : lexicon.has(rest) || isCounted(rest);
    return parts
      ? [
          {word: particle, start, end: start + 1},
          ...part({word: rest, start: start + 1, end}),
        ]
      : [token];
  }

  /** A digit at either end of a word may be a letter of chat Arabic: "3eish", "fera5". */
  function isChatWord(first: string, second: string): boolean {
    const whole = first + second;
    if (!/^[235-9][a-z]{2}|[a-z]{2}[2357]$/.test(whole)) return false;
    if (
      CHAT_WORDS.has(whole) ||
      pantry.isListed(whole) ||
      /^3(ei|ai|asal|adas|enab)/.test(whole)
    )
      return true;
    return /^\d$/.test(first)
      ? !isWord(second) && pantry.confidence(second) < 0.9
      : !isWord(first) && pantry.confidence(whole) > pantry.confidence(first);
  }

  const mended: Token[] = [];
  for (const token of flatMap(tokens, part)) {
    const {word, start, end} = token;
    const before = mended.at(-1);
    const dialect = WITHOUT_IN_DIALECT.indexOf(word);
    if (before?.end === start && isChatWord(before.word, word)) {
      mended.splice(-1, 1, {
        word: before.word + word,
        start: before.start,
        end,
      });
    } else if (dialect >= 0 && before?.word === 'من') {
      mended.splice(-1, 1, {word: 'بدون', start: before.start, end});
    } else {
      mended.push(dialect > 1 ? {...token, word: 'بدون'} : token);
    }
  }
  return mended.map((token, at) => {
    const word = CHAT_WORDS.get(token.word);
    // "Lahm bi ajeen" is an English name.
    const isInName = () =>
      at > 0 &&
      pantry.isWholeName(mended.slice(at - 1, at + 2).map(each => each.word));
    return word && !isInName() ? {...token, word} : token;
  });
}
