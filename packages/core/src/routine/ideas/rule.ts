import type {Day} from '../../days';
import type {DayLog} from '../../diary';
import type {FoodCatalogue} from '../../foods';
import type {IdeaFigures, Profile} from '../../records';
import type {WorkoutLevels} from '../../reports';

export interface Catalogues {
  /** Absent on Today, which does not load it. */
  foods?: FoodCatalogue;
  workouts: WorkoutLevels;
}

/** All that a look back knows about the person. */
export interface Evidence extends Catalogues {
  today: Day;
  /** The seven days looked back on, the 21 before them, and both together. Oldest first. */
  week: readonly DayLog[];
  earlier: readonly DayLog[];
  month: readonly DayLog[];
  /** What is left of the week that the idea is for. */
  ahead: readonly Day[];
  /** Today's version, and those that cover the month. */
  profile: Profile;
  profiles: readonly Profile[];
  wasFasted: (day: Day) => boolean;
  mayEatLess: boolean;
}

export type IdeaArea = 'food' | 'water' | 'movement' | 'rest';

export interface IdeaRule {
  /** What the diary shows. Nothing when the evidence is thin. */
  find(evidence: Evidence): IdeaFigures | undefined;
  /** Whether a day's entries show that it was done. */
  kept(log: DayLog, figures: IdeaFigures, catalogues: Catalogues): boolean;
  /** Of `usual`, `others` and `aim`. */
  unit?: 'ml' | 'steps' | 'minutes' | 'g' | 'kcal';
  /** Accepting sets this goal to `aim`. */
  setsGoal?: 'stepGoal' | 'waterGoalMl';
  /** It is done by leaving something out, which only a finished day shows. */
  needsWholeDay?: true;
  onOneWeekday?: true;
  eatsLess?: true;
  /** By default an idea is not offered for a week that is mostly fasted. */
  whenFasting?: 'only' | 'too';
  /** It goes before the others whenever it applies. */
  pressing?: true;
}

export type IdeaRules = Record<string, IdeaRule>;
