import {expect} from 'vitest';
import {TODAY} from './diaries';
import {at, serving} from './evidence';

/** Foods by meal type, as ids with spaces between them and any cooking after a colon. */
export const ate = (byType: Record<string, string>, date = TODAY) => ({
  meals: Object.entries(byType).flatMap(([mealType, items]) =>
    items.split(' ').map(item => {
      const [id, cooking] = item.split(':');
      const chosen = /\d/.test(cooking) ? Number(cooking) : cooking;
      return {...serving(id, chosen), ...at(date, '13:00'), mealType};
    }),
  ),
});
export const drank = (date: string, ...times: string[]) => ({
  water: times.map(time => ({...at(date, time), ml: 250})),
});
export const played = (sport: string, minutes = 30) => ({
  exercise: [{sport, minutes}],
});

const ml = (amount: number) => ({water: [{ml: amount}]});
const did = (workoutId: string) => ({
  workouts: [{workoutId, durationSec: 300}],
});
const about = (value: number) => expect.closeTo(value, 0);
const FASTING = {wasFasted: () => true};
const SPOON_KCAL =
  serving('tea-with-sugar', 2).kcal - serving('tea-with-sugar', 1).kcal;
const THURSDAY = 4;
const plainDay = () =>
  ate({lunch: 'beef-steak white-rice', dinner: 'omelette'});

const example = (diary, figures: object, keptBy: object, facts?: object) => ({
  diary,
  figures,
  keptBy,
  facts,
});

/** For each idea: a day's entries by how many days ago it was, the figures they give, and a day that keeps it. */
export const EXAMPLES = {
  sweetDrink: example(
    (day, date) =>
      ate(
        {
          snack: 'tea-with-sugar tea-with-sugar',
          ...(day <= 5 && {lunch: 'tea-with-sugar'}),
        },
        date,
      ),
    {times: 19, spoons: 2, kcal: expect.closeTo((19 * SPOON_KCAL) / 7, -0.5)},
    ate({snack: 'tea-with-sugar:1'}),
  ),
  softDrink: example(
    () => ate({lunch: 'cola'}),
    {days: 7, kcal: serving('cola').kcal},
    plainDay(),
  ),
  lighterCooking: example(
    (day, date) => (day % 7 ? {} : ate({lunch: 'koshari:rich'}, date)),
    {name: 'Koshari', times: 4, fat: 'oil'},
    ate({lunch: 'koshari'}),
  ),
  addSnack: example(
    () => ate({breakfast: 'apple', lunch: 'apple', dinner: 'apple'}),
    {days: 7, usual: 3 * serving('apple').kcal, aim: 1254},
    ate({snack: 'dates'}),
  ),
  breakfastProtein: example(
    () => ate({breakfast: 'fino-roll'}),
    {others: about(6)},
    ate({breakfast: 'fino-roll boiled-egg'}),
  ),
  suhoorProtein: example(
    () => ate({breakfast: 'dates'}),
    {others: about(6)},
    ate({breakfast: 'dates boiled-egg'}),
    FASTING,
  ),
  dailyProtein: example(
    () =>
      ate({breakfast: 'boiled-egg', lunch: 'boiled-egg', dinner: 'boiled-egg'}),
    {usual: about(18.5)},
    ate({lunch: 'grilled-chicken-breast greek-yogurt'}),
  ),
  breakfast: example(plainDay, {days: 7}, ate({breakfast: 'dates'})),
  vegetables: example(
    () => ate({lunch: 'beef-steak', dinner: 'french-fries'}),
    {days: 7},
    ate({lunch: 'fattoush'}),
  ),
  fruit: example(plainDay, {days: 7}, ate({snack: 'dates'})),
  wholegrain: example(
    plainDay,
    {name: 'White rice', times: 7},
    ate({lunch: 'brown-rice'}),
  ),
  oldFavourite: example(
    day => (day > 25 ? ate({lunch: 'guava'}) : plainDay()),
    {name: 'Guava', times: 3},
    ate({snack: 'guava'}),
  ),
  otherFruit: example(
    () => ate({snack: 'apple'}),
    {name: 'Apple', times: 7},
    ate({snack: 'mango'}),
  ),
  fish: example(plainDay, {days: 28}, ate({lunch: 'sayadieh'})),
  pulses: example(plainDay, {days: 28}, ate({lunch: 'ful-medames'})),

  dryWeekday: example(
    day => ml(day % 7 ? 2000 : 1000),
    {weekday: THURSDAY, usual: 1000, others: 2000, aim: 1250},
    ml(1250),
  ),
  nightWater: example(
    () => ml(1000),
    {usual: 1000, aim: 1250},
    ml(1250),
    FASTING,
  ),
  oneMoreCup: example(() => ml(1100), {usual: 1100, others: 1350}, ml(1350)),
  morningCup: example(
    (_, date) => drank(date, '13:00', '18:00'),
    {days: 7},
    drank(TODAY, '08:00'),
  ),
  exerciseWater: example(
    day => ({...ml(1500), ...(day % 2 && played('run'))}),
    {usual: 1500, aim: 1750},
    {...ml(1750), ...played('run')},
  ),
  waterGoalMl: example(
    () => ml(1250),
    {usual: 1250, replaces: 2000, aim: 1500},
    ml(1500),
  ),
  bestWaterDay: example(
    day => ml(day === 7 ? 2500 : 1500),
    {weekday: THURSDAY, usual: 2500, others: 1500, aim: 2000},
    ml(2000),
  ),
  noteWater: example(() => ({mood: 3}), {days: 7}, ml(250)),
  moodAndWater: example(
    day => (day % 2 ? {...ml(2000), mood: 4} : {...ml(500), mood: 3}),
    {days: 14, mood: 4, otherMood: 3},
    ml(2000),
  ),

  moodAndExercise: example(
    day => (day % 4 ? {mood: 3} : {mood: 5, ...played('walk')}),
    {days: 7, mood: 5, otherMood: 3},
    played('run'),
  ),
  backToSport: example(
    day => (day > 25 ? played('swim') : {}),
    {sport: 'swim', times: 3},
    played('swim'),
  ),
  stillWeekday: example(
    day => ({steps: day % 7 ? 8000 : 3100}),
    {weekday: THURSDAY, usual: 3100, aim: 4000},
    {steps: 4000},
  ),
  iftarWalk: example(
    () => ({mood: 3}),
    {days: 7, aim: 10},
    played('walk', 10),
    FASTING,
  ),
  shortWalk: example(
    day => (day > 5 ? {} : {mood: 3}),
    {days: 5},
    played('walk', 10),
  ),
  oneMoreDay: example(
    day => (day > 2 ? {} : played('walk')),
    {days: 2, usual: 60},
    played('walk'),
  ),
  strengthDay: example(() => played('walk'), {usual: 210}, did('strength')),
  longerWalk: example(
    day => played('walk', 10 + day),
    {times: 7, usual: 17, aim: 27},
    played('walk'),
  ),
  bestDay: example(
    day => ({steps: day === 7 ? 7400 : 4000}),
    {weekday: THURSDAY, usual: 7400, others: 4000, aim: 7000},
    {steps: 7000},
  ),
  moreSteps: example(
    () => ({steps: 4230}),
    {usual: 4230, aim: 5200},
    {steps: 5200},
  ),
  dinnerWalk: example(
    () => ({...plainDay(), ...did('warmup')}),
    {days: 7},
    played('walk', 10),
  ),
  newSport: example(
    () => played('walk'),
    {sport: 'cycle', times: 28},
    played('cycle'),
  ),
  stepGoal: example(
    day => ({steps: day > 1 ? 11_000 : 4000}),
    {usual: 10_000, replaces: 8000, aim: 8500},
    {steps: 8500},
  ),
  moodAndSteps: example(
    day => (day % 2 ? {steps: 9000, mood: 4} : {steps: 3000, mood: 2}),
    {days: 14, mood: 4, otherMood: 2},
    {steps: 8000},
  ),

  gentleWeek: example(day => (day > 4 ? {} : {mood: 2}), {days: 4}, {mood: 2}),
  restDay: example(() => played('gym'), {days: 7}, played('walk')),
  heavyWeekday: example(
    day => ({mood: day % 7 ? 4 : 2}),
    {weekday: THURSDAY, mood: 2, otherMood: 4},
    {mood: 3},
  ),
  lateCaffeine: example(
    () => ate({dinner: 'omelette espresso'}),
    {days: 7},
    ate({dinner: 'omelette chamomile-tea'}),
  ),
  earlyNight: example(
    (_, date) => drank(date, '01:30'),
    {days: 7},
    drank(TODAY, '09:00'),
  ),
  easyDay: example(
    day => (day > 3 ? {} : played('run')),
    {days: 3},
    did('warmup'),
  ),
  goodDay: example(
    day => ({mood: day === 7 ? 5 : 3}),
    {weekday: THURSDAY},
    {mood: 4},
  ),
  noteMood: example(() => ml(2000), {days: 7}, {mood: 3}),
};
