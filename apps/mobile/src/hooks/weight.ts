import {
  addDays,
  bodyUnitsIn,
  checkInOn,
  ENERGY_WINDOW_DAYS,
  feetAndInches,
  fromKg,
  mayOfferLess,
  monthOf,
  roundTo,
  TREND_REACH_DAYS,
  type BodyUnits,
  type Day,
} from '@wellness/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDayLogs, useDiary, useMonthsRead} from './diary';
import {useWasFasted} from './fasting';
import {phoneRegion} from './language';
import {useProfileVersions} from './profile';

/** The user's choice, or the region's until there is one. */
export function useBodyUnits(): BodyUnits {
  const latest = useDiary(view => view.profiles.at(-1));
  const usual = bodyUnitsIn(phoneRegion());
  return {
    weightUnit: latest?.weightUnit ?? usual.weightUnit,
    heightUnit: latest?.heightUnit ?? usual.heightUnit,
  };
}

/** Puts metric figures into words, by default in the user's units. */
export function useBodyWords() {
  const {t} = useTranslation('target');
  const {weightUnit, heightUnit} = useBodyUnits();
  const weight = (kg: number, unit = weightUnit) =>
    t(`amount.${unit}`, {value: fromKg(kg, unit)});
  return {
    weight,
    height: (cm: number, unit = heightUnit) =>
      t(`amount.${unit}`, {value: cm, ...feetAndInches(cm)}),
    weightChange: (kg: number) =>
      roundTo(fromKg(Math.abs(kg), weightUnit), 1) === 0
        ? t('change.none')
        : t(kg < 0 ? 'change.down' : 'change.up', {
            amount: weight(Math.abs(kg)),
          }),
  };
}

/** The profile's versions, with all that shape the trend from `from` to `to` once `ready`. */
export function useVersionsForTrend(from: Day, to: Day) {
  const first = monthOf(addDays(from, -TREND_REACH_DAYS));
  const months = useDiary(view => view.head.profileMonths).filter(
    month => month >= first && month <= monthOf(to),
  );
  return {ready: useMonthsRead(months), versions: useProfileVersions()};
}

/** Null until the recent weigh-ins have been read. */
export function useMayOfferLess(day: Day): boolean | null {
  const from = addDays(day, -2 * TREND_REACH_DAYS);
  const {ready, versions} = useVersionsForTrend(from, day);
  return useMemo(
    () => (ready ? mayOfferLess(versions, day) : null),
    [ready, versions, day],
  );
}

/** Null until the diary has been read, and while an own target holds. */
export function useCheckIn(today: Day) {
  const logs = useDayLogs(addDays(today, -ENERGY_WINDOW_DAYS), today);
  const versions = useProfileVersions();
  const isFasted = useWasFasted();
  return useMemo(
    () => logs && checkInOn({today, logs, versions, isFasted}),
    [today, logs, versions, isFasted],
  );
}
