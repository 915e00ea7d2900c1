import {expect, test} from 'vitest';
import {WIDTH} from '../../src/analysis/model/siglip';
import {dot} from '../../src/analysis/model/vectors';
import {loadLabels, readList} from '../../src/analysis/recognition/labels';
import {loadPlateFit} from '../../src/analysis/recognition/plateFit';
import {loadFoodCatalogue} from '../../src/foods/catalogue';

const catalogue = loadFoodCatalogue();
const {foods} = loadLabels(catalogue);
const vectorOf = id => foods.find(({food}) => food.id === id)?.vector;

test('the shipped vectors put like foods together', () => {
  const kabsa = vectorOf('chicken-kabsa');
  expect(dot(kabsa, vectorOf('lamb-kabsa'))).toBeGreaterThan(
    dot(kabsa, vectorOf('apple')),
  );
});

test('a renamed food is left out and named', () => {
  const labels = loadLabels([{...foods[0].food, nameEn: 'Moon cheese'}]);
  expect(labels.foods).toEqual([]);
  expect(labels.unlearnt).toEqual([expect.stringContaining('moon cheese')]);
});

test.each(['common-foods.csv', 'sides.csv'])(
  '%s lists only foods that a photo can show',
  file => {
    expect(readList(file, 'id').filter(id => !vectorOf(id))).toEqual([]);
  },
);

test("the plate fit has the model's width", () => {
  const widths = Object.values(loadPlateFit()).map(fit => fit.weights.length);
  expect(widths).toEqual([WIDTH, 3 * WIDTH, 3 * WIDTH]);
});
