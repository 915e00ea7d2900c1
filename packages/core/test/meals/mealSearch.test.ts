import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {inLanguage, presentOwnFood, presetServing} from '../../src';
import {byHand, catalogue, eaten, ownFood, searchOf} from './eater';

const servings = (offers: any[]) => offers.map(({serving}) => serving);
const ids = (offers: any[]) => offers.map(({food}) => food.id);
const idOf = (text: string) => searchOf().find(text).others[0]!.food.id;
const [EGG, TEA] = [idOf('boiled egg'), idOf('tea without sugar')];

test('one name gives a list, and an amount or several foods give a plate', () => {
  const search = searchOf();
  expect(search.find('rice').plate).toEqual([]);
  expect(servings(search.find('200 g rice').plate)).toMatchObject([
    {grams: 200},
  ]);
  expect(
    servings(search.find('2 eggs and a slice of toast').plate),
  ).toMatchObject([
    {amount: {count: 2, unit: 'egg'}},
    {amount: {count: 1, unit: 'slice'}},
  ]);
});

test.each([
  ['ful, bread, tea', true],
  ['فول وعيش', true],
  ['eggs and a wheelbarrow', true],
  ['2 eggs toast tea', true],
  ['Northfield, Cheddar Cheese', false],
  ['Northfield cheddar cheese 40 g', false],
])('whether "%s" leads with its plate: %s', (text, isMeal) => {
  const found = searchOf().find(text);
  expect(found.isMeal).toBe(isMeal);
  expect(isMeal ? found.plate : found.others).not.toEqual([]);
});

test('a typed amount holds for the other foods in the list', () => {
  const {others} = searchOf().find('200 g rice');
  expect(others.length).toBeGreaterThan(3);
  expect(new Set(servings(others).map(({grams}) => grams))).toEqual(
    new Set([200]),
  );
});

test('a part that is not understood stays beside the plate', () => {
  const {plate, unknown} = searchOf().find('2 eggs and a wheelbarrow');
  expect(plate).toHaveLength(1);
  expect(unknown).toEqual([expect.stringContaining('wheelbarrow')]);
});

describe('a recent food', () => {
  const three = {amount: {count: 3, unit: 'egg'}};

  test('comes first, in today’s language, at its last amount', () => {
    const search = searchOf({locale: 'ar', meals: [eaten(EGG, 2, three)]});
    for (const [first] of [search.find('بيض').familiar, search.latest(5)]) {
      expect(first!.serving).toMatchObject({
        name: catalogue.food(EGG, 'ar')!.name,
        ...three,
      });
      expect(first!.picked).not.toHaveProperty('amount');
    }
  });

  test('is known by its name when the first release saved it', () => {
    const {name, fdcId} = catalogue.food(EGG, 'en')!;
    const meals = [byHand(name, 2, {source: 'search', fdcId, grams: 150})];
    expect(searchOf({meals}).find('egg').familiar).toMatchObject([
      {food: {id: EGG}, serving: {grams: 150}},
    ]);
  });

  test('is no longer recent after two months', () => {
    expect(searchOf({meals: [eaten(EGG, 61)]}).latest(5)).toEqual([]);
  });

  test('keeps its sugar, unless the words say otherwise', () => {
    const search = searchOf({meals: [eaten(TEA, 1, {cooking: 2})]});
    expect(search.latest(1)[0]!.serving).toMatchObject({cooking: 2});
    expect(search.latest(1)[0]!.serving.kcal).toBeGreaterThan(25);
    const [, tea] = servings(search.find('toast and tea without sugar').plate);
    expect(tea.kcal).toBeLessThan(5);
    expect(
      search.find('tea without sugar').familiar[0]!.serving.kcal,
    ).toBeLessThan(5);
  });
});

test('لبن goes by the phone’s region, and then by the diary', () => {
  const meant = (eater: object) =>
    searchOf(eater).find('كوب لبن').plate[0]!.food;
  const meals = [eaten(meant({region: 'SA'}).id, 1)];
  expect(meant({region: 'SA'}).name).toMatch(/laban/i);
  expect(meant({region: 'EG', meals}).name).toMatch(/milk/i);
  expect(meant({region: 'GB'}).name).toMatch(/milk/i);
  expect(meant({region: 'GB', meals}).name).toMatch(/laban/i);
});

describe('what was entered by hand', () => {
  test('is found by name years later, with its latest figures', () => {
    const meals = [
      byHand('Family pie', 900, {kcal: 640}),
      byHand('family  PIE', 1000),
    ];
    expect(servings(searchOf({meals}).find('famil').familiar)).toMatchObject([
      {name: 'Family pie', kcal: 640, grams: null},
    ]);
  });

  test('includes a name given to one of our foods', () => {
    const meals = [{...eaten(EGG, 200), name: 'Teta’s breakfast'}];
    expect(searchOf({meals}).find('teta').familiar).toHaveLength(1);
  });

  test('is counted in a typed meal, and weighed only if it ever was', () => {
    const search = searchOf({
      meals: [byHand('Family pie', 1), byHand('Friday bake', 1, {grams: 300})],
    });
    expect(
      servings(search.find('2 family pie and 150 g friday bake').plate),
    ).toMatchObject([
      {kcal: 1200, grams: null},
      {kcal: 300, grams: 150},
    ]);
    expect(search.find('an egg and 150 g family pie').unknown).toEqual([
      '150 g family pie',
    ]);
  });
});

describe('an own food', () => {
  const ful = ownFood('فول البيت');
  const logged = {
    ...byHand('', 1),
    ...presetServing(presentOwnFood(ful, 'ar'), []),
  };

  test('is found as it is now, and not once it is deleted', () => {
    const now = {...ful, per100g: {...ful.per100g, kcal: 150}};
    const found = (ownFoods: any[]) =>
      searchOf({ownFoods, meals: [logged]}).find('فول').familiar;
    expect(servings(found([now]))).toMatchObject([{kcal: 300}]);
    expect(found([])).toEqual([]);
  });

  test('is read in a typed meal', () => {
    const {plate} = searchOf({ownFoods: [ful]}).find('طبقين فول البيت ورغيف');
    expect(plate[0]!.serving).toMatchObject({foodId: ful.id, kcal: 480});
  });

  test('can take the place of ours in a typed meal, at the typed amount', () => {
    const search = searchOf({ownFoods: [ful]});
    const line = 'رغيف وطبقين فول';
    const {plate, familiar} = search.find(line);
    expect(ids(familiar)).toEqual([ful.id]);
    const swapped = search.find(line, new Map([[familiar[0]!.part!, ful.id]]));
    expect(swapped.plate[1]!.serving).toMatchObject({kcal: 480});
    expect(ids(swapped.familiar)).toEqual([plate[1]!.food.id]);
  });
});

test('a repeated food is named in today’s language, unless the user named it', () => {
  const nameOf = (meal: any) => inLanguage(meal, catalogue, 'ar').name;
  expect(nameOf(eaten(EGG, 1))).toBe(catalogue.food(EGG, 'ar')!.name);
  expect(nameOf({...eaten(EGG, 1), name: 'Farm egg'})).toBe('Farm egg');
  expect(nameOf(byHand('Koshari', 1))).toBe('Koshari');
});

test('every part of a typed meal is on the plate or named as unknown', () => {
  const search = searchOf({
    ownFoods: [ownFood('Zorbit bar', {servingGrams: null})],
    meals: [byHand('Family pie', 1), eaten(EGG, 1)],
  });
  const anyPart = fc
    .tuple(
      fc.constantFrom('2 ', '150 g ', 'half a cup of ', '3 slices of '),
      fc.constantFrom('family pie', 'zorbit bar', 'banana', 'wheelbarrow'),
    )
    .map(words => words.join(''));
  fc.assert(
    fc.property(fc.array(anyPart, {minLength: 1, maxLength: 6}), parts => {
      const {plate, unknown} = search.find(['2 eggs', ...parts].join(' and '));
      expect(plate.length + unknown.length).toBe(parts.length + 1);
      for (const {kcal} of servings(plate)) expect(kcal).toBeGreaterThan(0);
    }),
  );
});
