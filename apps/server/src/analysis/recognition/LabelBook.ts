import {z} from 'zod';
import type {CatalogueFood} from '../../foods/catalogue';
import {readTable} from '../../foods/table';
import {contentPath} from '../../paths';
import {encodePrompts} from '../model/encoders';
import type {ModelFolder} from '../model/ModelFolder';
import {unit, weightedSum} from '../model/vectors';
import {PromptVectors} from './promptVectors';

export interface Label {
  /** Null for something that is not food. */
  food: CatalogueFood | null;
  vector: Float32Array;
}

const VECTORS_FILE = 'label-vectors.bin';
export const SHIPPED_VECTORS = contentPath('analysis', VECTORS_FILE);

function promptsFor({nameEn, nameAr, looks, region}: CatalogueFood): string[] {
  if (looks === null) return [];
  return [
    `a photo of ${nameEn}, a type of food.`,
    looks && `${nameEn}, ${looks}`,
    region && nameAr,
  ].flatMap(prompt => (prompt ? prompt.toLowerCase() : []));
}

/** Everything that a photo is compared with, as prompts and their vectors. */
export class LabelBook {
  private readonly entries: {food: CatalogueFood | null; prompts: string[]}[];
  private readonly prompts: string[];
  private readonly vectors: PromptVectors;

  constructor(
    foods: CatalogueFood[],
    private readonly folder: ModelFolder,
  ) {
    const others = readTable(
      contentPath('analysis', 'not-food.csv'),
      z.object({subject: z.string()}),
    );
    this.entries = [
      ...foods.map(food => ({food, prompts: promptsFor(food)})),
      ...others.map(({subject}) => ({
        food: null,
        prompts: [`a photo of ${subject.toLowerCase()}.`],
      })),
    ];
    this.prompts = [...new Set(this.entries.flatMap(entry => entry.prompts))];
    this.vectors = new PromptVectors([
      folder.path(VECTORS_FILE),
      SHIPPED_VECTORS,
    ]);
  }

  labels(): Label[] {
    return this.entries.flatMap(({food, prompts}) => {
      const known = this.vectors.known(prompts);
      return known.length > 0 ? {food, vector: unit(weightedSum(known))} : [];
    });
  }

  unlearnt(): string[] {
    return this.vectors.missing(this.prompts);
  }

  /** Runs the text encoder on the prompts that have no vector, then saves them all. */
  async learn(path = this.folder.path(VECTORS_FILE)): Promise<void> {
    const unlearnt = this.unlearnt();
    const learnt =
      unlearnt.length > 0 ? encodePrompts(this.folder, unlearnt) : [];
    for await (const [prompt, vector] of learnt)
      this.vectors.add(prompt, vector);
    await this.vectors.save(path, this.prompts);
  }
}
