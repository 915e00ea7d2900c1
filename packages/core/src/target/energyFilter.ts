import {KCAL_PER_KG} from './calorieTarget';

interface FilterDay {
  /** That morning's weight. */
  weightKg: number | null;
  kcal: number;
  kcalSd: number;
}

const FORMULA_SD_SHARE = 0.12;
const USE_DRIFT_KCAL = 20;
// A lighter body uses less, and over two weeks any body saves a part of what it goes without.
const USE_PER_KG_KCAL = 22;
const ADAPTATION = {share: 0.14, days: 14};
const SCALE_SD_KG = 0.1;
const WATER = {sdShare: 0.008, carriedOver: 0.5};
// A new diet first moves water and glycogen, which cost little energy.
const SETTLING = {days: 10, sdKg: 0.25};
const UNKNOWN_TISSUE_SD_KG = 10;

/**
 * A Kalman filter over tissue (t), energy use (u) and water (w). Tissue follows
 * what is eaten less what is used, and the scale shows tissue and water together.
 * Two letters name a covariance.
 */
export function filterEnergyUse(
  days: readonly FilterDay[],
  formulaKcal: number,
) {
  let tissue = days.find(({weightKg}) => weightKg !== null)!.weightKg!;
  let use = formulaKcal;
  let water = 0;
  let adapted = 0;
  const waterVariance = (WATER.sdShare * tissue) ** 2;
  let tt = UNKNOWN_TISSUE_SD_KG ** 2;
  let uu = (FORMULA_SD_SHARE * formulaKcal) ** 2;
  let ww = waterVariance;
  let [tu, tw, uw] = [0, 0, 0];

  function weigh(kg: number) {
    const [t, u, w] = [tt + tw, tu + uw, tw + ww];
    const variance = t + w + SCALE_SD_KG ** 2;
    const surprise = (kg - tissue - water) / variance;
    tissue += t * surprise;
    use += u * surprise;
    water += w * surprise;
    tt -= (t * t) / variance;
    uu -= (u * u) / variance;
    ww -= (w * w) / variance;
    tu -= (t * u) / variance;
    tw -= (t * w) / variance;
    uw -= (u * w) / variance;
  }

  function live({kcal, kcalSd}: FilterDay, settling: boolean) {
    const kept = WATER.carriedOver;
    const surplus = kcal - use;
    const adapting = (ADAPTATION.share * surplus - adapted) / ADAPTATION.days;
    tissue += surplus / KCAL_PER_KG;
    adapted += adapting;
    use += adapting + (USE_PER_KG_KCAL * surplus) / KCAL_PER_KG;
    water *= kept;
    tt +=
      (uu + kcalSd ** 2) / KCAL_PER_KG ** 2 -
      (2 * tu) / KCAL_PER_KG +
      (settling ? SETTLING.sdKg ** 2 : 0);
    tu -= uu / KCAL_PER_KG;
    tw = kept * (tw - uw / KCAL_PER_KG);
    uw *= kept;
    uu += USE_DRIFT_KCAL ** 2;
    ww = kept ** 2 * ww + (1 - kept ** 2) * waterVariance;
  }

  days.forEach((day, index) => {
    if (day.weightKg !== null) weigh(day.weightKg);
    live(day, index < SETTLING.days);
  });
  return {kcal: use, sd: Math.sqrt(uu)};
}
