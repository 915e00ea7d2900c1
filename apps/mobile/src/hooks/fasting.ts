import {lruMemoize} from '@reduxjs/toolkit';
import {
  dayOfRamadan,
  FAST_MEAL_NAMES,
  fastedRamadan,
  fastHoursIfFasted,
  fastMealTypeAt,
  fastSwitches,
  isFastDay,
  markedFastDay,
  mealTypeAt,
  NO_FAST_TIMES,
  switchedFast,
  type Day,
  type Fasts,
  type FastSwitch,
  type MealType,
  type Ramadan,
  type RamadanSetting,
} from '@wellness/core';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {diary} from '#/diary';
import type {DiaryView} from '#/diary/view';
import {save, useDiary} from './diary';
import {useHour, useToday} from './today';

const gather = lruMemoize(
  (
    choices: Fasts['choices'] = [],
    ramadans: Fasts['ramadans'] = [],
    daily: Fasts['daily'] = [],
    times: Fasts['times'] = NO_FAST_TIMES,
  ): Fasts => ({choices, ramadans, daily, times}),
);

const fastsIn = ({undated}: DiaryView) =>
  gather(
    undated.fastChoice,
    undated.ramadan,
    undated.fasting,
    undated.fastTimes?.[0],
  );

export const useFasts = () => useDiary(fastsIn);

/** The hours of that day's fast, if it has one. */
export function useFast(day: Day) {
  const fasts = useFasts();
  return useMemo(() => fastHoursIfFasted(fasts, day), [fasts, day]);
}

export function useWasFasted(): (day: Day) => boolean {
  const fasts = useFasts();
  return useCallback(day => isFastDay(fasts, day), [fasts]);
}

export const useFastSwitches = () => fastSwitches(useFasts(), useToday());

export const switchFast = (fast: FastSwitch, on: boolean) =>
  save(...switchedFast(fastsIn(diary.view), fast, on, new Date()));

export const markFastDay = (day: Day, on: boolean) =>
  save(markedFastDay(fastsIn(diary.view), day, on));

export const changeFastTimes = (changes: Partial<Fasts['times']>) =>
  save({kind: 'fastTimes', record: {...fastsIn(diary.view).times, ...changes}});

export const changeRamadan = (
  {id, firstDayShift, lastDayShift, greeted}: Ramadan,
  changes: Partial<RamadanSetting>,
) =>
  save({
    kind: 'ramadan',
    record: {id, firstDayShift, lastDayShift, greeted, ...changes},
  });

/** "3 Ramadan", for someone who fasts that month. */
export function useRamadanDate(day: Day): string | undefined {
  const {t} = useTranslation('fasting');
  const fasts = useFasts();
  const ramadan = useMemo(() => fastedRamadan(fasts, day), [fasts, day]);
  const date = ramadan && dayOfRamadan(ramadan, day);
  return date ? t('ramadanDate', {date}) : undefined;
}

export function useMealTypeLabel(day: Day): (mealType: MealType) => string {
  const {t} = useTranslation(['common', 'fasting']);
  const fasted = isFastDay(useFasts(), day);
  return mealType => {
    const name = fasted && FAST_MEAL_NAMES[mealType];
    return name ? t(`fasting:${name}`) : t(`mealTypes.${mealType}`);
  };
}

export function useUsualMealType(day: Day): MealType {
  const fast = useFast(day);
  const hour = useHour();
  return fast ? fastMealTypeAt(fast, hour) : mealTypeAt(hour);
}
