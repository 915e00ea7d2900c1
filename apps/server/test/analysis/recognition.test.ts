import {
  analysisReplySchema,
  nutrientsFor,
  servingSchema,
  sum,
} from '@wellness/core';
import fc from 'fast-check';
import {describe, expect, test, vi} from 'vitest';
import {FOODS, ids, read} from './madeUpModel';

const itemsIn = async (photo, options?) =>
  ids((await read(photo, options)).items);
const alone = (id, options?, around?) =>
  read({whole: {[id]: 12}, around}, options);

describe('what a photo shows', () => {
  test('a table, or a plate with a smear, is no food', async () => {
    expect(await read({whole: {table: 10, apple: 6}})).toBeNull();
    expect(
      await read({
        whole: {plate: 10, salmon: 9},
        heaps: [{salmon: 9, box: [7, 7, 2, 2]}],
      }),
    ).toBeNull();
  });

  test('a meal is read though its table outweighs it', async () => {
    expect(
      await itemsIn({
        whole: {table: 12, apple: 7},
        heaps: [{apple: 14}, {'bread-roll': 14}],
      }),
    ).toEqual(['apple', 'bread-roll']);
  });

  test('a nutrition label is no meal, whatever food its pack names', async () => {
    expect(
      await read({whole: {'a nutrition facts label': 12, falafel: 12}}),
    ).toEqual({seen: 'label'});
  });

  test('a close call is unsure, and goes to the commoner food', async () => {
    expect((await alone('koshari')).unsure).toBe(false);
    const [item] = (await read({whole: {koshari: 12, maqluba: 11.9}})).items;
    expect(item).toMatchObject({
      id: 'koshari',
      unsure: true,
      chance: expect.closeTo(0.52, 1),
    });
    expect(item.alternatives[0]).toMatchObject({
      id: 'maqluba',
      chance: expect.closeTo(0.48, 1),
    });
    expect(await itemsIn({whole: {quince: 12, apple: 11}})).toEqual(['apple']);
    expect(await itemsIn({whole: {quince: 12, apple: 8}})).toEqual(['quince']);
  });

  test('kinds of one dish do not crowd out other readings', async () => {
    const meal = await read({
      whole: {
        'cheese-pizza': 12,
        'vegetable-pizza': 11.5,
        'meat-pizza': 13,
        calzone: 12,
      },
    });
    expect(ids(meal.alternatives).slice(0, 3)).toEqual([
      'vegetable-pizza',
      'calzone',
      'meat-pizza',
    ]);
  });
});

describe('each food once', () => {
  test('a dish stays whole, and the bread and salad beside it are items', async () => {
    const kabsa = {'chicken-kabsa': 15};
    const parts = [
      {'white-rice': 14, 'chicken-kabsa': 9},
      {'roast-chicken': 14, 'chicken-kabsa': 9},
    ];
    expect(
      await itemsIn({
        whole: {...kabsa, 'white-rice': 10, 'roast-chicken': 10},
        heaps: parts,
        together: {'chicken-kabsa': 13},
      }),
    ).toEqual(['chicken-kabsa']);
    expect(
      await itemsIn({
        whole: {hummus: 16, 'arabic-bread': 8},
        heaps: [{'green-salad': 14}, {hummus: 14}, {'arabic-bread': 14}],
      }),
    ).toEqual(['hummus', 'arabic-bread', 'green-salad']);
  });

  test('a burger holds its bun, but not its fries', async () => {
    const beside = other =>
      itemsIn({
        whole: {hamburger: 15, [other]: 10},
        heaps: [{hamburger: 14}, {[other]: 14}],
        together: {hamburger: 13},
      });
    expect(await beside('bread-roll')).toEqual(['hamburger']);
    expect(await beside('french-fries')).toEqual(['hamburger', 'french-fries']);
  });

  test.each([
    ['orange', 'mandarin', 11.5],
    ['roasted-vegetables', 'steamed-vegetables', 10],
  ])(
    '%s whose other half looks like %s is one item',
    async (one, other, less) => {
      const heaps = [
        {[one]: 14, [other]: less + 1},
        {[one]: less + 0.2, [other]: 14},
      ];
      expect(
        await itemsIn({whole: {[one]: 14, [other]: 13}, heaps}),
      ).toHaveLength(1);
    },
  );

  test('a part that no name fits does not join a food that it barely touches', async () => {
    const vague = Object.fromEntries(FOODS.slice(0, 9).map(id => [id, 7]));
    const {items} = await read({
      whole: {salmon: 14, falafel: 12},
      heaps: [
        {salmon: 20, box: [2, 2, 10, 3]},
        {...vague, box: [2, 5, 10, 3]},
        {falafel: 10, box: [10, 8, 4, 6]},
      ],
      together: {falafel: 11},
    });
    const falafel = items.find(item => item.id === 'falafel');
    expect(falafel.at.y).toBeGreaterThan(0.6);
  });

  test('a drink is found though the plate fit misses it, as one cup, with its unseen sugar on offer', async () => {
    const meal = await read({
      whole: {falafel: 14},
      heaps: [
        {falafel: 14},
        {'tea-without-sugar': 14, inGlass: true, box: [10, 10, 4, 4]},
      ],
    });
    const [, tea] = meal.items;
    expect(tea).toMatchObject({
      id: 'tea-without-sugar',
      grams: tea.portions[0].grams,
    });
    expect(tea.alternatives.at(-1)).toMatchObject({
      id: 'tea-with-sugar',
      chance: null,
    });
    expect(await itemsIn({whole: {'whole-milk': 12, inGlass: true}})).toEqual([
      'whole-milk',
    ]);
  });

  test('a doubtful food and a garnish are offered where they lie, outside the totals', async () => {
    const meal = await read({
      whole: {salmon: 10, lemon: 6, broccoli: 6},
      heaps: [{salmon: 14}, {lemon: 14}, {broccoli: 9, table: 5}],
    });
    expect(meal).toMatchObject({name: 'Salmon', grams: meal.items[0].grams});
    expect(
      [...meal.items, ...meal.maybe].map(({id, at}) => [
        id,
        Math.floor(at.y * 16),
      ]),
    ).toEqual([
      ['salmon', 3],
      ['broccoli', 9],
      ['lemon', 6],
    ]);
    expect((await alone('apple')).maybe).toEqual([]);
  });

  test.each([
    ['chicken-kabsa', 'maqluba'],
    ['orange', 'mandarin'],
  ])(
    'beside %s, %s is another name for it, and no further food',
    async (one, rival) => {
      const meal = await read({whole: {[one]: 14, [rival]: 12.5}});
      expect(meal.items[0].alternatives[0].id).toBe(rival);
      expect(meal.maybe).toEqual([]);
    },
  );

  test('a doubtful dish in a place of its own is still offered', async () => {
    const meal = await read({
      whole: {'chicken-kabsa': 14, maqluba: 8},
      heaps: [{'chicken-kabsa': 14}, {maqluba: 9, table: 5, box: [2, 9, 4, 4]}],
    });
    expect([ids(meal.items), ids(meal.maybe)]).toEqual([
      ['chicken-kabsa'],
      ['maqluba'],
    ]);
  });
});

describe('a closer look', () => {
  test('a plate small in the frame is read close up, and marked in the whole photo', async () => {
    const photo = {
      whole: {table: 9, koshari: 5},
      around: 'table',
      heaps: [{koshari: 5, box: [11, 1, 3, 3]}],
    };
    const zoom = () => ({
      whole: {salmon: 12, broccoli: 10},
      heaps: [{salmon: 14}, {broccoli: 14}],
    });
    const {items} = await read(photo, {zoom});
    expect(ids(items)).toEqual(['salmon', 'broccoli']);
    expect(items[1].at).toEqual({
      x: expect.closeTo(0.78, 1),
      y: expect.closeTo(0.16, 1),
    });
    expect(
      await read(photo, {zoom: () => ({whole: {table: 12}, heaps: []})}),
    ).toBeNull();
  });

  test('on a table, the faintest dish gets it, if there is time', async () => {
    const photo = {
      whole: {falafel: 12, 'arabic-bread': 10, labneh: 9, hummus: 9},
      heaps: [
        {falafel: 16, box: [0, 0, 5, 5]},
        {'arabic-bread': 16, box: [11, 0, 5, 5]},
        {labneh: 11, hummus: 11, box: [6, 11, 4, 4]},
      ],
    };
    const zoom = vi.fn(() => ({whole: {hummus: 18}}));
    expect(await itemsIn(photo, {zoom})).toEqual([
      'falafel',
      'arabic-bread',
      'hummus',
    ]);
    expect(zoom.mock.calls).toEqual([
      [{left: 5.5 / 16, top: 10.5 / 16, width: 5 / 16, height: 5 / 16}],
    ]);
    expect(await itemsIn(photo)).toEqual(['falafel', 'arabic-bread', 'labneh']);
  });

  test('a plate that fills the frame, or lies under a known camera, takes one pass', async () => {
    const zoom = vi.fn();
    await alone('koshari', {zoom});
    await alone('koshari', {zoom, likeness: 1}, 'table');
    expect(zoom).not.toHaveBeenCalled();
  });
});

describe('amounts', () => {
  test('a plate like the fitted ones meets the fitted totals, within a narrower range', async () => {
    const photo = {
      whole: {salmon: 10, broccoli: 8},
      heaps: [{broccoli: 12}, {'white-rice': 12}, {salmon: 12}],
    };
    const [known, other] = [
      await read(photo, {likeness: 1}),
      await read(photo),
    ];
    expect(Math.abs(known.kcal - 400)).toBeLessThan(40);
    expect(Math.abs(known.grams - 300)).toBeLessThan(50);
    expect(known.kcalHigh / known.kcalLow).toBeLessThan(
      other.kcalHigh / other.kcalLow,
    );
    expect(other.kcalHigh / other.kcalLow).toBeLessThan(2.5);
    const unscaled = await alone('koshari', {}, 'table');
    expect(unscaled.kcalHigh / unscaled.kcalLow).toBeGreaterThan(3);
  });

  test('the photo sets the amount on a plate, and the usual serving elsewhere', async () => {
    expect(
      (await alone('french-fries', {grams: 30, kcal: 90})).grams,
    ).toBeLessThan(60);
    expect(
      (await alone('french-fries', {grams: 250, kcal: 750})).grams,
    ).toBeGreaterThan(200);
    expect(
      (await alone('apple', {grams: 350, kcal: 350}, 'table')).grams,
    ).toBeLessThan(230);
    expect(
      (await alone('koshari', {grams: 150, kcal: 200}, 'table')).grams,
    ).toBeGreaterThan(300);
  });

  test.each([
    [
      'chicken-kabsa',
      'a huge communal tray of rice and meat for a whole family',
      "one person's plate of food",
    ],
    ['cheese-pizza', 'a whole round pizza', 'a slice of pizza on a plate'],
    ['dates', 'a bowl heaped with many dates', 'a few dates on a plate'],
  ])('%s as %s asks how much was eaten', async (id, forMany, forOne) => {
    const meal = await read({whole: {[id]: 14, [forMany]: 12}});
    const [{grams, wholeGrams, portions}] = meal.items;
    expect([meal.shared, grams]).toEqual([true, portions[0].grams]);
    expect(wholeGrams).toBeGreaterThan(2 * grams);
    expect(await read({whole: {[id]: 14, [forOne]: 12}})).toMatchObject({
      shared: false,
      items: [{wholeGrams: null}],
    });
  });

  test('a platter that only just looks like several servings asks too', async () => {
    const meal = await read({
      whole: {
        'chicken-kabsa': 14,
        'a huge communal tray of rice and meat for a whole family': 13,
        'a single portion of rice and meat on a dinner plate': 11.5,
      },
    });
    expect(meal.shared).toBe(true);
  });
});

test('any reading keeps the contract, adds up, can be saved, and names each food once', () => {
  const scores = fc.dictionary(
    fc.constantFrom(...FOODS),
    fc.integer({min: 3, max: 16}),
    {minKeys: 1},
  );
  const photos = fc.record({
    whole: scores,
    together: scores,
    heaps: fc.array(scores, {maxLength: 4}),
    around: fc.constantFrom('plate', 'table'),
  });
  const totals = fc.record({
    kcal: fc.nat(9000),
    grams: fc.nat(9000),
    likeness: fc.nat(1),
  });
  return fc.assert(
    fc.asyncProperty(
      photos,
      totals,
      fc.option(photos),
      async (photo, fit, closeUp) => {
        const meal = await read(photo, {...fit, zoom: () => closeUp});
        const {items, maybe} = meal;
        expect(analysisReplySchema.parse(meal)).toEqual(meal);
        expect(
          sum(items.map(item => nutrientsFor(item.per100g, item.grams).kcal)),
        ).toBe(meal.kcal);
        expect(sum(items.map(item => item.grams))).toBe(meal.grams);
        expect(meal.kcalLow <= meal.kcal && meal.kcal <= meal.kcalHigh).toBe(
          true,
        );
        for (const others of [maybe, ...items.map(item => item.alternatives)]) {
          const foods = [...items, ...others];
          expect(new Set(ids(foods)).size).toBe(foods.length);
          for (const food of foods)
            servingSchema.parse({
              ...food,
              ...nutrientsFor(food.per100g, food.grams),
              source: 'photo',
            });
        }
      },
    ),
    {numRuns: 40},
  );
});
