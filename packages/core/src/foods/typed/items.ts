import {flatMap} from '../matching/flatMap';
import type {Joint} from './grammar';
import type {Part, Phrase} from './phrases';
import type {QuantityPiece} from './pieces';
import type {Quantity} from './quantities';

/** A phrase with its amount. */
export interface Item extends Omit<Phrase, 'kind'> {
  quantity?: Quantity;
  /** What stands between it and the item before. */
  joint?: Joint;
  /** It was not named, as the bread of a sandwich is not. */
  isImplied?: boolean;
  /** Teaspoons of sugar in each cup, where the text says. */
  spoons?: number | 'usual';
}

interface Clause {
  joint?: Joint;
  parts: (Phrase | QuantityPiece)[];
}

function clausesOf(parts: Part[]): Clause[] {
  const clauses: Clause[] = [{joint: 'stop', parts: []}];
  for (const part of parts) {
    const clause = clauses.at(-1)!;
    const last = clause.parts.at(-1);
    if (part.kind === 'joint') {
      clauses.push({joint: part.joint, parts: []});
    } else if (
      part.kind === 'phrase' &&
      last?.kind === 'phrase' &&
      !part.food &&
      !last.food
    ) {
      clause.parts.splice(-1, 1, {
        ...last,
        words: [...last.words, ...part.words],
        end: part.end,
      });
    } else {
      clause.parts.push(part);
    }
  }
  return clauses;
}

/** One amount from two, as in "2 pizza slices" or "1 cup rice (150 g)". Undefined if they disagree. */
function merge(
  first: Quantity | undefined,
  second: Quantity,
): Quantity | undefined {
  if (!first) return second;
  if (second.exact?.scale === 'kcal') return first;
  if (second.exact)
    return first.exact && first.exact.scale !== 'kcal' ? undefined : second;
  if (first.unit === 'serving' && first.count === 1) return second;
  const isBareUnit = second.unit && (second.count ?? 1) === 1;
  if (first.exact) return isBareUnit ? first : undefined;
  if (isBareUnit && (!first.unit || second.isLikeness))
    return {...second, count: first.count};
  return first.unit && (first.count ?? 1) === 1 && !second.unit
    ? {...first, count: second.count}
    : undefined;
}

function give(
  item: Item | undefined,
  {quantity, start, end}: QuantityPiece,
): boolean {
  const merged = item && merge(item.quantity, quantity);
  if (!merged) return false;
  Object.assign(item, {
    quantity: merged,
    start: Math.min(item.start, start),
    end: Math.max(item.end, end),
  });
  return true;
}

/** An amount on its own finishes the item before: "rice, 100 g" and "تفاحة ونص". */
function finish(
  item: Item | undefined,
  piece: QuantityPiece,
  joint?: Joint,
): boolean {
  const {count = 1, unit, exact} = piece.quantity;
  if (joint !== 'and')
    return (!item?.quantity || exact?.scale === 'kcal') && give(item, piece);
  if (!item || unit || !(count < 1) || item.quantity?.exact) return false;
  item.quantity = {
    ...item.quantity,
    count: (item.quantity?.count ?? 1) + count,
  };
  item.end = piece.end;
  return true;
}

/** Gives each amount to the food after it or, in "رز ١٠٠ جم", to the food before. One with no food is an item not understood. */
export function readItems(allParts: Part[]): Item[] {
  const items: Item[] = [];
  for (const {joint, parts} of clausesOf(allParts)) {
    const amounts = parts.filter(part => part.kind === 'quantity');
    const amountsFollow =
      parts[0]?.kind === 'phrase' &&
      parts[0].food &&
      (parts.at(-1)!.kind === 'quantity' ||
        amounts.filter(each => each.quantity.exact).length > 1);
    const beside = (at: number, step: number): Item | undefined => {
      const [near, far] = [parts[at + step], parts[at + 2 * step]];
      if (near?.kind !== 'phrase') return near && beside(at + step, step);
      return !near.food && far?.kind === 'phrase' ? far : near;
    };
    const added = flatMap(parts, (part, at): Item[] => {
      if (part.kind === 'phrase') return [part];
      const [before, after] = [beside(at, -1), beside(at, 1)];
      const isGiven =
        (before ?? after)
          ? (amountsFollow && !part.leads && give(before, part)) ||
            give(after ?? before, part)
          : finish(items.at(-1), part, joint);
      return isGiven ? [] : [{words: [], start: part.start, end: part.end}];
    });
    if (added[0]) added[0].joint = joint;
    items.push(...added);
  }
  return items;
}
