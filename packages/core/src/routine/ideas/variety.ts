import type {DayLog} from '../../diary';
import type {FoodCatalogue, FoodGroup} from '../../foods';
import {sum} from '../../numbers';
import type {Meal} from '../../records';
import {WEEK_DAYS} from '../streaks';
import {ENOUGH_DAYS, groupsOf, mainMealsIn, mealsIn} from './reading';
import type {IdeaRule, IdeaRules} from './rule';

/** As little as three dates counts. */
const HELPING_GRAMS = 20;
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

/** Not once in four weeks. A meal that is no known food might have been it. */
const missing = (group: FoodGroup): IdeaRule => ({
  whenFasting: 'too',
  find(evidence) {
    const {month, foods} = evidence;
    if (
      mealsIn(month).some(meal => !groupOf(meal, foods)) ||
      month.some(log => hasHelping(group)(log, {}, evidence))
    )
      return;
    const days = daysWithout([group], month, foods);
    if (days >= DAYS_OF_A_MONTH) return {days};
  },
  kept: hasHelping(group),
});

const groupOf = ({foodId}: Meal, foods?: FoodCatalogue) =>
  foods?.entry(foodId ?? '')?.group;

const ateIt: IdeaRule['kept'] = ({meals}, {foodId}) =>
  meals.some(meal => meal.foodId === foodId);

/** These add or swap a food, so they suit anyone. */
export const VARIETY_IDEAS = {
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
    kept: ateIt,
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
    kept: ateIt,
  },
  otherFruit: {
    whenFasting: 'too',
    find({week, foods}) {
      const [fruit, another] = groupsOf(
        mealsIn(week),
        meal => groupOf(meal, foods) === 'fruit' && meal.foodId,
      );
      if (!fruit || another || fruit.length < OFTEN.aWeek) return;
      const [{foodId, name}] = fruit;
      return {foodId, name, times: fruit.length};
    },
    kept: ({meals}, {foodId}, {foods}) =>
      meals.some(
        meal => groupOf(meal, foods) === 'fruit' && meal.foodId !== foodId,
      ),
  },
  fish: {
    ...missing('fish'),
    // With no meat in the diary either, it may be a choice.
    find: evidence =>
      evidence.month.some(log => hasHelping('meat')(log, {}, evidence))
        ? missing('fish').find(evidence)
        : undefined,
  },
  pulses: missing('legume'),
} satisfies IdeaRules;
