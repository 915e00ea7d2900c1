import type {CatalogueFood} from '../../foods/catalogue';
import {dot, indexOfMax, maxOf, softmax, weightedSum} from '../model/vectors';
import {
  isBuiltOf,
  isDrink,
  isSandwich,
  isSandwichPart,
  isSideOf,
  kindOf,
} from './foodKinds';
import {contact, union, type Region} from './grid';
import type {Odds} from './odds';
import type {Impression, Sight} from './sight';

/** A region, named as one part of the meal. */
export interface Part {
  region: Region;
  seen: Impression;
  scores: Float32Array;
  label: number;
  food: CatalogueFood;
}

/** What speaks for and against two parts being one food, in log-odds. */
const FOR = {
  partsOfADish: 1.3,
  enclosed: 1,
  sameGuesses: 2.5,
  sameKind: 2,
  inASandwich: 2.5,
  inTheLikeliestDish: 3,
};
const AGAINST = {any: 0.6, side: 1.3};
const CONTACT = {apart: 0.08, close: 0.25};
/** A side is foreign to a dish whose name fits it worse by this much. */
const FOREIGN_LEAD = 4.5;
/** Under this chance, a part's name says nothing of what it belongs to. */
const VAGUE_CHANCE = 0.3;

const bestScore = ({scores, label}: Part) => scores[label]!;

export async function nameParts(
  sight: Sight,
  odds: Odds,
  regions: Region[],
): Promise<Part[]> {
  return (await sight.read(regions)).map((seen, at) => {
    const scores = weightedSum([seen.foods, odds.asPart], [1, 1]);
    const label = indexOfMax(scores);
    const {food} = sight.labels.foods[label]!;
    return {region: regions[at]!, seen, scores, label, food};
  });
}

/** Above zero when the two are better read as one. */
function gainOfJoining(a: Part, b: Part, both: Part, odds: Odds): number {
  if (a.food === b.food) return Infinity;
  const touch = contact(a.region, b.region);
  const close = touch > CONTACT.close;
  if (isDrink(a.food) !== isDrink(b.food) && !close) return -Infinity;

  const touching = touch > CONTACT.apart;
  const rootChances = ({scores}: Part) => softmax(scores).map(Math.sqrt);
  const isForeignSide = (part: Part) =>
    isSideOf(both.food, part.food) &&
    bestScore(part) - part.scores[both.label]! > FOREIGN_LEAD;
  const makeASandwich =
    [a, b, both].some(({food}) => isSandwich(food)) &&
    [a, b].every(({food}) => isSandwich(food) || isSandwichPart(food));
  const makeTheDish = [a, b].every(({food}) => isBuiltOf(odds.likeliest, food));
  const apart =
    (bestScore(a) * a.region.length + bestScore(b) * b.region.length) /
    both.region.length;
  return (
    bestScore(both) -
    apart +
    FOR.enclosed * touch +
    FOR.sameGuesses * dot(rootChances(a), rootChances(b)) +
    FOR.partsOfADish * Number(touching && odds.isDish) +
    FOR.sameKind * Number(touching && kindOf(a.food) === kindOf(b.food)) +
    FOR.inASandwich * Number(close && makeASandwich) +
    FOR.inTheLikeliestDish * Number(close && makeTheDish) -
    AGAINST.side * Number([a, b].some(isForeignSide)) -
    AGAINST.any
  );
}

/** A part that no name fits would gain by joining anything, so it may join only what it touches most. */
function mayJoin(part: Part, other: Part, parts: Part[]): boolean {
  const touch = ({region}: Part) => contact(part.region, region);
  return (
    maxOf(softmax(part.scores)) > VAGUE_CHANCE ||
    touch(other) === maxOf(parts.map(touch))
  );
}

/** Joins the pair that is best named together, until no pair gains by it. So kabsa is not rice and chicken. */
export async function merge(
  sight: Sight,
  odds: Odds,
  parts: Part[],
): Promise<Part[]> {
  const all = parts.flatMap((a, at) => parts.slice(0, at).map(b => ({a, b})));
  const namesakes = all.find(({a, b}) => a.food === b.food);
  const pairs = namesakes
    ? [namesakes]
    : all.filter(({a, b}) => mayJoin(a, b, parts) && mayJoin(b, a, parts));
  const unions = await nameParts(
    sight,
    odds,
    pairs.map(({a, b}) => union(a.region, b.region)),
  );
  const gains = pairs.map(({a, b}, at) =>
    gainOfJoining(a, b, unions[at]!, odds),
  );
  if (!gains.some(gain => gain > 0)) return parts;
  const best = indexOfMax(gains);
  const {a, b} = pairs[best]!;
  return merge(sight, odds, [
    ...parts.filter(part => part !== a && part !== b),
    unions[best]!,
  ]);
}
