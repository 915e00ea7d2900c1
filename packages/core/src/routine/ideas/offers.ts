import {addDays, dayRange, daysBetween, type Day} from '../../days';
import {hasEntries, type DayLog} from '../../diary';
import type {Dismissal, IdeaFigures, IdeaOffer} from '../../records';
import {profileOn} from '../../target';
import {WEEK_DAYS} from '../streaks';
import {ENOUGH_DAYS} from './reading';
import type {Catalogues, Evidence} from './rule';
import {IDEA_KINDS, IDEAS, isIdeaKind, type IdeaKind} from './table';

const DAYS_WITHOUT_A_REPEAT = 6 * WEEK_DAYS;

/** What was offered before, and how the person answered. */
export interface IdeaHistory {
  offers: readonly IdeaOffer[];
  dismissals: readonly Dismissal[];
}

export interface Idea {
  kind: IdeaKind;
  figures: IdeaFigures;
}

export interface WeekIdea extends Idea {
  /** The first day of the week that it is for. */
  week: Day;
  answer: 'open' | 'accepted' | 'declined';
}

/** A meal saved without its food's id is known by its name. */
const withFoodIds = (log: DayLog, {foods}: Catalogues): DayLog => ({
  ...log,
  meals: log.meals.map(meal =>
    meal.foodId
      ? meal
      : {...meal, foodId: foods?.idNamed(meal.name, meal.fdcId)},
  ),
});

/** `logs` are the `LOOK_BACK_DAYS` that end with the week looked back on. */
export function gatherEvidence(
  logs: readonly DayLog[],
  facts: Omit<Evidence, 'month' | 'week' | 'earlier' | 'ahead' | 'profile'>,
): Evidence {
  const month = logs.map(log => withFoodIds(log, facts));
  return {
    ...facts,
    month,
    week: month.slice(-WEEK_DAYS),
    earlier: month.slice(0, -WEEK_DAYS),
    ahead: dayRange(facts.today, addDays(month.at(-1)!.day, WEEK_DAYS)),
    profile: profileOn(facts.profiles, facts.today)!,
  };
}

const isDeclined = (kind: IdeaKind, {dismissals}: IdeaHistory) =>
  dismissals.some(({id, times}) => id === kind && times > 0);

/** There can be several: the diary may have been corrected, or two phones may have differed. */
function offeredFor(week: Day, history: IdeaHistory): WeekIdea[] {
  return history.offers.flatMap(({id: kind, figures, ...offer}) => {
    if (offer.week !== week || !isIdeaKind(kind)) return [];
    const given = history.dismissals.find(
      ({id, date}) => id === kind && date >= week,
    );
    const answer = given?.times
      ? 'declined'
      : given && figures
        ? 'accepted'
        : 'open';
    return {kind, week, figures: figures ?? {}, answer};
  });
}

/** The idea accepted for the week that begins on `week`. */
export const stepOfWeek = (week: Day, history: IdeaHistory) =>
  offeredFor(week, history).find(({answer}) => answer === 'accepted');

export function suitsFast(kind: IdeaKind, fasting: boolean): boolean {
  const {whenFasting} = IDEAS[kind];
  return fasting ? whenFasting !== undefined : whenFasting !== 'only';
}

function suits(kind: IdeaKind, evidence: Evidence): boolean {
  const {ahead, week, wasFasted, mayEatLess} = evidence;
  const mostlyFasted = (days: readonly Day[]) =>
    days.filter(wasFasted).length > days.length / 2;
  if (!suitsFast(kind, mostlyFasted(ahead))) return false;
  // Nor is less food offered after a week of fasting, of low mood or of eating too little.
  return (
    !IDEAS[kind].eatsLess ||
    (mayEatLess &&
      !mostlyFasted(week.map(({day}) => day)) &&
      !IDEAS.gentleWeek.find(evidence) &&
      !IDEAS.addSnack.find(evidence))
  );
}

/** Pressing ideas first, then the one, and the area, that has waited longest. */
function inTurn(week: Day, history: IdeaHistory): IdeaKind[] {
  const waited = (kind: IdeaKind) => {
    const offer = history.offers.find(({id}) => id === kind);
    return offer ? daysBetween(offer.week, week) : Number.MAX_SAFE_INTEGER;
  };
  const areaWaited = (kind: IdeaKind) =>
    Math.min(
      ...IDEA_KINDS.filter(each => IDEAS[each].area === IDEAS[kind].area).map(
        waited,
      ),
    );
  const urgency = (kind: IdeaKind) => Number(IDEAS[kind].pressing ?? false);
  return IDEA_KINDS.filter(
    kind => waited(kind) > DAYS_WITHOUT_A_REPEAT && !isDeclined(kind, history),
  ).sort(
    (a, b) =>
      urgency(b) - urgency(a) ||
      waited(b) - waited(a) ||
      areaWaited(b) - areaWaited(a),
  );
}

/** The week's one idea. It stays the same while the diary bears it out, and an answer ends the matter. */
export function ideaOfWeek(
  evidence: Evidence,
  history: IdeaHistory,
): WeekIdea | undefined {
  const week = addDays(evidence.week.at(-1)!.day, 1);
  const offered = offeredFor(week, history);
  const answered =
    stepOfWeek(week, history) ?? offered.find(({answer}) => answer !== 'open');
  if (answered) return answered;
  if (evidence.week.filter(hasEntries).length < ENOUGH_DAYS) return;
  const shown = offered.map(({kind}) => kind);
  for (const kind of [...shown, ...inTurn(week, history)]) {
    const figures = suits(kind, evidence) && IDEAS[kind].find(evidence);
    if (figures) return {kind, week, figures, answer: 'open'};
  }
}

export const daysKept = (
  {kind, figures}: Idea,
  logs: readonly DayLog[],
  catalogues: Catalogues,
) => logs.filter(log => IDEAS[kind].kept(log, figures, catalogues)).length;

export interface IdeaOutcome extends Idea {
  days: number;
  /** In the week before it was accepted. */
  daysBefore: number;
}

/** How the step went that was accepted for the week now looked back on. */
export function outcomeOf(
  evidence: Evidence,
  history: IdeaHistory,
): IdeaOutcome | undefined {
  const {week, earlier} = evidence;
  const step = stepOfWeek(week[0]!.day, history);
  if (!week.some(hasEntries)) return;
  return (
    step && {
      ...step,
      days: daysKept(step, week, evidence),
      daysBefore: daysKept(step, earlier.slice(-WEEK_DAYS), evidence),
    }
  );
}
