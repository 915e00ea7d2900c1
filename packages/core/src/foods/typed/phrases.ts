import {measuresOf} from '../amount';
import {SIDES, WITHOUT} from './grammar';
import {hasUnit, inCatalogue, type Named, type Pantry} from './Pantry';
import type {JointPiece, Piece, QuantityPiece, WordPiece} from './pieces';
import type {Quantity} from './quantities';
import type {Span} from './tokens';

/** Words that name one food or, without `food`, that were not understood. */
export interface Phrase extends Span {
  kind: 'phrase';
  words: string[];
  food?: Named['food'];
}

export type Part = Phrase | JointPiece | QuantityPiece;
type Run = (WordPiece | JointPiece)[];

const LONGEST_PHRASE = 10;
/** The cheapest reading wins: few foods, each close to a name, and few words left over. */
const COST = {
  food: 1,
  misfit: 2,
  noJoint: 0.5,
  strangeWord: 2.6,
  chatter: 0.01,
};
/** More than this of oats with milk is the whole bowl. */
const MOST_DRY_GRAMS = 100;
const SPOONS = ['spoon', 'tbsp', 'tsp'];
const COUNTED_SINGLY = ['one', 'medium', 'egg'];

const misfitOf = ({fit}: Named) => COST.misfit * Math.max(0, 0.98 - fit);
const wordsOf = (run: Run) => run.map(piece => piece.word);
const saysAnd = (word: string) => word === 'and' || word.startsWith('و');
const saysWith = (text: string) =>
  / (with|and|on|in) | (ب|و|مع |على )/.test(text);

/** "Chicken rice broccoli" lists three foods, though two of them make a dish's name. */
const isPairing = ({food, name = []}: Named) =>
  name.some(word => word === 'with' || word === 'مع') &&
  inCatalogue(food)?.nameAr.includes(' مع ');

/** Splits words that no amount or comma divides into foods: "mac and cheese" is one, "رز وبامية" two. */
class RunReader {
  constructor(
    private readonly run: Run,
    private readonly pantry: Pantry,
    private readonly amount?: Quantity,
  ) {}

  read(): Part[] {
    if (this.run.length === 0) return [];
    const sole = this.soleFood();
    return sole ? [sole] : this.cheapestReading();
  }

  /** Most runs name one food so nearly that no division of them could cost less. */
  private soleFood(): Phrase | undefined {
    const {run, pantry} = this;
    const isPlain =
      run.length <= LONGEST_PHRASE &&
      run.every(
        ({kind, word}) =>
          kind === 'word' &&
          !pantry.isChatter(word) &&
          !pantry.isPersonal(word) &&
          !WITHOUT.includes(word),
      );
    const named = isPlain ? this.identify(0, run.length) : undefined;
    return named && misfitOf(named) < COST.food
      ? this.phrase(0, run.length, named.food)
      : undefined;
  }

  private cheapestReading(): Part[] {
    const best: {cost: number; parts: Part[]}[] = [{cost: 0, parts: []}];
    const offer = (from: number, to: number, cost: number, parts: Part[]) => {
      const total = best[from]!.cost + cost;
      if (total < (best[to]?.cost ?? Infinity))
        best[to] = {cost: total, parts: [...best[from]!.parts, ...parts]};
    };
    this.run.forEach((piece, from) => {
      if (piece.kind === 'joint') return offer(from, from + 1, 0, [piece]);
      if (this.pantry.isChatter(piece.word))
        offer(from, from + 1, COST.chatter, []);
      else
        offer(from, from + 1, COST.strangeWord, [this.phrase(from, from + 1)]);
      if (
        this.run
          .slice(Math.max(0, from - 1), from + 1)
          .some(({word}) => WITHOUT.includes(word))
      )
        return;

      const joint = this.attachedWith(piece, from);
      const opening =
        from === 0 || joint || this.run[from - 1]!.kind === 'joint'
          ? 0
          : COST.noJoint;
      for (
        let to = from + 1;
        to <= Math.min(this.run.length, from + LONGEST_PHRASE);
        to++
      ) {
        const named = this.identify(from, to);
        if (!named) continue;
        // An own food may be called "my breakfast", which would otherwise pass for chatter.
        const isOwnName =
          !inCatalogue(named.food) &&
          named.fit === 1 &&
          (to - from > 1 || this.run.length === 1);
        const cost = isOwnName ? 0 : COST.food + opening + misfitOf(named);
        offer(from, to, cost, [
          ...(joint ? [joint] : []),
          this.phrase(from, to, named.food),
        ]);
      }
    });
    return best.at(-1)!.parts;
  }

  private phrase(from: number, to: number, food?: Named['food']): Phrase {
    const run = this.run.slice(from, to);
    return {
      kind: 'phrase',
      words: wordsOf(run),
      food,
      start: run[0]!.start,
      end: run.at(-1)!.end,
    };
  }

  private attachedWith(
    {word, start}: Run[number],
    at: number,
  ): JointPiece | undefined {
    return at > 0 && this.pantry.opensWithParticle(word)
      ? {kind: 'joint', joint: 'with', word: 'ب', start, end: start}
      : undefined;
  }

  private identify(from: number, to: number): Named | undefined {
    const run = this.run.slice(from, to);
    const joints = run
      .map((piece, at) =>
        piece.kind === 'joint' ? piece : this.attachedWith(piece, at),
      )
      .filter(joint => joint !== undefined);
    if (run.at(-1)!.kind === 'joint' || joints.length > 2) return undefined;
    const words = wordsOf(run);
    if (this.attachedWith(run[0]!, from)) words[0] = words[0]!.slice(1);
    const named = this.pantry.identify(
      words,
      from === 0 ? this.amount?.unit : undefined,
    );
    if (!named) return undefined;
    if (joints.length === 0) return isPairing(named) ? undefined : named;
    const head = wordsOf(run.filter(piece => piece.start < joints[0]!.start));
    const isOneDish = joints.every(joint =>
      this.holdsTogether(named, joint, run),
    );
    return isOneDish && !(from === 0 && this.countsOnly(head, named))
      ? named
      : undefined;
  }

  /** "Pizza with chicken" is a chicken pizza, but "banana with bread" is no banana bread. */
  private holdsTogether(
    {food, name}: Named,
    joint: JointPiece,
    run: Run,
  ): boolean {
    const entry = inCatalogue(food);
    if (!name) return false;
    if (joint.joint === 'and') {
      return entry?.brand
        ? this.pantry.isProperName(wordsOf(run))
        : name.slice(1).some(word => saysAnd(word) && word !== 'ورق');
    }
    if (!entry) return true;
    const next = run[run.indexOf(joint) + 1]!;
    if (next === run.at(-1) && this.pantry.describes(next.word)) return true;
    if (entry.brand && joint.word !== 'ب') return false;
    if (joint.word.startsWith('مع'))
      return entry.group === 'drink' || entry.group === 'grain';
    if (joint.word === 'with' && SIDES.includes(next.word)) return false;
    // Salad with vinaigrette is more than a salad dressing.
    if (
      joint.word !== 'ب' &&
      name[0] !== run[0]!.word &&
      this.pantry.identify(wordsOf(run.slice(run.indexOf(next))))?.food === food
    )
      return false;
    // Arabic's ب always means "in the dish", and so does "with" after the dish's own noun.
    const opensWithItsNoun =
      ['dish', 'soup', 'salad'].includes(entry.group) &&
      run[0]!.word === name.at(-1);
    return (
      joint.word === 'ب' ||
      opensWithItsNoun ||
      [name.join(' '), entry.nameEn, entry.nameAr].some(saysWith)
    );
  }

  /** "3 dates with milk" counts the dates, and "50 g oats with milk" weighs the oats. */
  private countsOnly(head: string[], dish: Named): boolean {
    const {count, unit = 'one', exact} = this.amount ?? {};
    if (exact && exact.value > MOST_DRY_GRAMS) return false;
    if (exact || SPOONS.includes(unit)) {
      const {group, per100g} =
        inCatalogue(this.pantry.identify(head)?.food) ?? {};
      return group === 'grain'
        ? per100g!.kcal > 3 * dish.food.per100g.kcal
        : group === 'condiment' && hasUnit(dish.food, 'sandwich', 'slice');
    }
    if (!count || unit !== 'one') return false;
    const isCounted = (named?: Named) =>
      named &&
      measuresOf(named.food).some(({unit}) => COUNTED_SINGLY.includes(unit));
    return Boolean(isCounted(this.pantry.identify(head))) && !isCounted(dish);
  }
}

export function readPhrases(pieces: Piece[], pantry: Pantry): Part[] {
  const parts: Part[] = [];
  let run: Run = [];
  function endRun() {
    const before = parts.at(-1);
    parts.push(
      ...new RunReader(
        run,
        pantry,
        before?.kind === 'quantity' ? before.quantity : undefined,
      ).read(),
    );
    run = [];
  }
  for (const piece of pieces) {
    if (
      piece.kind === 'quantity' ||
      (piece.kind === 'joint' && piece.joint === 'stop')
    ) {
      endRun();
      parts.push(piece);
    } else {
      run.push(piece);
    }
  }
  endRun();
  return parts;
}
