import {clockTime} from '../days';
import {
  MAX_REMINDER_TIMES,
  REMINDER_CATEGORIES,
  type ReminderCategory,
  type ReminderSetting,
} from '../records';

/** What a reminder can be about. Suhoor's has no times of its own. */
export const REMINDER_TOPICS = [...REMINDER_CATEGORIES, 'suhoor'] as const;
export type ReminderTopic = (typeof REMINDER_TOPICS)[number];

export type ReminderChoice = Pick<
  ReminderSetting,
  'category' | 'enabled' | 'times'
>;

const USUAL_TIMES: Record<ReminderCategory, string[]> = {
  water: ['10:00', '13:00', '16:00', '19:00'],
  meals: ['08:30', '14:00', '20:00'],
  workouts: ['18:00'],
  summary: ['21:00'],
};

// iOS keeps 64 pending notifications and Android 50. A workout time takes up to six, one for
// each workout day, and any other time takes one, so these limits come to 48 at most.
const MOST_WORKOUT_TIMES = 4;

export function mostReminderTimes(category: ReminderCategory): number {
  return category === 'workouts' ? MOST_WORKOUT_TIMES : MAX_REMINDER_TIMES;
}

/** In order, and each once. */
export const tidyTimes = (times: readonly string[]) =>
  [...new Set(times)].sort();

/** A category is off, with its usual times, until the user changes it. */
export function reminderChoice(
  settings: readonly ReminderChoice[],
  category: ReminderCategory,
): ReminderChoice {
  const stored = settings.find(setting => setting.category === category);
  return {
    category,
    enabled: stored?.enabled ?? false,
    times: tidyTimes(stored?.times ?? USUAL_TIMES[category]).slice(
      0,
      mostReminderTimes(category),
    ),
  };
}

/** A time to add: the first free whole hour after the last one listed. */
export function anotherReminderTime(times: readonly string[]): string {
  let hour = Number(times.at(-1)?.slice(0, 2) ?? 8);
  do hour = (hour + 1) % 24;
  while (times.includes(clockTime(hour, 0)));
  return clockTime(hour, 0);
}
