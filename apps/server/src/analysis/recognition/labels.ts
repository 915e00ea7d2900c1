import {z} from 'zod';
import type {CatalogueFood} from '../../foods/catalogue';
import {readTable} from '../../foods/table';
import {contentPath} from '../../paths';
import {SHARPNESS} from '../model/siglip';
import {dot} from '../model/vectors';
import {VectorFile} from './VectorFile';

export interface FoodLabel {
  food: CatalogueFood;
  vector: Float32Array;
  /** Eaten far more often than most, so it wins a close call. */
  common: boolean;
  /** Served beside a dish, where most foods would be part of it. */
  side: boolean;
}

/** Everything that a photo is compared with. */
export interface Labels {
  foods: FoodLabel[];
  others: {vector: Float32Array; isPlate: boolean}[];
  /** Foods that a photo cannot tell from a plainer one. */
  unseen: CatalogueFood[];
}

export const LABEL_VECTORS = contentPath('analysis', 'label-vectors.bin');
const COMMON_LOG_ODDS = 2;

function promptsFor({nameEn, nameAr, looks, region}: CatalogueFood): string[] {
  return [
    `a photo of ${nameEn}, a type of food.`,
    looks && `${nameEn}, ${looks}`,
    region && nameAr,
  ].flatMap(prompt => (prompt ? prompt.toLowerCase() : []));
}

export const readList = (file: string, column: string) =>
  readTable(
    contentPath('analysis', file),
    z.object({[column]: z.string()}),
  ).map(row => row[column]!);

export function describeLabels(catalogue: CatalogueFood[]) {
  const common = readList('common-foods.csv', 'id');
  const sides = readList('sides.csv', 'id');
  return {
    foods: catalogue
      .filter(food => food.looks !== null)
      .map(food => ({
        food,
        prompts: promptsFor(food),
        common: common.includes(food.id),
        side: sides.includes(food.id),
      })),
    others: readList('not-food.csv', 'subject').map(subject => ({
      prompts: [`a photo of ${subject.toLowerCase()}.`],
      isPlate: /\bplate\b/.test(subject),
    })),
  };
}

/** `unlearnt` names the labels left out because their prompts have no vector yet. */
export function loadLabels(
  catalogue: CatalogueFood[],
): Labels & {unlearnt: string[]} {
  const vectors = new VectorFile(LABEL_VECTORS);
  const unlearnt: string[] = [];
  const withVector = <Label extends {prompts: string[]}>(label: Label) => {
    const vector = vectors.get(label.prompts);
    if (!vector) unlearnt.push(label.prompts[0]!);
    return vector ? [{...label, vector}] : [];
  };
  const {foods, others} = describeLabels(catalogue);
  return {
    foods: foods.flatMap(withVector),
    others: others.flatMap(withVector),
    unseen: catalogue.filter(food => food.looks === null),
    unlearnt,
  };
}

/** Log-odds that a photo or a patch shows this label. */
export function scoreOf(
  label: {vector: Float32Array; common?: boolean},
  seen: Float32Array,
): number {
  return (
    SHARPNESS * dot(label.vector, seen) + (label.common ? COMMON_LOG_ODDS : 0)
  );
}

/** How far the best food is ahead of the best thing that is not food, in log-odds. */
export function foodLead({foods, others}: Labels, seen: Float32Array): number {
  const best = (labels: {vector: Float32Array}[]) =>
    Math.max(...labels.map(({vector}) => scoreOf({vector}, seen)));
  return best(foods) - best(others);
}
