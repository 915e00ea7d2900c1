import {
  addDays,
  inLanguage,
  quickMeals,
  USUAL_MEAL_DAYS,
  type Day,
  type QuickMeal,
  type Serving,
} from '@wellness/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useCatalogue} from './catalogue';
import {useDayLogs} from './diary';
import {useMealTypeLabel, useUsualMealType} from './fasting';
import {useStars} from './favourites';
import {useFormats, useLocale} from './language';
import {logAgain} from './meals';
import {useHour, useToday} from './today';

/** Null until the last few weeks have been read. */
export function useQuickMeals(day: Day) {
  const logs = useDayLogs(addDays(day, -USUAL_MEAL_DAYS), day);
  const stars = useStars();
  const catalogue = useCatalogue();
  const mealType = useUsualMealType(day);
  const hourNow = useHour();
  const hour = day === useToday() ? hourNow : null;
  return useMemo(
    () => logs && quickMeals(logs, stars, {day, mealType, hour}, catalogue),
    [logs, stars, day, mealType, hour, catalogue],
  );
}

/** Gives the function that names a catalogue food in today's language. */
export function useInLanguage() {
  const catalogue = useCatalogue();
  const locale = useLocale();
  return (serving: Serving) =>
    catalogue ? inLanguage(serving, catalogue, locale) : serving;
}

/** Gives the function that logs a meal on `day` at one tap. */
export function useQuickLog(day: Day) {
  const {t} = useTranslation('mealList');
  const formats = useFormats();
  const labelOf = useMealTypeLabel(day);
  return (meal: QuickMeal) => {
    const message = t('quick.added', {
      meal: labelOf(meal.mealType),
      names: formats.list(meal.servings.map(({name}) => name)),
    });
    return logAgain(message, meal, day);
  };
}
