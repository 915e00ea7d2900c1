import {isArabic} from '../names';
import type {FoodIndex} from './FoodIndex';
import {stem, withoutArticle} from './spelling';
import {namesAFood} from './terms';

/** English ends with its main noun, so "Cracker Barrel" is no cracker. */
const headOf = (words: string[]) =>
  words.some(isArabic) ? words : words.slice(-1);

/** Which comma-separated part of a name says what the food is, past any maker's name. -1 if no word is known. */
export function mainPart(
  parts: string[][],
  typedOpening: string[],
  index: FoodIndex,
): number {
  const {vocabulary, names, lists} = index;
  const naming = (words: string[]) =>
    words.map(withoutArticle).filter(word => namesAFood(word, lists));
  const knows = (word: string) => vocabulary.knows(word);
  const isKind = (word: string) => lists.kinds.has(stem(word));
  const first = parts.findIndex(words => naming(words).some(knows));
  if (first < 0 || first === parts.length - 1) return first;

  // "Cooked in water" says how it was made, and not what.
  const subjects = parts.map(words => {
    const link = words.findIndex(word => lists.links.has(word));
    const joins = link < 0 || words[link] === 'and';
    return naming(joins ? words : words.slice(0, link));
  });
  const later = (test: (words: string[]) => boolean) =>
    subjects.findIndex((words, at) => at > first && test(words));
  const next = later(words => words.some(knows));
  const opening = naming(first === 0 ? typedOpening : parts[first]!);
  if (next < 0) return first;
  if (first === 0 && opening.every(word => lists.categories.has(word)))
    return next;

  const isFood = (word: string) => isKind(word) || names.has([word]);
  if (first > 0 && opening.some(isFood)) return first;
  // "Olive Garden" has two words that we know, and is still no food.
  const isStrange =
    (first > 0 && !names.has(opening)) ||
    opening.some(word => !knows(word) && !names.has([word])) ||
    (opening.length === 2 && index.identify(opening).length === 0);
  if (!isStrange) return first;
  if (headOf(opening).some(isKind))
    return subjects[next]!.some(isKind) ? next : first;
  const food = later(words => words.some(isFood) || names.has(words.slice(-2)));
  if (food >= 0) return food;
  return first > 0 || headOf(opening).some(isFood) ? first : next;
}
