import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  amountProblem,
  amountWeighing,
  checkItem,
  cookingOffer,
  keptIfUnchanged,
  manualItem,
  nearestIn,
  servingItem,
  servingSchema,
  shownFigures,
  weightOf,
  withCooking,
  withFoodKnown,
  withOwnScaled,
} from '../../src';
import {
  catalogue,
  egg,
  food,
  itemOf,
  saved,
  step,
  typeGrams,
  typeIn,
} from './plateFixtures';

const juice = food('juice', 47, {glass: 250});
const threeEggs = saved(step(step(itemOf(egg), 1), 1));
const reopened = item => servingItem(saved(item));
const asFirstRelease = serving => {
  const {foodId, per100g, amount, unitGrams, cooking, ...kept} = serving;
  return kept;
};

describe('a saved meal', () => {
  test('of three eggs reopens as three eggs, and + makes four', () => {
    const item = servingItem(threeEggs);
    expect(item.amount).toMatchObject({count: 3, unit: 'egg'});
    expect(saved(step(item, 1))).toMatchObject({
      foodId: 'egg',
      amount: {count: 4, unit: 'egg'},
      grams: 200,
      kcal: 286,
    });
  });

  test.each(['5', '1'])(
    'of %s g scales from its food, not from its rounded figures',
    grams => {
      const sip = saved(typeGrams(itemOf(juice), grams));
      expect(saved(typeGrams(servingItem(sip), '250')).kcal).toBe(118);
      const found = withFoodKnown(servingItem(asFirstRelease(sip)), juice);
      expect(saved(typeGrams(found, '250')).kcal).toBe(118);
    },
  );

  test('from the first release keeps its own figures when the catalogue’s differ', () => {
    const old = {...asFirstRelease(threeEggs), kcal: 220};
    // At one gram, on the way to another weight, any two foods look alike.
    const item = withFoodKnown(typeGrams(servingItem(old), '1'), egg);
    expect(saved(typeGrams(item, '75'))).toMatchObject({
      kcal: 110,
      foodId: null,
    });
  });

  test('whose weight a first-release phone doubled is no longer three eggs', () => {
    const doubled = {
      grams: 300,
      kcal: 430,
      proteinG: 2.4,
      carbsG: 30.6,
      fatG: 1,
    };
    const item = servingItem({...threeEggs, ...doubled});
    expect(saved(item)).toMatchObject({
      ...doubled,
      amount: {count: 300, unit: 'g'},
    });
    expect(saved(typeGrams(item, '150')).kcal).toBe(215);
  });

  test('whose calories a first-release phone corrected keeps the correction', () => {
    const item = servingItem({...threeEggs, kcal: 280});
    expect(saved(item).kcal).toBe(280);
    expect(saved(step(item, 1)).kcal).toBe(280);
  });

  const figure = (max: number) => fc.double({min: 0, max, noNaN: true});
  const figures = (kcal: number, macro: number) => ({
    kcal: figure(kcal),
    proteinG: figure(macro),
    carbsG: figure(macro),
    fatG: figure(macro),
  });
  const weight = fc.double({min: 0.1, max: 5000, noNaN: true});
  const always = {
    ...figures(5000, 500),
    name: fc.constant('Soup'),
    source: fc.constantFrom('photo', 'search', 'manual'),
    fdcId: fc.constant(null),
    grams: fc.option(weight),
  };
  const anyMeal = fc.record(
    {
      ...always,
      foodId: fc.constant('egg'),
      per100g: fc.record(figures(950, 101)),
      amount: fc.record({count: weight, unit: fc.constantFrom('g', 'egg')}),
      unitGrams: weight,
    },
    {requiredKeys: Object.keys(always) as any},
  );

  test('that is only renamed keeps every other field exactly, whatever it held', () => {
    fc.assert(
      fc.property(anyMeal, (meal: any) => {
        const opened = withFoodKnown(servingItem(meal), egg);
        const renamed = saved({...opened, name: 'Stew'});
        expect(keptIfUnchanged(meal, opened, renamed)).toStrictEqual({
          ...meal,
          name: 'Stew',
        });
      }),
    );
  });

  test('reopens showing what was saved, after any edits', () => {
    const text = fc.oneof(fc.string(), fc.nat(600).map(String));
    const edit = fc.oneof(
      fc.constantFrom<1 | -1>(1, -1).map(way => item => step(item, way)),
      text.map(
        typed => item =>
          item.per100g ? typeGrams(item, typed) : typeIn(item, {grams: typed}),
      ),
      text.map(kcal => item => typeIn(item, {kcal})),
      text.map(fatG => item => typeIn(item, {fatG})),
    );
    const start = fc.constantFrom(
      itemOf(egg),
      typeIn(manualItem('Pie'), {kcal: '301'}),
    );
    fc.assert(
      fc.property(start, fc.array(edit, {maxLength: 6}), (first, edits) => {
        const item = edits.reduce((now, next) => next(now), first);
        const {serving, problems} = checkItem(item);
        if (!serving) {
          expect(
            Object.values(problems)[0] ?? amountProblem(item.amount),
          ).toBeDefined();
          return;
        }
        const {kcal, fatG, grams, amount} = servingSchema.parse(serving);
        const again = saved(servingItem(serving));
        expect([again.kcal, again.fatG, again.grams, again.amount]).toEqual([
          kcal,
          fatG,
          grams,
          amount,
        ]);
      }),
    );
  });
});

describe('what the user typed', () => {
  test('stays when the weight is typed after it, and scaling it is only offered', () => {
    const item = typeGrams(typeIn(itemOf(juice), {kcal: '٦٠٠'}), '300');
    expect(saved(item)).toMatchObject({kcal: 600, grams: 300, carbsG: 30.5});
    expect(shownFigures(item, String).kcal).toBe('٦٠٠');
    expect(saved(withOwnScaled(item)).kcal).toBe(720);
    expect(saved(typeGrams(reopened(item), '200')).kcal).toBe(600);
  });

  test('in a manual meal stays when its weight is corrected or cleared', () => {
    const soup = reopened(
      typeIn(manualItem('Soup'), {kcal: '300', grams: '25'}),
    );
    expect(saved(typeIn(soup, {grams: '250'}))).toMatchObject({
      kcal: 300,
      grams: 250,
    });
    expect(saved(typeIn(soup, {grams: ''}))).toMatchObject({
      kcal: 300,
      grams: null,
    });
  });

  test('in a manual meal is multiplied by its servings', () => {
    const pie = reopened(typeIn(manualItem('Pie'), {kcal: '300'}));
    const two = reopened(step(step(pie, 1), 1));
    expect(saved(two)).toMatchObject({kcal: 600, amount: {count: 2}});
    expect(saved(step(two, -1)).kcal).toBe(450);
  });

  test.each([
    ['', 'required'],
    ['0', 'out_of_range'],
    ['5001', 'out_of_range'],
    ['lots', 'not_a_number'],
  ])('as the weight "%s" is refused as %s', (typed, problem) => {
    const item = typeGrams(itemOf(juice), typed);
    expect([saved(item), amountProblem(item.amount)]).toEqual([null, problem]);
  });
});

describe('an amount', () => {
  test('counts a weight in the food’s own unit, or else in grams', () => {
    expect(amountWeighing(egg, 120)).toEqual({
      count: 2,
      unit: 'egg',
      unitGrams: 60,
    });
    expect(amountWeighing(juice, 10)).toMatchObject({count: 10, unit: 'g'});
  });

  test('never changes a weight by counting it', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 50_000}), tenths => {
        expect(weightOf(amountWeighing(egg, tenths / 10))).toBe(tenths / 10);
      }),
    );
  });

  test('becomes the nearest round count of another unit', () => {
    expect(nearestIn({unit: 'bowl', grams: 250}, 240).count).toBe(1);
    expect(nearestIn({unit: 'egg', grams: 50}, 150).count).toBe(3);
  });
});

describe('cooking', () => {
  const kitchen = (id, grams) =>
    catalogue.cookingChoices(id, 'en', 'latin', grams);
  const fromCatalogue = (id: string) => itemOf(catalogue.food(id, 'en'));

  test('changes the calories but not the amount, and is saved with the meal', () => {
    const usual = fromCatalogue('molokhia');
    const rich = reopened(withCooking(usual, 'rich', kitchen));
    expect(saved(rich).kcal).toBeGreaterThan(saved(usual).kcal);
    expect(rich).toMatchObject({
      cooking: 'rich',
      amount: usual.amount,
      own: {},
    });
  });

  test('counts a drink’s sugar in each cup', () => {
    const twoCups = step(step(fromCatalogue('tea-without-sugar'), 1), 1);
    const sweet = saved(withCooking(twoCups, 2, kitchen));
    expect(sweet.name).toBe('Tea');
    expect(sweet.carbsG - saved(twoCups).carbsG).toBeCloseTo(16, 0);
  });

  test('keeps a name that the user gave, and is not asked of an egg', () => {
    const tea = {...fromCatalogue('tea-without-sugar'), name: 'Mum’s tea'};
    expect(withCooking(tea, 1, kitchen).name).toBe('Mum’s tea');
    expect(cookingOffer(fromCatalogue('boiled-egg'), kitchen)).toBeUndefined();
  });
});
