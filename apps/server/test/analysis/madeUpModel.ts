import {mean} from '@wellness/core';
import {presentSeen} from '../../src/analysis/estimate';
import {GRID} from '../../src/analysis/model/siglip';
import {readList} from '../../src/analysis/recognition/labels';
import {recognise} from '../../src/analysis/recognition/recognise';
import {SCENES} from '../../src/analysis/recognition/scenes';
import {loadFoodCatalogue} from '../../src/foods/catalogue';

export const FOODS =
  `apple quince orange mandarin lemon dates broccoli roasted-vegetables steamed-vegetables salmon roast-chicken
  white-rice french-fries bread-roll arabic-bread green-salad hummus labneh falafel koshari maqluba chicken-kabsa
  hamburger cheese-pizza vegetable-pizza meat-pizza calzone tea-without-sugar whole-milk`.split(
    /\s+/,
  );
const NAMES = [...FOODS, 'plate', 'table', ...SCENES];
const COMMON = readList('common-foods.csv', 'id');
const foodWith = id => loadFoodCatalogue().find(food => food.id === id);

const labels = {
  vectors: NAMES.map(name => Float32Array.from(NAMES, each => each === name)),
  foods: FOODS.map((id, row) => ({
    food: foodWith(id),
    rows: [row],
    common: COMMON.includes(id),
  })),
  others: ['plate', 'table'].map(name => ({
    row: NAMES.indexOf(name),
    isPlate: name === 'plate',
  })),
  scenes: new Map(SCENES.map(scene => [scene, NAMES.indexOf(scene)])),
  unseen: [foodWith('tea-with-sugar')],
};

/**
 * A photo is a list of heaps, each with its log-odds and its box on the grid.
 * Unless told, heaps lie in touching bands of 12 by 3 patches.
 */
function heapsByPatch({heaps, around = 'plate'}) {
  const bare = {[around]: 10, isBare: true};
  return Array.from({length: GRID ** 2}, (_, patch) => {
    const [x, y] = [patch % GRID, Math.floor(patch / GRID)];
    const holds = (heap, at) => {
      const [left, top, width, height] = heap.box ?? [2, 2 + 3 * at, 12, 3];
      return x >= left && x < left + width && y >= top && y < top + height;
    };
    return heaps.find(holds) ?? bare;
  });
}

/** A region scores its patches' mean, raised to `together` when it spans several heaps. */
const model = {
  async encode({whole, heaps = [whole], together = {}, around}) {
    const grid = heapsByPatch({heaps, around});
    const tokens = grid.map(heap =>
      Float32Array.of(heap.isBare || heap.inGlass ? -1 : 1),
    );
    return {whole, together, grid, tokens};
  },
  match: async ({whole, together, grid}, regions) =>
    regions.map(region => {
      const heaps =
        region.length === grid.length ? [whole] : region.map(at => grid[at]);
      const least = new Set(heaps).size > 1 ? together : {};
      return {
        meaning: Float32Array.of(1),
        scores: Float32Array.from(NAMES, name =>
          Math.max(mean(heaps.map(heap => heap[name] ?? 0)), least[name] ?? 0),
        ),
      };
    }),
};

const always = total => ({
  weights: new Float32Array(1),
  bias: Math.sqrt(total),
});

/** `kcal` and `grams` are what the plate fit says, and `likeness` how like its own photos this one is. */
export async function read(
  photo,
  {kcal = 400, grams = 300, likeness = 0, zoom = () => undefined} = {},
) {
  const totals = {kcal: always(kcal), grams: always(grams)};
  const fit = {
    foodPatch: {weights: Float32Array.of(1), bias: 0},
    overhead: totals,
    anyDistance: totals,
    typical: Float32Array.of(likeness),
  };
  return presentSeen(await recognise({model, labels, fit}, photo, zoom), 'en');
}

export const ids = foods => foods.map(food => food.id);
