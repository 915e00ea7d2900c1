import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  checkItem,
  estimatedPlate,
  estimateReplySchema,
  foodItem,
  formatNumber,
  manualItem,
  measureCount,
  nutrientsFor,
  servingItem,
  servingSchema,
  withCount,
  withFoodSwapped,
  withMeasure,
  withTyped,
} from '../../src';

const show = (value: number) =>
  formatNumber(value, 'arabic', {decimals: 2, grouped: false});
const saved = item => checkItem(item).serving;
const typeIn = (item, typed: Record<string, string>) =>
  Object.entries(typed).reduce(
    (edited, [field, text]) => withTyped(edited, field as any, text, show),
    item,
  );

const toast = {
  name: 'Toast',
  fdcId: 1,
  per100g: {kcal: 260, proteinG: 9, carbsG: 49, fatG: 3},
  portions: [
    {name: 'slice', grams: 30},
    {name: 'loaf', grams: 500},
  ],
};
const slice = foodItem(toast, show);
const weight = fc.integer({min: 1, max: 1000});

describe('an amount', () => {
  test('two slices of 30 g at 260 kcal are 60 g and 156 kcal', () => {
    expect(saved(withCount(slice, 2, show))).toMatchObject({
      grams: 60,
      kcal: 156,
      source: 'search',
      fdcId: 1,
    });
  });

  test('another measure keeps a usual count, and starts at one after any other', () => {
    expect(
      saved(withMeasure(withCount(slice, 0.5, show), 1, show))?.grams,
    ).toBe(250);
    expect(
      saved(withMeasure(typeIn(slice, {grams: '137'}), 1, show))?.grams,
    ).toBe(500);
  });

  test('figures depend on the last weight alone, whatever was typed on the way', () => {
    const onTheWay = fc.array(fc.oneof(fc.string(), weight.map(String)));
    fc.assert(
      fc.property(onTheWay, weight, (texts, grams) => {
        const item = [...texts, String(grams)].reduce(
          (edited, text) => typeIn(edited, {grams: text}),
          slice,
        );
        expect(saved(item)).toMatchObject(nutrientsFor(toast.per100g, grams));
      }),
    );
  });

  test('a food cannot be saved with its weight rubbed out', () => {
    expect(checkItem(typeIn(slice, {grams: ''}))).toEqual({
      serving: null,
      problems: {grams: 'required'},
    });
  });
});

describe('a correction', () => {
  test('is saved as typed, and is the figure that scales afterwards', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 2500}), kcal => {
        const item = typeIn(slice, {kcal: String(kcal)});
        expect(saved(item)).toEqual({...saved(slice), kcal});
        expect(saved(withCount(item, 2, show))).toMatchObject({
          kcal: 2 * kcal,
          proteinG: 5.4,
        });
        expect(item.fromCatalogue).toBe(false);
      }),
    );
  });

  test('typed while there is no weight stays when one is entered', () => {
    const item = typeIn(slice, {grams: '', kcal: '500'});
    expect(saved(typeIn(item, {grams: '200'}))).toMatchObject({
      kcal: 500,
      proteinG: 18,
    });
  });
});

describe('Manual', () => {
  test('needs a name and calories only', () => {
    expect(checkItem(manualItem()).problems).toEqual({
      name: 'required',
      kcal: 'required',
    });
    expect(saved(typeIn(manualItem('Tea'), {kcal: '0'}))).toMatchObject({
      kcal: 0,
      fatG: 0,
      grams: null,
    });
  });

  test('treats the weight as a note, which rescales nothing', () => {
    const item = typeIn(manualItem('Soup'), {grams: '100', kcal: '80'});
    expect(saved(typeIn(item, {grams: '250'}))).toMatchObject({
      kcal: 80,
      grams: 250,
    });
  });

  test.each([
    ['kcal', '1,200', 1200],
    ['kcal', '١٬٢٥٠', 1250],
    ['kcal', '۴۵۰', 450],
    ['fatG', '12,5', 12.5],
    ['kcal', '1.200', 'ambiguous_number'],
    ['kcal', '5001', 'out_of_range'],
    ['carbsG', '-1', 'out_of_range'],
    ['grams', 'some', 'not_a_number'],
  ])('reads %s typed as %s as %s', (field, text, expected) => {
    const {serving, problems} = checkItem(
      typeIn(manualItem('Meal'), {kcal: '1', [field]: text}),
    );
    expect((serving ?? problems)[field]).toBe(expected);
  });

  test('any typing gives either a storable serving or a named problem', () => {
    const text = fc.oneof(fc.string({unit: 'binary'}), weight.map(String));
    fc.assert(
      fc.property(fc.record({name: text, kcal: text, grams: text}), typed => {
        const {serving, problems} = checkItem(typeIn(manualItem(), typed));
        expect(servingSchema.safeParse(serving).success).toBe(
          Object.keys(problems).length === 0,
        );
      }),
    );
  });
});

test('a saved meal that is opened and saved again is unchanged', () => {
  const figure = fc.integer({min: 0, max: 50_000}).map(value => value / 100);
  const figures = fc.record({
    kcal: figure,
    proteinG: figure,
    carbsG: figure,
    fatG: figure,
    grams: fc.option(weight),
  });
  fc.assert(
    fc.property(figures, drawn => {
      const serving = {...saved(slice)!, ...drawn};
      expect(saved(servingItem(serving, show))).toEqual(serving);
    }),
  );
});

describe('an estimate', () => {
  const totals = {name: 'Toast', ...toast.per100g};
  const plateOf = reply =>
    estimatedPlate(estimateReplySchema.parse(reply)!, show);
  const [spot] = plateOf({
    ...totals,
    items: [{...toast, grams: 100}],
    alternatives: [{...toast, name: 'Bun', grams: 80}],
  });
  const swappedAfter = item =>
    withFoodSwapped({...spot, item}, spot.alternatives[0], show);

  test('is "no food" only when it is empty', () => {
    expect(estimateReplySchema.parse({})).toBeNull();
    for (const garbled of [
      '',
      '{"name',
      null,
      [],
      {name: 'Toast'},
      {...totals, kcal: -1},
    ]) {
      expect(estimateReplySchema.safeParse(garbled).success).toBe(false);
    }
  });

  test('that weighs the same as a household portion goes by that name', () => {
    expect(
      foodItem({...toast, grams: 500}, show).measures.map(({name}) => name),
    ).toEqual(['loaf', 'slice']);
  });

  test('with no items is one item of its totals', () => {
    expect(plateOf(totals).map(({item}) => saved(item))).toEqual([
      {...totals, source: 'photo', fdcId: null, grams: null},
    ]);
  });

  test('keeps "half" or a typed weight when an alternative is picked', () => {
    const half = swappedAfter(withCount(spot.item, 0.5, show)).item;
    expect([saved(half)?.grams, measureCount(half)]).toEqual([40, 0.5]);
    expect(
      saved(swappedAfter(typeIn(spot.item, {grams: '137'})).item),
    ).toMatchObject({name: 'Bun', grams: 137});
  });

  test('keeps the corrections to a food that was swapped out', () => {
    const away = swappedAfter(typeIn(spot.item, {name: 'Mine', kcal: '333'}));
    const back = withFoodSwapped(away, away.alternatives[0], show);
    expect(saved(back.item)).toMatchObject({name: 'Mine', kcal: 333});
  });
});
