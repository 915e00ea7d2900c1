import {existsSync, statSync} from 'node:fs';
import {extname, resolve} from 'node:path';
import {LEVELS, LIMITS, SEASONS} from '@wellness/core';
import {z} from 'zod';
import {clipPath, POSITIONS, REST_STEP_SEC, WORK_STEP_SEC} from './clips';

const LONGEST_FILM_SEC = 2 * 60 * 60;
const LONGEST_TURN_SEC = 120;

const STAGES = SEASONS.flatMap(season =>
  LEVELS.map(level => ({season, level, prefix: `s${season}-${level}-`})),
);
const WORKOUT_ID = new RegExp(
  `^(${STAGES.map(stage => stage.prefix).join('|')})[1-9]\\d?$`,
);

/** An id such as s2-strength-3 is also the workout's place in the programme. */
export function placeOf(id: string) {
  const {season, level, prefix} = STAGES.find(stage =>
    id.startsWith(stage.prefix),
  )!;
  return {season, level, order: Number(id.slice(prefix.length))};
}

const text = z.string().trim().min(1).max(LIMITS.nameLength);
const moveList = z.array(text).max(12);
const workSeconds = z
  .int()
  .positive()
  .max(LONGEST_TURN_SEC)
  .multipleOf(WORK_STEP_SEC);

const moveSchema = z.strictObject({
  id: text.refine(id => existsSync(clipPath('work', id)), {
    error: issue =>
      `No clip has been rendered for the move "${String(issue.input)}"`,
  }),
  position: z.enum(POSITIONS),
  nameEn: text,
  nameAr: text,
  cueEn: text,
  cueAr: text,
  easierEn: text,
  easierAr: text,
});

const routineSchema = z.strictObject({
  poster: text,
  easeIn: moveList,
  circuit: moveList.min(1),
  coolDown: moveList,
  rounds: z.int().min(1).max(4),
  workSec: workSeconds,
  restSec: z.int().min(0).max(LONGEST_TURN_SEC).multipleOf(REST_STEP_SEC),
  gentleSec: workSeconds,
});

/** An address elsewhere, or a file that this server sends. */
export type MediaSource = {url: string} | {file: string};

const mediaSchema = (folder: string, endings: string[]) =>
  z
    .string()
    .trim()
    .transform((value, context): MediaSource => {
      if (URL.canParse(value) && new URL(value).protocol === 'https:') {
        return {url: new URL(value).href};
      }
      const file = resolve(folder, value);
      if (!statSync(file, {throwIfNoEntry: false})?.isFile()) {
        context.addIssue(
          `"${value}" is neither an https:// address nor a file in ${folder}`,
        );
      } else if (!endings.includes(extname(file).toLowerCase())) {
        context.addIssue(`"${value}" must end in ${endings.join(' or ')}`);
      }
      return {file};
    });

const workoutSchema = (folder: string) =>
  z
    .strictObject({
      id: text.regex(
        WORKOUT_ID,
        'Expected season, level and order, as in "s2-strength-3"',
      ),
      titleEn: text,
      titleAr: text,
      routine: routineSchema.optional(),
      film: z
        .strictObject({
          video: mediaSchema(folder, ['.mp4', '.m4v', '.mov']),
          poster: mediaSchema(folder, [
            '.jpg',
            '.jpeg',
            '.png',
            '.webp',
          ]).optional(),
          durationSec: z.int().positive().max(LONGEST_FILM_SEC),
        })
        .optional(),
    })
    .refine(
      ({routine, film}) => !routine !== !film,
      'Give either "routine" or "film"',
    );

/** `folder` is where the paths of filmed videos start from. */
export const catalogueSchema = (folder: string) =>
  z
    .strictObject({
      workouts: z.array(workoutSchema(folder)),
      moves: z.array(moveSchema),
    })
    .superRefine((catalogue, context) => {
      const refuse = (message: string, ...path: (string | number)[]) =>
        context.addIssue({code: 'custom', message, path});

      for (const list of ['workouts', 'moves'] as const) {
        const ids = catalogue[list].map(entry => entry.id);
        ids.forEach((id, index) => {
          if (ids.indexOf(id) < index)
            refuse(`The id "${id}" is used twice`, list, index);
        });
      }

      const known = new Set(catalogue.moves.map(move => move.id));
      catalogue.workouts.forEach(({routine}, index) => {
        if (!routine) return;
        const {poster, easeIn, circuit, coolDown} = routine;
        for (const id of new Set([
          poster,
          ...easeIn,
          ...circuit,
          ...coolDown,
        ])) {
          if (!known.has(id))
            refuse(`"${id}" is not in "moves"`, 'workouts', index, 'routine');
        }
      });

      for (const {prefix} of STAGES) {
        if (!catalogue.workouts.some(({id}) => id.startsWith(prefix))) {
          refuse(`Every level needs a workout: add "${prefix}1"`, 'workouts');
        }
      }
    });

export type Routine = z.infer<typeof routineSchema>;
export type Film = NonNullable<
  z.infer<ReturnType<typeof workoutSchema>>['film']
>;
