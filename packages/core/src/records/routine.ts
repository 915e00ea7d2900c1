import {z} from 'zod';
import {daySchema} from '../days';
import {typedNumber, wholeWithin} from '../numbers';
import {idSchema, instantSchema, nameSchema, recordFields} from './fields';
import {recordKind} from './kindRules';

export const achievementSchema = z.object({
  ...recordFields,
  code: idSchema,
  earnedAt: instantSchema,
});
export type Achievement = z.infer<typeof achievementSchema>;

/** The answer to "Just starting" or "I have a routine". */
export const paceSchema = z.object({
  ...recordFields,
  pace: z.enum(['starting', 'routine', 'skipped']),
  /** Set when someone with a routine starts again: stages count from this day. */
  restartedOn: daySchema.nullable().default(null),
  /** The day of setup, from which the person's weeks run. */
  startedOn: daySchema.nullish(),
});
export type Pace = z.infer<typeof paceSchema>['pace'];

const weekdaySchema = wholeWithin({min: 0, max: 6});

export const workoutWeekSchema = z.object({
  ...recordFields,
  weekdays: z.array(weekdaySchema).max(7),
});

/** The answer to the suggestion that `id` names, last given on `date`. */
export const dismissalSchema = z.object({
  ...recordFields,
  date: daySchema,
  /** How often in a row the answer was "Not now". 0 once it is taken up. */
  times: wholeWithin({min: 0, max: 100_000}),
});
export type Dismissal = z.infer<typeof dismissalSchema>;

export const SPORTS = [
  'walk',
  'run',
  'gym',
  'football',
  'swim',
  'cycle',
  'other',
] as const;
export type Sport = (typeof SPORTS)[number];
const sportSchema = z.enum(SPORTS, 'not_chosen');

export const EXERCISE_MINUTES = {min: 1, max: 720};

/** Exercise that the user logs by hand, as against a workout of the app's. */
const exerciseSchema = z.object({
  ...recordFields,
  date: daySchema,
  sport: sportSchema,
  minutes: wholeWithin(EXERCISE_MINUTES),
  createdAt: instantSchema,
});
export type Exercise = z.infer<typeof exerciseSchema>;

export const exerciseFormSchema = z.object({
  sport: sportSchema,
  minutes: typedNumber(exerciseSchema.shape.minutes),
});

export const SPOONS_TO_CUT = [1, 2, 3, 4] as const;

/** What an idea's words and its check need. Each rule fills in its own few. */
const ideaFiguresSchema = z
  .looseObject({
    foodId: idSchema.nullable(),
    name: nameSchema,
    fat: z.enum(['oil', 'ghee', 'butter']),
    spoons: z.literal(SPOONS_TO_CUT),
    sport: sportSchema,
    weekday: weekdaySchema,
    days: z.number(),
    times: z.number(),
    kcal: z.number(),
    mood: z.number(),
    otherMood: z.number(),
    /** How things stand, what that is set beside, and what to aim for. */
    usual: z.number(),
    others: z.number(),
    aim: z.number(),
    /** The goal that `aim` would take the place of. */
    replaces: z.number(),
  })
  .partial();
export type IdeaFigures = z.infer<typeof ideaFiguresSchema>;

/** The last time that the idea which `id` names was shown. Its answer is a dismissal with the same id. */
const ideaOfferSchema = z.object({
  ...recordFields,
  /** The first day of the week that it was for. */
  week: daySchema,
  /** As they stood when it was accepted. */
  figures: ideaFiguresSchema.nullish(),
});
export type IdeaOffer = z.infer<typeof ideaOfferSchema>;

export const ROUTINE_KINDS = {
  idea: recordKind({schema: ideaOfferSchema, key: 'id', filing: 'undated'}),
  exercise: recordKind({
    schema: exerciseSchema,
    key: 'id',
    filing: 'month',
    deletable: true,
  }),
  achievement: recordKind({
    schema: achievementSchema,
    key: 'code',
    filing: 'undated',
    merge: (older, newer) =>
      older.earnedAt <= newer.earnedAt
        ? {...newer, earnedAt: older.earnedAt}
        : newer,
  }),
  pace: recordKind({schema: paceSchema, key: null, filing: 'undated'}),
  workoutWeek: recordKind({
    schema: workoutWeekSchema,
    key: null,
    filing: 'undated',
  }),
  dismissal: recordKind({
    schema: dismissalSchema,
    key: 'id',
    filing: 'undated',
    together: [['date', 'times']],
  }),
};
