import {SUGAR, WITHOUT, type Joint} from './grammar';
import {countedForms, type Lexicon} from './Lexicon';
import {hasUnit, type Pantry} from './Pantry';
import {separateParticles} from './particles';
import {QuantityReader, type Quantity} from './quantities';
import {readTokens, STOP, type Span, type Token} from './tokens';

export interface WordPiece extends Span {
  kind: 'word';
  word: string;
}

export interface JointPiece extends Span {
  kind: 'joint';
  word: string;
  joint: Joint;
}

export interface QuantityPiece extends Span {
  kind: 'quantity';
  quantity: Quantity;
  /** It is part of the next word, as two is of بيضتين. */
  leads?: boolean;
}

export type Piece = WordPiece | JointPiece | QuantityPiece;

const LONGEST_NAME = 6;
const SANDWICH_WORD = 'شطيره';

/** Sorts a text's words into amounts, joints such as "and", and the words of foods. */
class PieceReader {
  private readonly pieces: Piece[] = [];
  private at = 0;

  constructor(
    private readonly tokens: Token[],
    private readonly lexicon: Lexicon,
    private readonly pantry: Pantry,
  ) {}

  read(): Piece[] {
    while (this.at < this.tokens.length) {
      if (!this.takeName() && !this.takeQuantity()) this.takeWord();
    }
    return this.pieces;
  }

  /** A name may hold what looks like an amount: "ورق عنب", "3 in 1", "quarter pounder". */
  private takeName(): boolean {
    const ahead = this.tokens.slice(this.at, this.at + LONGEST_NAME);
    const looksCounted = ({word, value}: Token) =>
      value !== undefined ||
      this.lexicon.numbers.has(word) ||
      this.lexicon.measure(word) !== undefined;
    for (let length = ahead.length; length >= 2; length--) {
      const name = ahead.slice(0, length);
      const words = name.map(token => token.word);
      // "2 milk" is not "2% milk".
      const opensWithCount =
        /^an?$/.test(words[0]!) ||
        (length === 2 && name[0]!.value !== undefined);
      if (
        this.pantry.isProperName(words) ||
        (!opensWithCount &&
          this.pantry.isWholeName(words) &&
          name.some(looksCounted))
      ) {
        this.pieces.push(
          ...name.map(token => ({...token, kind: 'word' as const})),
        );
        this.at += length;
        return true;
      }
    }
    return false;
  }

  private takeQuantity(): boolean {
    const first = this.tokens[this.at]!;
    const reader = new QuantityReader(this.tokens, this.lexicon, this.at);
    const quantity = reader.read();
    if (!quantity || this.isPartOfName(first, quantity, reader.at))
      return false;
    const before = this.wordsBefore();
    const span = {start: first.start, end: this.tokens[reader.at - 1]!.end};
    // The unit of "٣ ورق عنب" starts the food's name.
    const lendsUnit =
      reader.at - this.at > 1 &&
      quantity.unit &&
      this.wordsFrom(reader.at).length > 0 &&
      this.pantry.isWholeName(
        this.tokens
          .slice(reader.at - 1, reader.at + 1)
          .map(token => token.word),
      );
    this.at = reader.at - (lendsUnit ? 1 : 0);
    if (
      SUGAR.includes(before.at(-1) ?? '') &&
      quantity.unit === 'spoon' &&
      this.wordsFrom(this.at).length === 0
    ) {
      // The spoons of "شاي سكر معلقتين" measure the sugar alone.
      this.pieces.splice(-1, 0, {
        ...span,
        kind: 'quantity',
        quantity,
        leads: true,
      });
      return true;
    }
    // رغيف alone is a loaf of bread.
    const isBread =
      quantity.unit === 'loaf' &&
      ![before, this.wordsFrom(this.at).slice(0, 1)].some(words =>
        this.comesInLoaves(words),
      );
    this.pieces.push({
      ...span,
      kind: 'quantity',
      quantity: lendsUnit ? {count: quantity.count} : quantity,
      leads: isBread,
    });
    if (isBread)
      this.pieces.push({...span, kind: 'word', word: this.loafWord()});
    return true;
  }

  /** "Bar" is a unit in "2 Snickers bars" and a name in "nut bar". "Half fat" is no amount. */
  private isPartOfName(first: Token, {unit}: Quantity, next: number): boolean {
    if (next - this.at > 1) return false;
    if (!unit)
      return ['fat', 'دسم', 'الدسم'].includes(this.tokens[next]?.word ?? '');
    const wordsBefore = this.wordsBefore().length;
    const opening = this.pieces.at(-1 - wordsBefore);
    const awaitsUnit =
      opening?.kind === 'quantity' &&
      !opening.quantity.unit &&
      !opening.quantity.exact;
    const standsAlone = wordsBefore === 0 && this.wordsFrom(next).length === 0;
    const isInNames =
      this.pantry.isListed(first.word) && !this.pantry.isChatter(first.word);
    return (
      unit !== 'loaf' &&
      isInNames &&
      (standsAlone || (wordsBefore > 0 && !awaitsUnit))
    );
  }

  private takeWord() {
    const token = this.tokens[this.at++]!;
    const joint = this.lexicon.joints.get(token.word);
    if (joint) {
      if (!this.onlyQualifies(token))
        this.pieces.push({...token, kind: 'joint', joint});
      return;
    }
    // The weight in "شوفان ٣٠ جم بحليب" is the oats'.
    if (
      this.followsWeighedFood() &&
      this.pantry.opensWithParticle(token.word)
    ) {
      const {word, start, end} = token;
      this.pieces.push(
        {kind: 'joint', joint: 'with', word: 'ب', start, end: start + 1},
        {kind: 'word', word: word.slice(1), start: start + 1, end},
      );
      return;
    }
    const counted =
      this.pantry.confidence(token.word) === 1
        ? undefined
        : countedForms(token.word).find(form =>
            this.pantry.isListed(form.word),
          );
    if (
      counted &&
      !this.pantry.describes(counted.word) &&
      !this.pantry.isChatter(counted.word)
    ) {
      const isCountedAlready =
        this.pieces.at(-1)?.kind === 'quantity' &&
        this.pieces.at(-2)?.kind !== 'word';
      if (!isCountedAlready)
        this.pieces.push({
          ...token,
          kind: 'quantity',
          quantity: {count: counted.count},
          leads: true,
        });
    }
    this.pieces.push({
      kind: 'word',
      word: counted?.word ?? token.word,
      start: token.start,
      end: token.end,
    });
  }

  private followsWeighedFood(): boolean {
    return (
      this.pieces.at(-1)?.kind === 'quantity' &&
      this.pieces.at(-2)?.kind === 'word'
    );
  }

  /** Nothing new starts in "eggs, boiled" or "tea and no sugar". */
  private onlyQualifies(joint: Token): boolean {
    const words = this.wordsFrom(this.at);
    if (words.length === 0 || this.pieces.at(-1)?.kind !== 'word') return false;
    return (
      WITHOUT.includes(words[0]!) ||
      (joint.word === STOP &&
        words.every(word => this.pantry.describes(word)) &&
        !this.pantry.identify(words))
    );
  }

  /** "رغيف كبدة" is a liver sandwich. */
  private loafWord(): string {
    const filling = this.wordsFrom(this.at);
    const food =
      filling.some(
        word => !this.pantry.describes(word) && !this.pantry.isChatter(word),
      ) && this.pantry.identify([SANDWICH_WORD, ...filling])?.food;
    return food && hasUnit(food, 'sandwich') ? SANDWICH_WORD : 'خبز';
  }

  private comesInLoaves(words: string[]): boolean {
    const food = words.length > 0 && this.pantry.identify(words, 'loaf')?.food;
    return food ? hasUnit(food, 'loaf') : false;
  }

  private wordsBefore(): string[] {
    const from = this.pieces.findLastIndex(piece => piece.kind !== 'word') + 1;
    return (this.pieces.slice(from) as WordPiece[]).map(piece => piece.word);
  }

  private wordsFrom(at: number): string[] {
    const rest = this.tokens.slice(at);
    const end = rest.findIndex(
      ({word, value}) => value !== undefined || this.lexicon.joints.has(word),
    );
    return (end < 0 ? rest : rest.slice(0, end)).map(token => token.word);
  }
}

export function readPieces(
  text: string,
  lexicon: Lexicon,
  pantry: Pantry,
): Piece[] {
  return new PieceReader(
    separateParticles(readTokens(text), lexicon, pantry),
    lexicon,
    pantry,
  ).read();
}
