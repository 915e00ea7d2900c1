import {
  addDays,
  dayRange,
  emptyDayLog,
  gatherEvidence,
  ideaOfWeek,
  mayOfferLess,
  outcomeOf,
  weekChanges,
  weekdayOf,
} from '@wellness/core';
import fc from 'fast-check';
import {
  at,
  FOODS,
  PROFILE,
  serving,
  WORKOUTS,
} from '../../../../packages/core/test/routine/evidence';
import {ACTING_ON, PEOPLE, type Plan} from './people';

const FIRST_DAY = '2027-01-07';
const isRamadan = (day: string) => day >= '2027-02-08' && day <= '2027-03-08';

const MEAL_TIMES = {
  breakfast: '08:00',
  lunch: '14:00',
  snack: '17:00',
  dinner: '20:30',
};
const FAST_TIMES = {breakfast: '03:50', dinner: '18:00', snack: '22:00'};

function eaten(item: string, locale: string) {
  const [id, cooking] = item.split(':');
  return FOODS.entry(id)
    ? serving(id, /\d/.test(cooking) ? Number(cooking) : cooking, locale)
    : {name: item, kcal: 600, proteinG: 0, carbsG: 0, fatG: 0, grams: null};
}

function logOf(day: string, plan: Plan, fasting: boolean, locale: string): any {
  const [sport, minutes] = plan.exercise ?? [];
  return {
    day,
    meals: Object.entries(fasting ? FAST_TIMES : MEAL_TIMES).flatMap(
      ([mealType, time]) =>
        (plan[mealType] ?? []).map(item => ({
          ...eaten(item, locale),
          ...at(day, time),
          mealType,
        })),
    ),
    water: plan.cups.map(hour => ({
      ...at(day, `${String(hour).padStart(2, '0')}:15`),
      ml: 250,
    })),
    mood: plan.mood ?? null,
    steps: plan.steps ?? null,
    exercise: sport ? [{sport, minutes}] : [],
    workouts: plan.workout ? [{workoutId: plan.workout, durationSec: 300}] : [],
  };
}

/** Lives sixteen weeks as one person, opening and answering the look back after each. */
export function liveSixteenWeeks(who: string, seed: number, locale = 'en') {
  const person = PEOPLE[who];
  const rolls = fc.sample(fc.noBias(fc.nat(999)), {seed, numRuns: 2000});
  const chance = (share: number) => rolls.pop()! < share * 1000;
  const pick = (...items) => items[rolls.pop()! % items.length];
  const wasFasted = (day: string) => Boolean(person.fasts) && isRamadan(day);
  const profiles = [{...PROFILE, ...person.body, date: FIRST_DAY}];
  const logs = dayRange(addDays(FIRST_DAY, -21), addDays(FIRST_DAY, -1)).map(
    emptyDayLog,
  );
  const [offers, dismissals] = [{}, {}];
  let step;

  return Array.from({length: 16}, (_, index) => {
    const week = index + 1;
    const today = addDays(FIRST_DAY, 7 * week);
    for (const day of dayRange(addDays(today, -7), addDays(today, -1))) {
      const fasting = wasFasted(day);
      const plan = person.day({
        week,
        weekday: weekdayOf(day),
        fasting,
        chance,
        pick,
      });
      const acted =
        plan && chance(0.5) && ACTING_ON[step?.kind]?.(plan, step.figures);
      logs.push(
        plan
          ? logOf(day, {...plan, ...acted}, fasting, locale)
          : emptyDayLog(day),
      );
    }

    const evidence = gatherEvidence(logs.slice(-28), {
      today,
      profiles: [...profiles],
      wasFasted,
      mayEatLess: mayOfferLess(profiles, today),
      foods: FOODS,
      workouts: WORKOUTS,
    });
    const history: any = {
      offers: Object.values(offers),
      dismissals: Object.values(dismissals),
    };
    const idea = ideaOfWeek(evidence, history);
    const answer = idea && person.answers[index % person.answers.length];
    step = answer === 'accept' ? idea : undefined;
    if (idea) {
      const {kind: id, figures} = idea;
      offers[id] = {id, week: idea.week, figures};
      if (answer !== 'ignore')
        dismissals[id] = {id, date: today, times: step ? 0 : 1};
      if (step && figures.replaces)
        profiles.push({...profiles.at(-1), date: today, [id]: figures.aim});
    }
    return {
      week,
      evidence,
      idea,
      answer,
      changes: weekChanges(evidence),
      outcome: outcomeOf(evidence, history),
    };
  });
}
