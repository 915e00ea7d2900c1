import type {Unit} from '../catalogueData';
import {isArabic} from '../names';
import {byWord, JOINTS, NUMBERS, SCALES, SIZES, type Scale} from './grammar';

/** A weight or volume, such as a kilo, or a household unit. */
export type Measure =
  {scale: Scale; times: number} | {unit: string; isPlural: boolean};

const ENDINGS: [ending: RegExp, singular: string, count: number][] = [
  [/(?<=..)(تين|تان|تي|تا)$/, 'ه', 2],
  [/(?<=..)(ين|ان)$/, '', 2],
  [/(?<=..)(ايتين|يتين|تين|تان)$/, '', 2],
  [/(?<=...)يتين$/, 'ي', 2],
  // Egypt's "one of", as in طماطماية, and its plural, which follows a number.
  [/(?<=...)اي(ه|ات)$/, '', 1],
  [/(?<=...)اي(ه|ات)$/, 'ه', 1],
  [/(?<=...)اي(ه|ات)$/, 'ا', 1],
];

/** The words of which an Arabic word may be two, or one. */
export function countedForms(word: string): {word: string; count: number}[] {
  if (!/[نياهت]$/.test(word)) return [];
  return ENDINGS.filter(([ending]) => ending.test(word)).map(
    ([ending, singular, count]) => ({
      word: word.replace(ending, singular),
      count,
    }),
  );
}

/** The words for amounts. */
export class Lexicon {
  readonly numbers = byWord(NUMBERS);
  readonly joints = byWord(JOINTS);
  private readonly sizes = byWord(SIZES);
  private readonly measures: Map<string, Measure>;

  constructor(units: Unit[]) {
    this.measures = byWord<Measure>([
      ...SCALES.map(([scale, times, words]): [Measure, string] => [
        {scale, times},
        words,
      ]),
      ...units.flatMap(
        ({id, typed = [], typedPlural = []}): [Measure, string][] => [
          [{unit: id, isPlural: false}, typed.join(' ')],
          [{unit: id, isPlural: true}, typedPlural.join(' ')],
        ],
      ),
    ]);
    this.measures.delete('');
  }

  /** With the count that a dual such as رغيفين carries. */
  measure(word = ''): (Measure & {count?: number}) | undefined {
    const listed = this.measures.get(word);
    if (listed || !isArabic(word)) return listed;
    const dual = countedForms(word).find(
      form =>
        form.count === 2 &&
        // مليان is "full", and not two millilitres.
        form.word !== 'ملي' &&
        form.word.length > 1 &&
        this.measures.has(form.word),
    );
    if (dual) return {...this.measures.get(dual.word)!, count: 2};
    // As it is spoken, "معلقت", or as it is declined, "غراما".
    return this.measures.get(
      word.replace(/(?<=...)ت$/, 'ه').replace(/(?<=...)ا$/, ''),
    );
  }

  size(word = '') {
    return (
      this.sizes.get(word) ?? this.sizes.get(countedForms(word)[0]?.word ?? '')
    );
  }

  has(word: string): boolean {
    return (
      this.numbers.has(word) ||
      this.joints.has(word) ||
      (this.measure(word) ?? this.size(word)) !== undefined
    );
  }
}
