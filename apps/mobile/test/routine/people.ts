/** A day's plan. Foods are catalogue ids, with spoons or richness after a colon. */
export interface Plan {
  breakfast?: string[];
  lunch?: string[];
  snack?: string[];
  dinner?: string[];
  /** The hour of each cup. */
  cups: number[];
  mood?: number;
  steps?: number;
  exercise?: [sport: string, minutes: number];
  workout?: string;
}

interface Moment {
  /** From 1. */
  week: number;
  weekday: number;
  fasting: boolean;
  chance: (share: number) => boolean;
  pick: <Item>(...items: Item[]) => Item;
}

interface Person {
  body: object;
  mayEatLess: boolean;
  fasts?: true;
  /** How many logged weeks may pass with no idea, when a diary says little. */
  quietWeeks?: number;
  /** Null for a day away from the app. */
  day: (moment: Moment) => Plan | null;
  /** Given in turn. */
  answers: ('accept' | 'decline' | 'ignore')[];
}

const [SUNDAY, FRIDAY] = [0, 5];

const HOME_LUNCHES = [
  ['koshari'],
  ['molokhia', 'white-rice', 'roast-chicken'],
  ['macaroni-bechamel'],
  ['grilled-kofta', 'white-rice'],
];

export const PEOPLE: Record<string, Person> = {
  'a beginner': {
    body: {
      sex: 'female',
      birthDate: '1992-03-01',
      heightCm: 162,
      weightKg: 78,
      activity: 'light',
      goal: 'lose',
    },
    mayEatLess: true,
    day: ({week, weekday, chance, pick}) => {
      const walked = week > 3 && chance(week / 30);
      return {
        breakfast: [
          ...pick(['fino-roll', 'white-cheese'], ['tea-biscuits']),
          'tea-with-sugar',
        ],
        lunch: pick(...HOME_LUNCHES),
        snack: chance(0.7) ? ['tea-with-sugar'] : ['banana'],
        dinner: ['baladi-bread', 'ful-medames', 'tea-with-sugar'],
        cups:
          weekday === FRIDAY
            ? [14, 20]
            : [13, 15, 18, 21, 22, 16, 10].slice(
                0,
                pick(4, 5) + Math.floor(week / 6),
              ),
        mood: walked ? pick(4, 4, 5) : pick(2, 3, 3, 3, 4),
        steps: pick(2800, 3600, 4300, 5100),
        exercise: walked ? ['walk', 20] : undefined,
        workout: chance(0.1) ? 'warmup' : undefined,
      };
    },
    answers: ['accept', 'accept', 'ignore', 'accept', 'decline'],
  },
  'someone with a routine': {
    body: {
      sex: 'male',
      birthDate: '1996-06-15',
      heightCm: 176,
      weightKg: 72,
      activity: 'light',
      goal: 'maintain',
    },
    mayEatLess: false,
    day: ({week, weekday, chance, pick}) => ({
      breakfast: ['omelette', 'arabic-bread', 'labneh', 'latte'],
      lunch: [
        pick('grilled-chicken-breast', 'beef-steak', 'salmon'),
        'white-rice',
        week < 6 ? 'fattoush' : 'arabic-salad',
      ],
      snack: ['apple', 'greek-yogurt', 'granola'],
      dinner: [
        week % 8 < 4 ? 'lentil-soup' : 'hummus',
        'shish-tawook',
        'arabic-bread',
        ...(chance(0.4) ? ['espresso'] : []),
      ],
      cups: [7, 9, 11, 13, 15, 17, 19, 20, 21, 22].slice(0, pick(8, 9, 10)),
      mood: weekday === SUNDAY ? pick(2, 3, 3) : pick(4, 4, 4, 5),
      steps: weekday === FRIDAY ? pick(3000, 4200) : pick(8800, 9900, 11_400),
      exercise: {
        1: ['gym', 50],
        3: ['gym', 50],
        6: ['run', 30],
        4: week < 9 ? ['swim', 40] : undefined,
      }[weekday] as any,
    }),
    answers: ['decline', 'accept', 'ignore', 'accept', 'accept', 'ignore'],
  },
  'someone who lapses': {
    body: {
      sex: 'male',
      birthDate: '1981-09-09',
      heightCm: 172,
      weightKg: 95,
      activity: 'sedentary',
      goal: 'lose',
    },
    mayEatLess: true,
    day: ({week, chance, pick}) =>
      [4, 5, 6, 11, 12].includes(week) || chance(0.25)
        ? null
        : {
            lunch: [
              pick('chicken-kabsa:rich', 'chicken-shawarma-wrap'),
              'cola',
            ],
            dinner: chance(0.7) ? ['Mum’s dinner'] : [],
            cups: [23, 23, 23, 23].slice(0, pick(2, 3, 4)),
            mood: week === 3 || week === 10 ? pick(1, 2) : pick(3, 4),
          },
    answers: ['accept', 'ignore', 'accept', 'decline'],
  },
  'a 15-year-old': {
    body: {
      sex: 'male',
      birthDate: '2011-08-20',
      heightCm: 165,
      weightKg: 75,
      activity: 'light',
      goal: 'lose',
      lossAdvisedFor: 'growing',
    },
    mayEatLess: false,
    day: ({week, weekday, chance, pick}) => {
      const played = [2, FRIDAY].includes(weekday) && week !== 9;
      return {
        breakfast: chance(0.8) ? ['corn-flakes', 'whole-milk'] : [],
        lunch: [...pick(...HOME_LUNCHES), 'cola'],
        snack: ['potato-chips', 'tea-with-sugar:3'],
        dinner: [pick('chicken-shawarma-wrap', 'hawawshi'), 'french-fries'],
        cups: [...(chance(0.4) ? [1] : []), 14, 17, 19, 21],
        mood: played ? 5 : pick(3, 3, 4),
        exercise: played ? ['football', 60] : undefined,
      };
    },
    answers: ['ignore', 'accept', 'decline', 'accept', 'ignore'],
  },
  'someone who enters only calories': {
    body: {goal: 'maintain'},
    quietWeeks: 3,
    mayEatLess: false,
    day: ({weekday, pick}) => ({
      breakfast: ['Breakfast'],
      lunch: ['Lunch'],
      dinner: ['Dinner'],
      cups: [8, 10, 12, 14, 16, 18, 20, 22].slice(0, pick(6, 7, 8)),
      mood: pick(3, 4),
      steps: pick(5000, 6500, 8000),
      workout: weekday % 3 ? undefined : 'warmup',
    }),
    answers: ['accept', 'ignore'],
  },
  'someone fasting': {
    body: {
      sex: 'female',
      birthDate: '1985-01-20',
      heightCm: 158,
      weightKg: 74,
      activity: 'light',
      goal: 'lose',
    },
    mayEatLess: true,
    fasts: true,
    day: ({weekday, fasting, chance, pick}) =>
      fasting
        ? {
            breakfast: ['white-toast-bread', 'labneh', 'cucumber'],
            dinner: ['dates', 'lentil-soup', 'chicken-kabsa', 'arabic-coffee'],
            snack: ['karak-tea'],
            cups: [3, 18, 19, 21, 23].slice(0, pick(4, 5)),
            mood: pick(3, 4, 4),
            steps: pick(2500, 3400),
          }
        : {
            breakfast: ['arabic-bread', 'labneh', 'karak-tea'],
            lunch: ['chicken-kabsa', ...(chance(0.6) ? ['green-salad'] : [])],
            dinner: pick(['shakshuka', 'arabic-bread'], ['jareesh']),
            cups: [8, 10, 13, 16, 19, 21, 22].slice(0, pick(6, 7)),
            mood: pick(3, 4, 4),
            steps: pick(5200, 6100, 7400),
            exercise: weekday % 3 === 0 ? ['walk', 30] : undefined,
          },
    answers: ['accept', 'accept', 'accept', 'decline', 'ignore'],
  },
};

const adding = (meal: string, food: string) => (plan: Plan) => ({
  [meal]: [...(plan[meal] ?? []), food],
});
const oneMoreCup = (plan: Plan) => ({cups: [...plan.cups, 20]});
const walking = (_, {aim}) => ({exercise: ['walk', aim]});

/** What a person changes on a day when they act on an idea. The other ideas they accept and forget. */
export const ACTING_ON = {
  sweetDrink: (_, {foodId, aim}) => ({snack: [`${foodId}:${aim}`]}),
  breakfastProtein: adding('breakfast', 'boiled-egg'),
  suhoorProtein: adding('breakfast', 'boiled-egg'),
  vegetables: adding('dinner', 'green-salad'),
  fruit: adding('snack', 'orange'),
  fish: () => ({dinner: ['grilled-fish', 'white-rice']}),
  dryWeekday: oneMoreCup,
  nightWater: oneMoreCup,
  oneMoreCup,
  morningCup: (plan: Plan) => ({cups: [8, ...plan.cups]}),
  shortWalk: walking,
  iftarWalk: walking,
  longerWalk: walking,
  strengthDay: () => ({workout: 'strength'}),
  easyDay: () => ({workout: 'warmup'}),
};
