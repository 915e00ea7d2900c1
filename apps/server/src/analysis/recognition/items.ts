import {sum} from '@wellness/core';
import {MOST_MAYBE} from '../analyser';
import {dot, indexOfMax, maxOf, softmax, weightedSum} from '../model/vectors';
import type {Find} from './finds';
import {isDrink, isOnlyOffered, isPrepared, kindOf} from './foodKinds';
import {union, within} from './grid';
import type {Labels} from './labels';
import type {Odds} from './odds';
import {SMALLEST_DISH} from './split';

/** Over anything that is not food, in log-odds. An empty glass looks much like a full one. */
const LEAST_LEAD = {food: 6, drink: 9};
/** Its chance, times the root of its size beside the largest: a small find must be surer. */
const LEAST_STANDING = 0.24;
const MAYBE = {
  wholePhoto: 0.5,
  leastEvidence: 0.015,
  /** How strongly a food that is like one already named gives way. */
  likeness: 8,
};

/** The finds that are plainly there, each food once, with the main dish first. */
export function chooseItems(finds: Find[], odds: Odds): Find[] {
  const sizes = finds.map(find => find.region.length);
  const isPlain = ({region, seen, food, chances, label}: Find, at: number) => {
    if (at === indexOfMax(sizes)) return true;
    if (region.length < SMALLEST_DISH || isOnlyOffered(food)) return false;
    if (isDrink(food)) return seen.foodLead > LEAST_LEAD.drink;
    const standing = chances[label]! * Math.sqrt(region.length / maxOf(sizes));
    return seen.foodLead > LEAST_LEAD.food && standing > LEAST_STANDING;
  };
  const weight = ({label, region}: Find) =>
    odds.whole[label]! + Math.log(region.length);

  const items = new Map<number, Find>();
  for (const find of finds.filter(isPlain)) {
    const region = union(find.region, items.get(find.label)?.region ?? []);
    items.set(find.label, {...find, region});
  }
  return [...items.values()].sort((a, b) => weight(b) - weight(a));
}

/** Another name for what the item already counts. A corner of a dish is still that dish. */
function isRival({food, region}: Find, item: Find): boolean {
  const overlap = within(region, item.region).length;
  const compared = isPrepared(food) ? region : item.region;
  return food.group === item.food.group && overlap > compared.length / 2;
}

/** The foods with the most evidence left over, each at the place that suggests it most. */
export function chooseMaybe(
  items: Find[],
  hints: Find[],
  odds: Odds,
  {foods, vectors}: Labels,
): Find[] {
  const area = sum(items.map(item => item.region.length));
  const sizes = hints.map(hint => Math.sqrt(hint.region.length / area));
  const evidence = weightedSum(
    [softmax(odds.whole), ...hints.map(hint => hint.chances)],
    [MAYBE.wholePhoto, ...sizes],
  );
  const suggested = (label: number): Find => {
    const support = hints.map((hint, at) => hint.chances[label]! * sizes[at]!);
    return {...hints[indexOfMax(support)]!, label, food: foods[label]!.food};
  };
  const likely = [...evidence.keys()]
    .filter(label => evidence[label]! > MAYBE.leastEvidence)
    .map(suggested)
    .filter(find => !items.some(item => isRival(find, item)));
  const vectorOf = (label: number) => vectors[foods[label]!.rows[0]!]!;
  const named = [...items];
  const worth = ({label}: Find) =>
    Math.log(evidence[label]!) -
    MAYBE.likeness *
      Math.max(
        ...named.map(each => dot(vectorOf(each.label), vectorOf(label))),
      );

  while (named.length < items.length + MOST_MAYBE) {
    const kinds = named.map(each => kindOf(each.food));
    const open = likely.filter(({food}) => !kinds.includes(kindOf(food)));
    if (open.length === 0) break;
    named.push(open[indexOfMax(open.map(worth))]!);
  }
  return named.slice(items.length);
}
