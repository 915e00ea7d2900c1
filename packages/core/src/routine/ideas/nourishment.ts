import type {DayLog} from '../../diary';
import {nutrientsFor} from '../../foods';
import {roundTo} from '../../numbers';
import {buildReport, dailyAverage} from '../../reports';
import {
  ENOUGH_DAYS,
  ENOUGH_FASTED_DAYS,
  fastedDays,
  hasMeal,
  knownProtein,
  mainMealsIn,
  unfasted,
} from './reading';
import type {Evidence, IdeaRule, IdeaRules} from './rule';

const LITTLE_PROTEIN_G = 15;
const FAR_UNDER_TARGET = 0.7;

/** Suhoor is stored as breakfast. */
const breakfastProtein = ({meals}: DayLog) =>
  knownProtein(meals.filter(({mealType}) => mealType === 'breakfast'));

/** `others` is the protein in the food's usual portion. */
function withProteinOf(foodId: string, usual: number, {foods}: Evidence) {
  const food = foods?.entry(foodId);
  if (!food) return;
  const {proteinG} = nutrientsFor(food.per100g, food.portions[0]!.grams);
  return {usual, others: proteinG, aim: Math.floor(usual + proteinG)};
}

function lightBreakfast(
  logs: readonly DayLog[],
  leastDays: number,
  evidence: Evidence,
) {
  const average = dailyAverage(logs, breakfastProtein, evidence.today);
  if (
    average &&
    average.days >= leastDays &&
    roundTo(average.value) < LITTLE_PROTEIN_G
  )
    return withProteinOf('boiled-egg', average.value, evidence);
}

const hadProtein: IdeaRule['kept'] = (log, {aim = 0}) =>
  (breakfastProtein(log) ?? 0) >= aim;

/** Only days with all three meals count, since a day logged in part always looks low. */
function farUnder(
  measure: 'calories' | 'protein',
  logs: readonly DayLog[],
  {profiles, today}: Evidence,
) {
  const whole = logs.filter(log => mainMealsIn(log) === 3);
  const {average, averageGoal} = buildReport(whole, profiles, today)[measure];
  if (!average || !averageGoal || average.days < ENOUGH_DAYS) return;
  if (average.value < averageGoal * FAR_UNDER_TARGET)
    return {days: average.days, usual: average.value, aim: averageGoal};
}

export const NOURISHING_IDEAS = {
  addSnack: {
    unit: 'kcal',
    pressing: true,
    find: evidence => farUnder('calories', evidence.week, evidence),
    kept: hasMeal('snack'),
  },
  breakfastProtein: {
    unit: 'g',
    find: evidence =>
      lightBreakfast(unfasted(evidence.week, evidence), ENOUGH_DAYS, evidence),
    kept: hadProtein,
  },
  suhoorProtein: {
    unit: 'g',
    whenFasting: 'only',
    pressing: true,
    find: evidence =>
      lightBreakfast(fastedDays(evidence), ENOUGH_FASTED_DAYS, evidence),
    kept: hadProtein,
  },
  dailyProtein: {
    unit: 'g',
    find(evidence) {
      const known = evidence.week.filter(({meals}) => knownProtein(meals));
      const low = farUnder('protein', known, evidence);
      return low && withProteinOf('greek-yogurt', low.usual, evidence);
    },
    kept: ({meals}, {aim = 0}) => (knownProtein(meals) ?? 0) >= aim,
  },
  breakfast: {
    find(evidence) {
      const days = unfasted(evidence.week, evidence).filter(
        log => mainMealsIn(log) === 2 && !hasMeal('breakfast')(log),
      ).length;
      if (days >= ENOUGH_DAYS) return {days};
    },
    kept: hasMeal('breakfast'),
  },
} satisfies IdeaRules;
