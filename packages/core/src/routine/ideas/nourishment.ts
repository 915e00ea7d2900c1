import type {DayLog} from '../../diary';
import {
  nutrientsFor,
  totalNutrients,
  type FoodCatalogue,
  type FoodGroup,
} from '../../foods';
import {roundTo, sum} from '../../numbers';
import type {Meal} from '../../records';
import {buildReport, dailyAverage} from '../../reports';
import {WEEK_DAYS} from '../streaks';
import {mealsIn} from './lighterFood';
import {ENOUGH_DAYS, groupsOf, unfasted} from './reading';
import type {Evidence, IdeaRule, IdeaRules} from './rule';

const LITTLE_PROTEIN_G = 15;
const HELPING_GRAMS = 40;
const FAR_UNDER_TARGET = 0.7;
const DAYS_OF_A_MONTH = 14;
const OFTEN = {aWeek: 5, aFortnight: 3};

export const WHOLEGRAIN_FOR: Record<string, string> = {
  'arabic-bread': 'brown-arabic-bread',
  'white-toast-bread': 'wholewheat-toast-bread',
  'white-rice': 'brown-rice',
  'plain-pasta': 'wholewheat-pasta',
};
const WHOLESOME: FoodGroup[] = ['fruit', 'salad', 'legume', 'soup', 'nut'];
/** The catalogue files these under vegetables. */
const STARCHY = /potato|fries|hash-browns|cassava|taro/;

/** How much of a food is of `groups`. NaN where that is unknown, as for a dish with no recipe. */
function shareOf(
  id: string | null | undefined,
  groups: FoodGroup[],
  foods: FoodCatalogue | undefined,
): number {
  const food = id ? foods?.entry(id) : undefined;
  if (!food) return NaN;
  const {group, recipe} = food;
  if (groups.includes(group)) return Number(!STARCHY.test(food.id));
  if (!recipe) return group === 'dish' || group === 'soup' ? NaN : 0;
  const grams = recipe.parts.map(
    part => part.grams * (shareOf(part.id, groups, foods) || 0),
  );
  return sum(grams) / recipe.cookedGrams;
}

const gramsOf = (meal: Meal, groups: FoodGroup[], foods?: FoodCatalogue) =>
  (meal.grams ?? NaN) * shareOf(meal.foodId, groups, foods);

const hasHelping =
  (...groups: FoodGroup[]): IdeaRule['kept'] =>
  ({meals}, _, {foods}) =>
    sum(meals.map(meal => gramsOf(meal, groups, foods) || 0)) >= HELPING_GRAMS;

const mainMealsIn = ({meals}: DayLog) =>
  new Set(meals.map(meal => meal.mealType).filter(type => type !== 'snack'))
    .size;

/** Only a day with two main meals, all of known foods, shows that something was absent. */
const daysWithout = (
  groups: FoodGroup[],
  logs: readonly DayLog[],
  foods?: FoodCatalogue,
) =>
  logs.filter(
    log =>
      mainMealsIn(log) >= 2 &&
      sum(log.meals.map(meal => gramsOf(meal, groups, foods))) < HELPING_GRAMS,
  ).length;

const moreOf = (...groups: FoodGroup[]): IdeaRule => ({
  whenFasting: 'too',
  find({week, foods}) {
    const days = daysWithout(groups, week, foods);
    if (days >= ENOUGH_DAYS) return {days};
  },
  kept: hasHelping(...groups),
});

/** Null with no breakfast, or one that was entered as calories alone. Suhoor is stored as breakfast. */
function breakfastProtein({meals}: DayLog): number | null {
  const eaten = meals.filter(({mealType}) => mealType === 'breakfast');
  const known = eaten.every(
    ({foodId, proteinG, carbsG, fatG}) =>
      foodId || proteinG + carbsG + fatG > 0,
  );
  return eaten.length > 0 && known ? totalNutrients(eaten).proteinG : null;
}

function littleProtein(logs: readonly DayLog[], {today, foods}: Evidence) {
  const average = dailyAverage(logs, breakfastProtein, today);
  const egg = foods?.entry('boiled-egg');
  if (!egg || !average || average.days < ENOUGH_DAYS) return;
  const usual = roundTo(average.value);
  const {proteinG} = nutrientsFor(egg.per100g, egg.portions[0]!.grams);
  if (usual < LITTLE_PROTEIN_G)
    return {usual, others: proteinG, aim: Math.floor(average.value + proteinG)};
}

const hadProtein: IdeaRule['kept'] = (log, {aim = 0}) =>
  (breakfastProtein(log) ?? 0) >= aim;

/** These add or swap a food, so they suit anyone. */
export const NOURISHING_IDEAS = {
  addSnack: {
    unit: 'kcal',
    pressing: true,
    find({week, profiles, today}) {
      const whole = week.filter(log => mainMealsIn(log) === 3);
      const {average, averageGoal} = buildReport(
        whole,
        profiles,
        today,
      ).calories;
      if (!average || !averageGoal || average.days < ENOUGH_DAYS) return;
      if (average.value < averageGoal * FAR_UNDER_TARGET)
        return {days: average.days, usual: average.value, aim: averageGoal};
    },
    kept: ({meals}) => meals.some(({mealType}) => mealType === 'snack'),
  },
  breakfastProtein: {
    unit: 'g',
    find: evidence =>
      littleProtein(unfasted(evidence.week, evidence), evidence),
    kept: hadProtein,
  },
  suhoorProtein: {
    unit: 'g',
    whenFasting: 'only',
    pressing: true,
    find: evidence =>
      littleProtein(
        evidence.week.filter(({day}) => evidence.wasFasted(day)),
        evidence,
      ),
    kept: hadProtein,
  },
  vegetables: moreOf('vegetable', 'salad'),
  fruit: moreOf('fruit'),
  wholegrain: {
    whenFasting: 'too',
    find({week}) {
      const eaten = mealsIn(week);
      const [staple] = groupsOf(eaten, ({foodId}) => {
        const swap = Object.hasOwn(WHOLEGRAIN_FOR, foodId ?? '');
        return swap && foodId;
      });
      if (!staple || staple.length < OFTEN.aWeek) return;
      const foodId = WHOLEGRAIN_FOR[staple[0].foodId!];
      if (!eaten.some(meal => meal.foodId === foodId))
        return {foodId, name: staple[0].name, times: staple.length};
    },
    kept: ({meals}, {foodId}) => meals.some(meal => meal.foodId === foodId),
  },
  oldFavourite: {
    whenFasting: 'too',
    find({week, month, foods}) {
      if (week.filter(log => mainMealsIn(log) >= 2).length < ENOUGH_DAYS)
        return;
      const lately = mealsIn(month.slice(-2 * WEEK_DAYS));
      const [missed] = groupsOf(mealsIn(month), ({foodId, name}) => {
        const group = foodId && foods?.entry(foodId)?.group;
        return (
          group &&
          WHOLESOME.includes(group) &&
          !lately.some(meal => meal.foodId === foodId || meal.name === name) &&
          foodId
        );
      });
      if (missed && missed.length >= OFTEN.aFortnight) {
        const [{foodId, name}] = missed;
        return {foodId, name, times: missed.length};
      }
    },
    kept: ({meals}, {foodId}) => meals.some(meal => meal.foodId === foodId),
  },
  fish: {
    whenFasting: 'too',
    find(evidence) {
      const {month, foods} = evidence;
      const ate = (group: FoodGroup) =>
        month.some(log => hasHelping(group)(log, {}, evidence));
      const days = daysWithout(['fish'], month, foods);
      // With no meat in the diary either, it may be a choice.
      if (days >= DAYS_OF_A_MONTH && ate('meat') && !ate('fish')) return {days};
    },
    kept: hasHelping('fish'),
  },
} satisfies IdeaRules;
