import type {DayLog} from '../../diary';
import {GRAMS, RICHNESS, type Cooking, type FoodCatalogue} from '../../foods';
import {mean, sum} from '../../numbers';
import {SPOONS_TO_CUT, type Meal} from '../../records';
import {dailyAverage} from '../../reports';
import {ENOUGH_DAYS, groupsOf, mealsIn} from './reading';
import type {IdeaRule, IdeaRules} from './rule';

const TIMES = {sweetened: 5, cooked: 4};
const LEAST_KCAL = {aDay: 10, aServing: 30};

export const SOFT_DRINKS = [
  'cola',
  'energy-drink',
  'fruit-soda',
  'ginger-ale',
  'malt-drink',
];

const isSoftDrink = ({foodId}: Meal) => SOFT_DRINKS.includes(foodId ?? '');

/** Spoons, or a place in the order of richness. */
const levelOf = (cooking: Cooking) =>
  typeof cooking === 'number' ? cooking : RICHNESS.indexOf(cooking);

/** How a meal was made, and the other ways that the meal form offers. */
function makingOf(meal: Meal, foods: FoodCatalogue | undefined) {
  const {foodId, grams, amount} = meal;
  const food = foodId && foods?.entry(foodId);
  if (!food || !grams) return;
  const servings = amount && amount.unit !== GRAMS ? amount.count : 1;
  const variation = foods!.variation(food, grams / servings);
  return variation && {variation, cooking: meal.cooking ?? variation.usual};
}

function madeLighter(meal: Meal, foods: FoodCatalogue | undefined) {
  const making = makingOf(meal, foods);
  if (!making) return [];
  const {variation, cooking} = making;
  const lighter = variation.choices.findLast(
    choice => levelOf(choice) < levelOf(cooking),
  );
  if (lighter === undefined) return [];
  const kcalWith = (choice: Cooking) =>
    (variation.per100g(choice).kcal * meal.grams!) / 100;
  return {
    meal,
    spoons: SPOONS_TO_CUT.find(
      count => count === cooking && count - 1 === lighter,
    ),
    varies: variation.varies,
    usual: levelOf(cooking),
    aim: levelOf(lighter),
    kcalLess: kcalWith(cooking) - kcalWith(lighter),
  };
}

/** Servings of one food made one way, the most frequent first. */
const lighterHabits = (logs: readonly DayLog[], foods?: FoodCatalogue) =>
  groupsOf(
    mealsIn(logs).flatMap(meal => madeLighter(meal, foods)),
    ({meal, usual}) => `${meal.foodId} ${usual}`,
  );

const timesOf = ({foodId}: Meal, logs: readonly DayLog[]) =>
  mealsIn(logs).filter(meal => meal.foodId === foodId).length;

const wasLighter: IdeaRule['kept'] = ({meals}, {foodId, aim = 0}, {foods}) =>
  meals
    .filter(meal => meal.foodId === foodId)
    .map(meal => meal.cooking ?? makingOf(meal, foods)?.cooking)
    .some(cooking => cooking !== undefined && levelOf(cooking) <= aim);

/** The only ideas that mean less food. */
export const LIGHTER_FOOD_IDEAS = {
  sweetDrink: {
    eatsLess: true,
    find({week, foods, today}) {
      const cups = lighterHabits(week, foods).find(([cup]) => cup.spoons);
      if (!cups || cups.length < TIMES.sweetened) return;
      const [{meal, spoons, aim}] = cups;
      const lessOn = ({day, meals}: DayLog) =>
        meals.length > 0
          ? sum(cups.map(cup => (cup.meal.date === day ? cup.kcalLess : 0)))
          : null;
      const kcal = dailyAverage(week, lessOn, today)!.value;
      const {foodId, name} = meal;
      if (kcal >= LEAST_KCAL.aDay)
        return {foodId, name, times: timesOf(meal, week), spoons, aim, kcal};
    },
    kept: wasLighter,
  },
  softDrink: {
    needsWholeDay: true,
    eatsLess: true,
    find({week}) {
      const days = week.filter(({meals}) => meals.some(isSoftDrink)).length;
      const drinks = mealsIn(week).filter(isSoftDrink);
      const kcal = mean(drinks.map(drink => drink.kcal)) ?? 0;
      if (days >= ENOUGH_DAYS && kcal >= LEAST_KCAL.aServing)
        return {days, kcal};
    },
    kept: ({meals}) => meals.length > 0 && !meals.some(isSoftDrink),
  },
  lighterCooking: {
    eatsLess: true,
    find({week, month, foods}) {
      for (const servings of lighterHabits(month, foods)) {
        const [{meal, varies, aim}] = servings;
        const kcal = mean(servings.map(({kcalLess}) => kcalLess))!;
        const {foodId, name, date} = meal;
        if (
          varies !== 'sugar' &&
          servings.length >= TIMES.cooked &&
          kcal >= LEAST_KCAL.aServing &&
          date >= week[0]!.day
        ) {
          const times = timesOf(meal, month);
          return {foodId, name, times, fat: varies, aim, kcal};
        }
      }
    },
    kept: wasLighter,
  },
} satisfies IdeaRules;
