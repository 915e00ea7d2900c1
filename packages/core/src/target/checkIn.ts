// Steady under-reporting looks exactly like a slow metabolism, so an estimate alone never lowers a target.
import {addDays, dayRange, type Day} from '../days';
import type {DayLog} from '../diary/dayLog';
import {totalNutrients} from '../foods';
import {sum} from '../numbers';
import {PROFILE_RANGES, type Profile} from '../records/profile';
import {formulaParts} from './calorieTarget';
import {
  ENERGY_WINDOW_DAYS,
  estimateEnergyUse,
  weighEvidence,
  type EnergyDay,
  type EnergyEvidence,
} from './energyUse';
import {profileOn, weightHistory} from './profileHistory';
import {checkInKcalOn, targetOn} from './targetOn';
import {mayOfferLess} from './weightStory';
import {weightTrend} from './weightTrend';

const EVERY_DAYS = 14;
const STEP_KCAL = 100;
const CUT_NEEDS = {
  historyDays: 56,
  ofLastDays: 28,
  fullDays: 24,
  fullDayShare: 0.5,
  averageShare: 0.9,
  formulaShare: 0.78,
  believedDaysAgo: [14, 28],
};
// A long fast moves water, which takes weeks to come back.
const LONG_FAST = {days: 7, settlesInDays: 21};

interface CheckInFacts {
  today: Day;
  /** Every day of the last twelve weeks, oldest first. */
  logs: readonly DayLog[];
  versions: readonly Profile[];
  isFasted: (day: Day) => boolean;
}

export interface CheckInOffer {
  /** `restore` takes back a cut that the evidence no longer supports. */
  kind: 'raise' | 'cut' | 'restore';
  checkInKcal: number;
  targetKcal: number;
}

type Verdict =
  | CheckInOffer
  | {kind: 'answered'; nextOn: Day}
  /** `stays`: the estimate differs from the figure in use, but the rules allow no change. */
  | {kind: 'learning' | 'fasting' | 'fits' | 'stays'};

export type CheckIn = Verdict & {evidence: EnergyEvidence};

function daysUnsettledByFasting(
  from: Day,
  {today, isFasted}: CheckInFacts,
): Set<Day> {
  const {days: long, settlesInDays} = LONG_FAST;
  const days = dayRange(addDays(from, -long - settlesInDays), today);
  const unsettled = new Set<Day>();
  let run = 0;
  days.forEach((day, at) => {
    run = isFasted(day) ? run + 1 : 0;
    if (run < long) return;
    for (const near of days.slice(at + 1 - long, at + 1 + settlesInDays))
      unsettled.add(near);
  });
  return unsettled;
}

/** Eight weeks of meals, and nearly every recent day logged up to about its target. */
function isLoggedInFull(days: EnergyDay[], versions: readonly Profile[]) {
  const history = days.length - days.findIndex(({kcal}) => kcal !== null);
  const full = days.slice(-CUT_NEEDS.ofLastDays).flatMap(({day, kcal}) => {
    const target = targetOn(profileOn(versions, day)!, day);
    return kcal && kcal >= CUT_NEEDS.fullDayShare * target
      ? {kcal, target}
      : [];
  });
  return (
    history >= CUT_NEEDS.historyDays &&
    full.length >= CUT_NEEDS.fullDays &&
    sum(full.map(({kcal}) => kcal)) >=
      CUT_NEEDS.averageShare * sum(full.map(({target}) => target))
  );
}

/** Someone who logs half of twice the target has an estimate that only now and then creeps into belief. */
function isWellBelieved(
  kcal: number,
  days: EnergyDay[],
  {today, versions}: CheckInFacts,
) {
  const profile = profileOn(versions, today)!;
  // A last weigh-in that was typed too low must not lower the bar.
  const {trendKg} = weightTrend(
    versions,
    addDays(today, -CUT_NEEDS.ofLastDays),
    today,
  ).at(-1)!;
  const weightKg = Math.max(trendKg, profile.weightKg);
  const formulaKcal = formulaParts({...profile, weightKg}, today).maintenance;
  return (
    kcal >= CUT_NEEDS.formulaShare * formulaKcal &&
    CUT_NEEDS.believedDaysAgo.every(ago =>
      estimateEnergyUse({days: days.slice(0, -ago), formulaKcal}),
    )
  );
}

function verdictOn(
  {use}: EnergyEvidence,
  days: EnergyDay[],
  facts: CheckInFacts,
): Verdict {
  const {today, versions} = facts;
  const profile = profileOn(versions, today)!;
  const nextOn =
    profile.checkedInOn && addDays(profile.checkedInOn, EVERY_DAYS);
  if (nextOn && today < nextOn) return {kind: 'answered', nextOn};

  const {min, max} = PROFILE_RANGES.checkInKcal;
  const current = checkInKcalOn(profile, today);
  const {maintenance} = formulaParts(profile, today);
  const inUse = maintenance + current;
  /** Null where the floor would leave the target as it is. */
  function offer(kind: CheckInOffer['kind'], change: number) {
    const checkInKcal = Math.min(max, Math.max(min, current + change));
    const targetKcal = targetOn({...profile, checkInKcal}, today);
    return targetKcal === targetOn(profile, today)
      ? null
      : {kind, checkInKcal, targetKcal};
  }
  const mayCut = () => mayOfferLess(versions, today);

  if (current < 0 && (!use || use.kcal >= inUse + STEP_KCAL || !mayCut())) {
    const restore = offer('restore', -current);
    if (restore) return restore;
  }
  if (!use) return {kind: 'learning'};
  if (inUse >= use.low && inUse <= use.high) return {kind: 'fits'};

  // Where the floor has lifted the target already, the first steps up change nothing.
  for (let step = STEP_KCAL; inUse + step <= use.kcal; step += STEP_KCAL) {
    const raise = offer('raise', step);
    if (raise) return raise;
  }
  const needsLess =
    inUse > use.high &&
    mayCut() &&
    isLoggedInFull(days, versions) &&
    isWellBelieved(use.kcal, days, facts);
  return (needsLess && offer('cut', -STEP_KCAL)) || {kind: 'stays'};
}

/** What the diary says about the target today. Null while an own target holds. */
export function checkInOn(facts: CheckInFacts): CheckIn | null {
  const {today, logs, versions} = facts;
  const profile = profileOn(versions, today);
  if (!profile || profile.ownKcal) return null;

  const from = addDays(today, -ENERGY_WINDOW_DAYS);
  const unsettled = daysUnsettledByFasting(from, facts);
  const weights = new Map(
    weightHistory(versions)
      .filter(({date}) => date >= from && !unsettled.has(date))
      .map(({date, weightKg}) => [date, weightKg]),
  );
  const days = logs
    .filter(({day}) => day >= from && day < today)
    .map(({day, meals}) => ({
      day,
      kcal: meals.length > 0 ? totalNutrients(meals).kcal : null,
      weightKg: weights.get(day) ?? null,
    }));
  const evidence = weighEvidence({
    days,
    formulaKcal: formulaParts(profile, today).maintenance,
  });
  const verdict = verdictOn(evidence, days, facts);
  return verdict.kind === 'learning' && unsettled.has(today)
    ? {kind: 'fasting', evidence}
    : {...verdict, evidence};
}
