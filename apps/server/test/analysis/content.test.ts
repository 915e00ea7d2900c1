import {expect, test} from 'vitest';
import {WIDTH} from '../../src/analysis/model/siglip';
import {dot} from '../../src/analysis/model/vectors';
import {loadLabels, readList} from '../../src/analysis/recognition/labels';
import {loadPlateFit} from '../../src/analysis/recognition/plateFit';
import {SCENES} from '../../src/analysis/recognition/scenes';
import {loadFoodCatalogue} from '../../src/foods/catalogue';
import {EMPTY_PLATE} from '../model/reference';

const catalogue = loadFoodCatalogue();
const {foods, others, scenes, vectors} = loadLabels(catalogue);
const vectorOf = id => vectors[foods.find(({food}) => food.id === id)?.rows[0]];

test('the shipped vectors put like foods together', () => {
  const kabsa = vectorOf('chicken-kabsa');
  expect(dot(kabsa, vectorOf('lamb-kabsa'))).toBeGreaterThan(
    dot(kabsa, vectorOf('apple')),
  );
});

test('a shipped vector is what the published text model gives', () => {
  expect(dot(vectors[others[0].row], EMPTY_PLATE)).toBeGreaterThan(0.99);
});

test('every scene ships with its vector', () => {
  expect([...scenes.keys()], 'run `npm run photo:labels`').toEqual(SCENES);
});

test('a renamed food is left out and named', () => {
  const labels = loadLabels([{...foods[0].food, nameEn: 'Moon cheese'}]);
  expect(labels.foods).toEqual([]);
  expect(labels.unlearnt).toEqual([expect.stringContaining('moon cheese')]);
});

test.each(['common-foods.csv', 'more-looks.csv'])(
  '%s lists only foods that a photo can show',
  file => {
    expect(readList(file, 'id').filter(id => !vectorOf(id))).toEqual([]);
  },
);

test("the plate fit has the model's width", () => {
  const {foodPatch, typical, overhead, anyDistance} = loadPlateFit();
  expect([foodPatch.weights.length, typical.length]).toEqual([WIDTH, WIDTH]);
  for (const {weights} of [overhead, anyDistance].flatMap(Object.values))
    expect(weights).toHaveLength(4 * WIDTH + 3);
});
