import type {Day} from '../days';
import type {HabitCalendar} from '../diary';
import {sum} from '../numbers';
import type {Achievement} from '../records';
import {SEASONS, type ProgrammeLevel, type Season} from '../workouts';
import {hasTried} from './runs';
import {streakOf, WEEK_DAYS} from './streaks';

const WORKOUTS_NEEDED = 10;

interface Measure {
  code: string;
  kind: 'firstMeal' | 'waterWeek' | 'tenWorkouts' | 'season';
  season?: Season;
  done: number;
  /** 0 for a season until the workout catalogue has been fetched. */
  needed: number;
}

export interface AchievementStanding extends Measure {
  /** Stays true whatever is deleted later, once it has been recorded. */
  earned: boolean;
  /** Null until it has been recorded. */
  earnedAt: string | null;
}

function measures(
  calendar: HabitCalendar,
  levels: readonly ProgrammeLevel[],
  today: Day,
): Measure[] {
  const measure = (kind: Measure['kind'], done: number, needed: number) => ({
    code: kind,
    kind,
    done: Math.min(done, needed),
    needed,
  });
  const {current, best} = streakOf(calendar, 'water', today);
  const workouts = Object.values(calendar).map(marks => marks.workoutCount);
  return [
    measure('firstMeal', Number(hasTried(calendar, 'meals')), 1),
    measure('waterWeek', best >= WEEK_DAYS ? best : current, WEEK_DAYS),
    measure('tenWorkouts', sum(workouts), WORKOUTS_NEEDED),
    ...SEASONS.map(season => {
      const own = levels.filter(level => level.season === season);
      const done = sum(own.map(level => level.completedCount));
      const needed = sum(own.map(level => level.workouts.length));
      return {
        ...measure('season', done, needed),
        code: `season${season}`,
        season,
      };
    }),
  ];
}

export function achievementStandings(
  calendar: HabitCalendar,
  levels: readonly ProgrammeLevel[],
  recorded: readonly Achievement[],
  today: Day,
): AchievementStanding[] {
  return measures(calendar, levels, today).map(measure => {
    const earnedAt =
      recorded.find(({code}) => code === measure.code)?.earnedAt ?? null;
    const reached = measure.needed > 0 && measure.done === measure.needed;
    return {...measure, earned: reached || earnedAt !== null, earnedAt};
  });
}
