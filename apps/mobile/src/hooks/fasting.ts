import {
  FAST_MEAL_NAMES,
  fastMealTypeAt,
  fastOn,
  fastSettingDates,
  localClockTime,
  mealTypeAt,
  NO_FAST,
  type Day,
  type FastSetting,
  type MealType,
} from '@wellness/core';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {diary} from '#/diary';
import {save, useRecords} from './diary';
import {currentDay, useHour} from './today';

export const useFast = (day: Day) => fastOn(useRecords('fasting'), day);

export function useWasFasted(): (day: Day) => boolean {
  const versions = useRecords('fasting');
  return useCallback(day => Boolean(fastOn(versions, day)), [versions]);
}

/** The switch and its times, as last set. */
export const useFastSetting = (): FastSetting =>
  useRecords('fasting').at(-1) ?? NO_FAST;

export function saveFastSetting(setting: FastSetting): Promise<boolean> {
  const dates = fastSettingDates(
    diary.view.undated.fasting ?? [],
    setting,
    currentDay(),
    localClockTime(new Date()),
  );
  return save(
    ...dates.map(date => ({
      kind: 'fasting' as const,
      record: {...setting, id: date, date},
    })),
  );
}

export function useMealTypeLabel(day: Day): (mealType: MealType) => string {
  const {t} = useTranslation(['common', 'fasting']);
  const fast = useFast(day);
  return mealType => {
    const name = fast && FAST_MEAL_NAMES[mealType];
    return name ? t(`fasting:${name}`) : t(`mealTypes.${mealType}`);
  };
}

export function useUsualMealType(day: Day): MealType {
  const fast = useFast(day);
  const hour = useHour();
  return fast ? fastMealTypeAt(fast, hour) : mealTypeAt(hour);
}
