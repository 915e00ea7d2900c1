import {z} from 'zod';
import type {CatalogueFood} from '../../foods/catalogue';
import {readTable} from '../../foods/table';
import {contentPath} from '../../paths';
import {unit, weightedSum} from '../model/vectors';
import {SCENES} from './scenes';
import {VectorFile} from './VectorFile';

export interface FoodLabel {
  food: CatalogueFood;
  /** One for each way that it can look. The best of them counts. */
  rows: number[];
  /** Eaten far more often than most, so it wins a close call. */
  common: boolean;
}

/** Everything that a photo is compared with. A row is a place in `vectors`. */
export interface Labels {
  vectors: Float32Array[];
  foods: FoodLabel[];
  others: {row: number; isPlate: boolean}[];
  scenes: Map<string, number>;
  /** Foods that a photo cannot tell from a plainer one. */
  unseen: CatalogueFood[];
}

export const LABEL_VECTORS = contentPath('analysis', 'label-vectors.bin');

const photoOf = (subject: string) => [`a photo of ${subject.toLowerCase()}.`];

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

/** A label for whose prompts `vectorOf` has nothing is left out. */
export function buildLabels(
  catalogue: CatalogueFood[],
  vectorOf: (prompts: string[]) => Float32Array | undefined,
): Labels {
  const common = new Set(readList('common-foods.csv', 'id'));
  const moreLooks = readTable(
    contentPath('analysis', 'more-looks.csv'),
    z.object({id: z.string(), looks: z.string()}),
  );
  const labels: Labels = {
    vectors: [],
    foods: [],
    others: [],
    scenes: new Map(),
    unseen: catalogue.filter(food => food.looks === null),
  };
  const addRow = (vector: Float32Array) => labels.vectors.push(vector) - 1;

  for (const food of catalogue) {
    const vector = food.looks !== null && vectorOf(promptsFor(food));
    if (!vector) continue;
    // Each further look is tied to the food by being half its own vector.
    const further = moreLooks
      .flatMap(({id, looks}) => (id === food.id ? looks.split('|') : []))
      .flatMap(look => vectorOf(photoOf(look.trim())) ?? [])
      .map(look => unit(weightedSum([vector, look])));
    labels.foods.push({
      food,
      rows: [vector, ...further].map(addRow),
      common: common.has(food.id),
    });
  }
  for (const subject of readList('not-food.csv', 'subject')) {
    const vector = vectorOf(photoOf(subject));
    const isPlate = /\bplate\b/.test(subject);
    if (vector) labels.others.push({row: addRow(vector), isPlate});
  }
  for (const scene of SCENES) {
    const vector = vectorOf(photoOf(scene));
    if (vector) labels.scenes.set(scene, addRow(vector));
  }
  return labels;
}

/** `unlearnt` names the labels left out because their prompts have no vector yet. */
export function loadLabels(
  catalogue: CatalogueFood[],
): Labels & {unlearnt: string[]} {
  const vectors = new VectorFile(LABEL_VECTORS);
  const unlearnt: string[] = [];
  const labels = buildLabels(catalogue, prompts => {
    const vector = vectors.get(prompts);
    if (!vector) unlearnt.push(prompts[0]!);
    return vector;
  });
  return {...labels, unlearnt};
}
