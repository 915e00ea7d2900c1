import type {ImageModel, Match} from '../model/imageModel';
import {maxOf} from '../model/vectors';
import {WHOLE_GRID, type Region} from './grid';
import type {Labels} from './labels';

/** What the model makes of a photo or a part of it. Figures are log-odds. */
export interface Impression {
  meaning: Float32Array;
  /** In the order of `labels.foods`. */
  foods: Float32Array;
  /** How far the best food is ahead of the best thing that is not food. */
  foodLead: number;
  /** That thing is a plate. */
  isPlate: boolean;
  bestOf: (scenes: string[]) => number;
}

/** One pass of the model, which can then be asked about any region. */
export interface Sight {
  labels: Labels;
  tokens: Float32Array[];
  whole: Impression;
  patches: Impression[];
  read(regions: Region[]): Promise<Impression[]>;
}

function impressionOf({meaning, scores}: Match, labels: Labels): Impression {
  const foods = new Float32Array(labels.foods.length).fill(-Infinity);
  for (let at = 0; at < foods.length; at++) {
    for (const row of labels.foods[at]!.rows)
      if (scores[row]! > foods[at]!) foods[at] = scores[row]!;
  }
  const other = labels.others.reduce((best, each) =>
    scores[each.row]! > scores[best.row]! ? each : best,
  );
  return {
    meaning,
    foods,
    foodLead: maxOf(foods) - scores[other.row]!,
    isPlate: other.isPlate,
    bestOf: scenes =>
      Math.max(
        ...scenes
          .flatMap(scene => labels.scenes.get(scene) ?? [])
          .map(row => scores[row]!),
      ),
  };
}

export async function look(
  model: ImageModel,
  labels: Labels,
  pixels: Uint8Array,
): Promise<Sight> {
  const encoding = await model.encode(pixels);
  const known = new Map<string, Impression>();

  async function read(regions: Region[]): Promise<Impression[]> {
    const unread = regions.filter(region => !known.has(region.join()));
    if (unread.length > 0) {
      const matches = await model.match(encoding, unread);
      matches.forEach((match, at) =>
        known.set(unread[at]!.join(), impressionOf(match, labels)),
      );
    }
    return regions.map(region => known.get(region.join())!);
  }

  const [whole, ...patches] = await read([
    WHOLE_GRID,
    ...WHOLE_GRID.map(patch => [patch]),
  ]);
  return {labels, tokens: encoding.tokens, whole: whole!, patches, read};
}
