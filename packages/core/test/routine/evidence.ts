import {
  FoodCatalogue,
  gatherEvidence,
  localMoment,
  nutrientsFor,
} from '../../src';
import packed from '../../src/foods/packed/catalogue.json';
import {ago, GOALS, logOf, span, TODAY} from './diaries';

export const FOODS = new FoodCatalogue(packed as any);

export const WORKOUTS: any = [
  {id: 'warmup', level: 'warmup'},
  {id: 'strength', level: 'strength'},
];

/** Her target is 1,254 kcal. */
export const PROFILE = {
  ...GOALS,
  cupMl: 250,
  sex: 'female',
  birthDate: '1993-01-01',
  heightCm: 162,
  weightKg: 78,
  activity: 'sedentary',
  goal: 'lose',
};

export const at = (date: string, time: string) => ({
  date,
  createdAt: localMoment(date, time).toISOString(),
});

/** One usual portion of a food, as the meal form would save it. */
export function serving(foodId: string, cooking?: any, locale: any = 'en') {
  const food = FOODS.food(foodId, locale)!;
  const {unit, grams} = food.portions[0]!;
  const {name, per100g} =
    FOODS.cookingChoices(foodId, locale, 'latin')?.choices.find(
      choice => choice.cooking === cooking,
    ) ?? food;
  return {
    ...nutrientsFor(per100g, grams),
    source: 'search',
    amount: {count: 1, unit},
    foodId,
    name,
    grams,
    cooking,
  };
}

/** Four weeks that ended yesterday. `partsOf` gives each day's entries, from how many days ago it was. */
export const evidenceOf = (partsOf, facts: object = {}) =>
  gatherEvidence(
    span(28, 1).map(daysAgo => logOf(daysAgo, partsOf(daysAgo, ago(daysAgo)))),
    {
      today: TODAY,
      profiles: [PROFILE],
      wasFasted: () => false,
      mayEatLess: true,
      foods: FOODS,
      workouts: WORKOUTS,
      ...facts,
    },
  );
