import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  analysisReplySchema,
  checkItem,
  framePhoto,
  likelyRange,
  photoPlate,
  pickedSpot,
  usualOffer,
  withFoodSwapped,
} from '../../src';
import {
  egg,
  food,
  itemOf,
  NO_HABITS,
  saved,
  step,
  typeGrams,
  typeIn,
} from './plateFixtures';

const biryani = {
  ...food('chicken-biryani', 200, {plate: 400}),
  grams: 500,
  chance: 0.5,
};
const kabsa = {
  ...food('chicken-kabsa', 179, {plate: 450}),
  grams: 505,
  chance: 0.3,
};
const mansaf = {...food('mansaf', 176, {plate: 590}), grams: 600, chance: 0.15};
const koshari = {
  ...food('koshari', 153, {plate: 440}),
  grams: 440,
  chance: 0.02,
};
const dish = {...biryani, alternatives: [kabsa, mansaf, koshari]};

const reply = (...items: object[]): any =>
  analysisReplySchema.parse({
    ...{name: 'Lunch', kcal: 1000, proteinG: 4, carbsG: 50, fatG: 2},
    ...{kcalLow: 700, kcalHigh: 1400, items},
  });
const spotOf = (item: object, habits = {}) =>
  photoPlate(reply(item), {...NO_HABITS, ...habits}).spots[0];

describe('swapping a food', () => {
  test('through search keeps the weight that the photo gave', () => {
    const white = spotOf({...food('white', 129, {serving: 180}), grams: 70});
    const brown = pickedSpot(food('brown', 123, {serving: 180}), NO_HABITS);
    expect(saved(withFoodSwapped(white, brown).item)).toMatchObject({
      name: 'brown',
      grams: 70,
      kcal: 86,
    });
  });

  test('takes an amount that was typed with the new food', () => {
    const eggs = pickedSpot(
      {...egg, amount: {count: 2, unit: 'egg'}},
      NO_HABITS,
    );
    expect(saved(withFoodSwapped(spotOf(dish), eggs).item).grams).toBe(100);
  });

  test('takes the alternative’s own weight, unless the user has set one', () => {
    const spot = spotOf({...kabsa, alternatives: [mansaf]});
    const chosen = {item: spot.alternatives[0]};
    expect(saved(withFoodSwapped(spot, chosen).item).grams).toBe(600);
    const weighed = {
      ...spot,
      item: typeGrams(spot.item, '250'),
      measured: true,
    };
    expect(saved(withFoodSwapped(weighed, chosen).item)).toMatchObject({
      name: 'mansaf',
      grams: 250,
    });
  });

  test('and back again loses nothing that was typed', () => {
    const spot = spotOf(dish);
    const typed = {...spot, item: typeIn(spot.item, {kcal: '600'})};
    const away = withFoodSwapped(typed, {item: typed.alternatives[0]});
    const back = withFoodSwapped(away, {item: away.alternatives[0]});
    expect(saved(back.item)).toEqual(saved(typed.item));
    expect(back.alternatives).toHaveLength(3);
  });
});

describe('among close choices', () => {
  const first = (habits: object) => spotOf(dish, habits).item.foodId;

  test('a food from the diary leads, then a dish of the country', () => {
    expect(first({})).toBe('chicken-biryani');
    expect(first({country: 'SA'})).toBe('chicken-kabsa');
    expect(first({country: 'SA', recent: [saved(itemOf(mansaf))]})).toBe(
      'mansaf',
    );
  });

  test('a distant one never leads', () => {
    expect(first({country: 'EG', recent: [saved(itemOf(koshari))]})).toBe(
      'chicken-biryani',
    );
  });

  test('one that habit put first shows the photo’s own beside it', () => {
    const {doubt, alternatives} = spotOf(dish, {country: 'SA'});
    expect([doubt, alternatives[0].foodId]).toEqual([
      'unsure',
      'chicken-biryani',
    ]);
  });

  test('habit never puts one food in two rows', () => {
    const {spots} = photoPlate(reply(dish, kabsa), {
      ...NO_HABITS,
      country: 'SA',
    });
    expect(spots.map(({item}) => item.foodId)).toEqual([
      'chicken-biryani',
      'chicken-kabsa',
    ]);
  });
});

test('a pictured food is cooked as last time, and last time’s amount is offered until one is set', () => {
  const half = saved(step(step(itemOf(kabsa), -1), -1));
  const habits = {...NO_HABITS, recent: [{...half, cooking: 'rich' as const}]};
  const spot = spotOf(kabsa, habits);
  expect(saved(spot.item)).toMatchObject({grams: 505, cooking: 'rich'});
  expect(usualOffer(spot, habits)).toMatchObject({count: 0.5, unit: 'plate'});
  expect(usualOffer({...spot, measured: true}, habits)).toBeNull();
  expect(usualOffer(spotOf({...kabsa, grams: 230}), habits)).toBeNull();
});

test('the range follows corrections, and goes once the figures are the user’s', () => {
  const rangeOf = (...spots) =>
    likelyRange(
      reply(dish),
      spots.map(spot => ({...spot, ...checkItem(spot.item)})),
    );
  const spot = spotOf(dish);
  const edited = item => ({...spot, item});
  expect(rangeOf(spot)).toEqual({min: 700, max: 1400});
  expect(rangeOf(edited(step(spot.item, -1)))).toEqual({min: 560, max: 1120});
  expect(rangeOf(spot, pickedSpot(egg, NO_HABITS))).toEqual({
    min: 770,
    max: 1470,
  });
  expect(rangeOf(edited(typeIn(spot.item, {kcal: '600'})))).toBeNull();
});

test('every mark is in view, and the first is on its place, whatever the photo’s shape', () => {
  const side = fc.integer({min: 200, max: 1024});
  const share = fc.integer({min: 10, max: 90}).map(percent => percent / 100);
  const places = fc.array(fc.record({x: share, y: share}), {
    minLength: 1,
    maxLength: 5,
  });
  fc.assert(
    fc.property(side, side, places, (width, height, at) => {
      const framed = framePhoto(
        {width, height},
        {width: 366, height: 236},
        at,
        30,
      );
      const {marks} = framed;
      expect((marks[0].x - framed.left) / framed.width).toBeCloseTo(at[0].x);
      expect((marks[0].y - framed.top) / framed.height).toBeCloseTo(at[0].y);
      marks.forEach(({x, y}, index) => {
        expect(Math.min(x, y, 366 - x, 236 - y)).toBeGreaterThanOrEqual(15);
        for (const other of marks.slice(0, index))
          expect(Math.hypot(other.x - x, other.y - y)).toBeGreaterThan(26);
      });
    }),
  );
});
