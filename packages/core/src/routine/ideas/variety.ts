import type {DayLog} from '../../diary';
import type {FoodCatalogue, FoodGroup} from '../../foods';
import type {Meal} from '../../records';
import {WEEK_DAYS} from '../streaks';
import {hasHelping, type FoodFamily} from './foodFamilies';
import {ENOUGH_DAYS, groupsOf, mainMealsIn, mealsIn} from './reading';
import type {IdeaRule, IdeaRules} from './rule';

const DAYS_OF_A_MONTH = 14;
const OFTEN = {aWeek: 5, aFortnight: 3};

export const WHOLEGRAIN_FOR: Record<string, string> = {
  'arabic-bread': 'brown-arabic-bread',
  'white-toast-bread': 'wholewheat-toast-bread',
  'white-rice': 'brown-rice',
  'plain-pasta': 'wholewheat-pasta',
};
const WHOLESOME: FoodGroup[] = ['fruit', 'salad', 'legume', 'soup', 'nut'];

/** Only a day with two main meals shows that something was absent. */
const daysWithout = (
  family: FoodFamily,
  logs: readonly DayLog[],
  foods?: FoodCatalogue,
) =>
  logs.filter(
    log => mainMealsIn(log) >= 2 && hasHelping(log, family, foods) === false,
  ).length;

const moreOf = (family: FoodFamily): IdeaRule => ({
  whenFasting: 'too',
  find({week, foods}) {
    const days = daysWithout(family, week, foods);
    if (days >= ENOUGH_DAYS) return {days};
  },
  kept: (log, _, {foods}) => hasHelping(log, family, foods) === true,
});

/** Not once in four weeks of known foods. With no meat either, it may be a choice. */
const missing = (family: FoodFamily): IdeaRule => ({
  ...moreOf(family),
  find({month, foods}) {
    const ate = (each: FoodFamily) =>
      month.some(log => hasHelping(log, each, foods));
    const allKnown = mealsIn(month).every(meal => groupOf(meal, foods));
    if (!allKnown || ate(family) || !ate('meat')) return;
    const days = daysWithout(family, month, foods);
    if (days >= DAYS_OF_A_MONTH) return {days};
  },
});

const groupOf = ({foodId}: Meal, foods?: FoodCatalogue) =>
  foods?.entry(foodId ?? '')?.group;

const ateIt: IdeaRule['kept'] = ({meals}, {foodId}) =>
  meals.some(meal => meal.foodId === foodId);

/** These add or swap a food, so they suit anyone. */
export const VARIETY_IDEAS = {
  vegetables: moreOf('vegetable'),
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
  fish: missing('fish'),
  pulses: missing('legume'),
} satisfies IdeaRules;
