import {ALSO_FOODS, BEFORE_PLURAL, type Scale, type Size} from './grammar';
import type {Lexicon} from './Lexicon';
import type {Token} from './tokens';

/** An amount as it was said, before it is known of what. */
export interface Quantity {
  count?: number;
  unit?: string;
  size?: Size;
  /** The unit says how big each piece was: "a steak the size of my palm". */
  isLikeness?: boolean;
  /** It settles the amount, whatever else was said. */
  exact?: {scale: Scale; value: number};
}

const ARTICLES = ['a', 'an'];
const AND = ['and', 'و'];
const DOZEN = ['dozen', 'دسته', 'درزن', 'دزينه'];
/** How full a spoon or how thick a slice is: before the unit in English, and after it in Arabic. */
const FULLNESS = {
  before: /^(heaped|heaping|level|rounded|thin|thick|full|generous|good)$/,
  after: /^(مليان|ممتلي|مملو|ممسوح|رفيع|رقيق|سميك|تخين)(ه|ين|تين|تان)?$/,
};
const SPOON_KINDS = new Map<string, Size>([
  ['شاي', 'small'],
  ['طعام', 'large'],
  ['اكل', 'large'],
]);
/** Amounts by the hand or the matchbox, as they are worded, each with its unit. */
const LIKENESSES = [
  ['palm', 'palm|hand', 'كف|كفه|راحه'],
  ['cup', 'fist', 'قبضه'],
  ['piece', 'thumb|matchbox', 'ابهام|علبه (ال)?كبريت'],
].map(([unit, english, arabic]) => ({
  unit,
  wording: new RegExp(
    [
      `^(${english}) (sized?( (piece|portion|serving|slice)s?)?|of) `,
      `^(about )?(the )?size of (a |my |the |your )?(${english})( of my hand)? `,
      `^(قد|اد|بقد|قدر|حجم|بحجم|مقدار|بمقدار) (ال)?(${arabic})( (ال)?(يد|ايد)ي?)? `,
    ].join('|'),
  ),
}));
const OPENS_LIKENESS =
  /^(palm|hand|fist|thumb|matchbox|about|the|size|ب?(قد|حجم|مقدار)|اد|قدر)$/;
const LONGEST_LIKENESS = 9;

/** Two numbers in a row as one, or undefined if they are two amounts. */
function combine(
  total: number,
  next: number,
  token: Token,
  afterAnd: boolean,
): number | undefined {
  const inDigits = token.value !== undefined;
  if (DOZEN.includes(token.word)) return afterAnd ? undefined : total * next;
  if (next < 1) {
    if (!Number.isInteger(total)) return undefined;
    return afterAnd || inDigits ? total + next : total * next;
  }
  if (inDigits) return undefined;
  if (next === 100 && total < 10 && !afterAnd) return total * next;
  const fillsZeros =
    total >= 20 && total % (next < 10 ? 10 : 100) === 0 && next < 100;
  // Arabic says the ones first: خمسة وعشرين.
  const addsTens =
    total % 100 >= 1 && total % 100 < 10 && next % 10 === 0 && next < 100;
  return fillsZeros || addsTens ? total + next : undefined;
}

/** Reads one amount, such as "1½ cups of", "نص كيلو" or "معلقتين كبار". */
export class QuantityReader {
  constructor(
    private readonly tokens: Token[],
    private readonly lexicon: Lexicon,
    /** The first token that has not been read. */
    public at: number,
  ) {}

  read(): Quantity | undefined {
    const start = this.at;
    if (this.word() === 'x' && this.tokens[start + 1]?.value !== undefined)
      this.at++;
    const count = this.number();
    if (count !== undefined) while (this.skip('x', 'of', 'من', ...ARTICLES));
    const quantity = this.likeness(count) ??
      this.measured(count) ??
      this.packs(count) ?? {count};
    if (this.at === start) return undefined;
    this.skip('of');
    return quantity;
  }

  private word(ahead = 0): string {
    return this.tokens[this.at + ahead]?.word ?? '';
  }

  private skip(...words: string[]): boolean {
    const found = words.includes(this.word());
    if (found) this.at++;
    return found;
  }

  private valueAt(ahead: number): number | undefined {
    const [word, next] = [this.word(ahead), this.word(ahead + 1)];
    if (word === 'a' && ['bit', 'little', 'lot'].includes(next))
      return undefined;
    const measure = this.lexicon.measure(next);
    const beforePlural = measure
      ? 'unit' in measure && measure.isPlural
      : /(ات|رباع|تربع)$/.test(next);
    if (beforePlural && BEFORE_PLURAL.has(word)) return BEFORE_PLURAL.get(word);
    if (ALSO_FOODS.includes(word)) {
      const goesOn =
        AND.includes(next) &&
        /^(خمسه|.+[يو]ن)$/.test(this.word(ahead + 2)) &&
        (this.valueAt(ahead + 2) ?? 0) >= 5;
      if (!goesOn && !(measure && 'scale' in measure)) return undefined;
    }
    return (
      this.tokens[this.at + ahead]?.value ?? this.lexicon.numbers.get(word)
    );
  }

  private number(): number | undefined {
    // "A couple", "a half" and "a 200 g steak" are not one of anything.
    if (ARTICLES.includes(this.word()) && this.valueAt(1) !== undefined)
      this.at++;
    let total = this.valueAt(0);
    if (total === undefined) return undefined;
    for (this.at++; ;) {
      if (DOZEN.includes(this.word(1))) this.skip(...ARTICLES);
      const afterAnd = AND.includes(this.word());
      const ahead = afterAnd ? (ARTICLES.includes(this.word(1)) ? 2 : 1) : 0;
      const next = ARTICLES.includes(this.word(ahead))
        ? undefined
        : this.valueAt(ahead);
      const joined: number | undefined =
        next && combine(total, next, this.tokens[this.at + ahead]!, afterAnd);
      if (!joined) return total;
      total = joined;
      this.at += ahead + 1;
    }
  }

  private measured(said: number | undefined): Quantity | undefined {
    const sizeBefore = this.lexicon.size(this.word());
    const ahead = sizeBefore || FULLNESS.before.test(this.word()) ? 1 : 0;
    const measure = this.lexicon.measure(this.word(ahead));
    // Arabic puts a size after its noun, so this one belongs to the food before.
    if (!measure || (ahead && !/^[a-z]/.test(this.word()))) return undefined;
    const stated = said ?? measure.count;
    if (
      'scale' in measure &&
      stated === undefined &&
      (measure.times < 200 || this.word().length < 3)
    )
      return undefined;
    this.at += ahead + 1;

    if ('scale' in measure) {
      this.skip(
        'oz',
        'ounce',
        'ounces',
        'جرام',
        'غرام',
        'لتر',
        'حراريه',
        'حراري',
      );
      return {
        exact: {
          scale: measure.scale,
          value: ((stated ?? 1) + this.oddFraction()) * measure.times,
        },
      };
    }
    const {unit, isPlural} = measure;
    const size = sizeBefore ?? this.sizeAfter(unit);
    if (FULLNESS.after.test(this.word())) this.at++;
    return {
      unit,
      size,
      count:
        isPlural && stated === undefined
          ? undefined
          : (stated ?? 1) + this.oddFraction(),
    };
  }

  private likeness(count = 1): Quantity | undefined {
    if (!OPENS_LIKENESS.test(this.word())) return undefined;
    const ahead = this.tokens
      .slice(this.at, this.at + LONGEST_LIKENESS)
      .map(({word}) => `${word} `)
      .join('');
    for (const {unit, wording} of LIKENESSES) {
      const [said] = wording.exec(ahead) ?? [];
      if (!said) continue;
      this.at += said.split(' ').length - 1;
      return {count, unit, isLikeness: true};
    }
    return undefined;
  }

  /** "2 x 30 g". */
  private packs(count: number | undefined): Quantity | undefined {
    const each = this.tokens[this.at]?.value;
    const measure = this.lexicon.measure(this.word(1));
    const isTimes =
      this.word(-1) === 'x' || this.tokens[this.at - 1]?.value === undefined;
    if (!count || !each || !isTimes || !measure || !('scale' in measure))
      return undefined;
    this.at++;
    return this.measured(count * each);
  }

  private sizeAfter(unit: string): Size | undefined {
    const beforeFood =
      this.word(1) !== '' && !this.lexicon.joints.has(this.word(1));
    const size =
      this.lexicon.size(this.word()) ??
      (unit === 'spoon' && beforeFood
        ? SPOON_KINDS.get(this.word())
        : undefined);
    if (size) this.at++;
    return size;
  }

  /** The end of "كوب ونص" or "كيلو إلا ربع", but not the start of "ونص رغيف". */
  private oddFraction(): number {
    const sign = AND.includes(this.word()) ? 1 : this.word() === 'الا' ? -1 : 0;
    const ahead =
      ARTICLES.includes(this.word(1)) || /^(ارباع|quarters)$/.test(this.word(2))
        ? 2
        : 1;
    const fraction =
      (this.valueAt(ahead) ?? 1) * (ahead === 2 ? (this.valueAt(1) ?? NaN) : 1);
    const next = this.word(ahead + 1);
    if (
      !sign ||
      !(fraction < 1) ||
      this.lexicon.measure(next) ||
      /^(فرخه|دجاجه?|فروج)$/.test(next)
    )
      return 0;
    this.at += ahead + 1;
    return sign * fraction;
  }
}
