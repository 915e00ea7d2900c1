import {
  addDays,
  dayRange,
  monthOf,
  RECENT_MEAL_DAYS,
  type FoodHabits,
  type Kitchen,
} from '@wellness/core';
import {useMemo} from 'react';
import {diary} from '#/diary';
import {useCatalogue} from './catalogue';
import {useMonthsRead} from './diary';
import {phoneRegion, useDigits, useLocale} from './language';
import {currentDay} from './today';

/** Read once, so that saving a meal does not draw its form again on the way out. */
function useRecentMeals() {
  const days = useMemo(
    () => dayRange(addDays(currentDay(), -RECENT_MEAL_DAYS), currentDay()),
    [],
  );
  const read = useMonthsRead(days.map(monthOf));
  return useMemo(
    () =>
      read
        ? days
            .flatMap(day => diary.view.logs[monthOf(day)]?.[day]?.meals ?? [])
            .reverse()
        : [],
    [days, read],
  );
}

export function useFoodHabits(): FoodHabits {
  return {
    recent: useRecentMeals(),
    catalogue: useCatalogue(),
    country: phoneRegion(),
  };
}

export function useKitchen(): Kitchen {
  const catalogue = useCatalogue();
  const locale = useLocale();
  const digits = useDigits();
  return (id, grams) => catalogue?.cookingChoices(id, locale, digits, grams);
}
