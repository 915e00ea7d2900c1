import {expect} from 'vitest';

// What each idea says, counted again from the entries without the rules' own helpers.

const total = (items, field) =>
  items.reduce((all, item) => all + item[field], 0);
const count = (items, test) => items.filter(test).length;
const weekday = log => new Date(log.day).getUTCDay();
const hour = entry => new Date(entry.createdAt).getHours();
const ml = log => total(log.water, 'ml');
const steps = log => log.steps;
const mood = log => log.mood;
const minutes = log => total(log.exercise, 'minutes') + 5 * log.workouts.length;
const sessions = logs => logs.flatMap(log => log.exercise);
const of = (log, type) => log.meals.filter(meal => meal.mealType === type);
const has = (log, foods: RegExp) =>
  log.meals.some(meal => foods.test(meal.foodId));
const named = (logs, name) =>
  count(
    logs.flatMap(log => log.meals),
    meal => meal.name === name,
  );
const trained = log =>
  log.exercise.some(({sport}) => sport !== 'walk') ||
  log.workouts.some(({workoutId}) => workoutId === 'strength');

function average(logs, valueOf) {
  const values = logs.map(valueOf).filter(Boolean);
  return values.reduce((all, value) => all + value, 0) / values.length;
}
const usual = (logs, valueOf) => expect.closeTo(average(logs, valueOf), 1);
const atMost = (most: number) => expect.toSatisfy(days => days <= most);

export const FIGURES = {
  activeMinutes: week => week.reduce((all, log) => all + minutes(log), 0),
  cups: week => average(week, ml) / 250,
  steps: week => average(week, steps),
  mood: week => average(week, mood),
  protein: week =>
    average(
      week,
      log =>
        log.meals.every(meal => meal.foodId) && total(log.meals, 'proteinG'),
    ),
};

function split(logs, test, valueOf, [these, those] = ['usual', 'others']) {
  return {
    [these]: usual(logs.filter(test), valueOf),
    [those]: usual(
      logs.filter(log => !test(log)),
      valueOf,
    ),
  };
}
const MOODS: [string, string] = ['mood', 'otherMood'];
const on = figures => log => weekday(log) === figures.weekday;
const fasted = ({week, wasFasted}, was = true) =>
  week.filter(({day}) => wasFasted(day) === was);
const atBreakfast = log => total(of(log, 'breakfast'), 'proteinG');
const threeMeals = log =>
  ['breakfast', 'lunch', 'dinner'].every(type => of(log, type).length);
const daysLogged = ({week}) => ({days: count(week, mood)});
const without = (logs, foods: RegExp) => ({
  days: atMost(count(logs, log => !has(log, foods))),
});

export const CLAIMS = {
  sweetDrink({week}, {name, spoons}) {
    const cups = week
      .flatMap(log => log.meals)
      .filter(
        meal => meal.name === name && (meal.cooking ?? spoons) === spoons,
      );
    const aDay = (cups.length * 15.5) / count(week, log => log.meals.length);
    return {
      times: expect.toSatisfy(times => times >= cups.length),
      kcal: expect.closeTo(aDay, -1),
    };
  },
  softDrink: ({week}) => ({days: count(week, log => has(log, /^cola$/))}),
  lighterCooking: ({month}, {name}) => ({times: named(month, name)}),
  addSnack: ({week}) => ({
    usual: usual(week.filter(threeMeals), log => total(log.meals, 'kcal')),
  }),
  breakfastProtein: evidence => ({
    usual: usual(fasted(evidence, false), atBreakfast),
  }),
  suhoorProtein: evidence => ({usual: usual(fasted(evidence), atBreakfast)}),
  dailyProtein: ({week}) => ({
    usual: usual(week.filter(threeMeals), log => total(log.meals, 'proteinG')),
  }),
  breakfast: ({week}) => ({
    days: count(
      week,
      log => !of(log, 'breakfast').length && of(log, 'dinner').length,
    ),
  }),
  vegetables: ({week}) => without(week, /salad|fattoush|molokhia|shakshuka/),
  fruit: ({week}) => without(week, /banana|apple|orange|dates/),
  fish: ({month}) => without(month, /fish|salmon/),
  pulses: ({month}) => without(month, /lentil|hummus|ful|koshari/),
  wholegrain: ({week}, {name}) => ({times: named(week, name)}),
  otherFruit: ({week}, {name}) => ({times: named(week, name)}),
  oldFavourite: ({month, week}, {name}) => ({
    times: named(week, name) ? NaN : named(month, name),
  }),

  dryWeekday: ({month}, figures) => split(month, on(figures), ml),
  nightWater: evidence => ({usual: usual(fasted(evidence), ml)}),
  oneMoreCup: ({week}, figures) => ({
    usual: usual(week, ml),
    others: figures.usual + 250,
  }),
  morningCup: ({week}) => ({
    days: count(
      week,
      log => ml(log) && log.water.every(cup => hour(cup) >= 12),
    ),
  }),
  exerciseWater: ({month, wasFasted}) =>
    split(
      fasted({week: month, wasFasted}, false),
      log => minutes(log) >= 30,
      ml,
    ),
  waterGoalMl: ({week, profile}) => ({
    usual: usual(week, ml),
    replaces: profile.waterGoalMl,
  }),
  bestWaterDay: ({week}, figures) => split(week, on(figures), ml),
  noteWater: daysLogged,
  moodAndWater: ({month, profiles}) =>
    split(
      month.filter(ml),
      log =>
        ml(log) >= profiles.findLast(({date}) => date <= log.day).waterGoalMl,
      mood,
      MOODS,
    ),

  moodAndExercise: ({month}) => split(month, minutes, mood, MOODS),
  backToSport: ({month}, {sport}) => ({
    times: count(sessions(month), done => done.sport === sport),
  }),
  stillWeekday: ({month}, figures) => split(month, on(figures), steps),
  iftarWalk: evidence => ({days: fasted(evidence).length}),
  shortWalk: daysLogged,
  oneMoreDay: ({week}) => ({
    days: count(week, minutes),
    usual: FIGURES.activeMinutes(week),
  }),
  strengthDay: ({week}) => ({usual: FIGURES.activeMinutes(week)}),
  longerWalk({week}) {
    const walks = sessions(week).filter(({sport}) => sport === 'walk');
    return {
      times: walks.length,
      usual: Math.max(...walks.map(walk => walk.minutes)),
    };
  },
  bestDay: ({week}, figures) => split(week, on(figures), steps),
  moreSteps: ({week}) => ({usual: usual(week, steps)}),
  dinnerWalk: ({week}) => ({
    days: count(week, log => of(log, 'dinner').length),
  }),
  newSport: ({month}, {sport}) => ({
    times: count(sessions(month), done => done.sport !== sport),
  }),
  stepGoal: ({week, profile}) => ({
    usual: usual(week, steps),
    replaces: profile.stepGoal,
  }),
  moodAndSteps: ({month, profiles}) =>
    split(
      month.filter(steps),
      log =>
        log.steps >= profiles.findLast(({date}) => date <= log.day).stepGoal,
      mood,
      MOODS,
    ),

  gentleWeek: ({week}) => ({
    days: count(week, log => log.mood && log.mood <= 2),
  }),
  restDay: ({week}) => ({days: count(week, trained)}),
  heavyWeekday: ({month, wasFasted}, figures) =>
    split(fasted({week: month, wasFasted}, false), on(figures), mood, MOODS),
  lateCaffeine: evidence => ({
    days: count(fasted(evidence, false), log =>
      has({meals: of(log, 'dinner')}, /tea-with|espresso/),
    ),
  }),
  earlyNight: ({week}) => ({
    days: count(week, log => log.water.some(cup => hour(cup) < 4)),
  }),
  easyDay: ({week}) => ({days: count(week, trained)}),
  goodDay: ({week}) => ({
    weekday: weekday(
      week.find(log => log.mood === Math.max(...week.map(mood))),
    ),
  }),
  noteMood: daysLogged,
};
