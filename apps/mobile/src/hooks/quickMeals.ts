import {
  addDays,
  quickMeals,
  USUAL_MEAL_DAYS,
  type Day,
  type QuickMeal,
} from '@wellness/core';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '#/lib/toast';
import {useDayLogs, useRecords} from './diary';
import {useMealTypeLabel, useUsualMealType} from './fasting';
import {useFormats} from './language';
import {newMeals, removeMeals, saveMeals} from './meals';
import {useHour, useToday} from './today';

// The sheet stays this long, so that the second half of a double tap cannot land on Home.
const DOUBLE_TAP_MS = 350;

function useOffers(day: Day) {
  const logs = useDayLogs(addDays(day, -USUAL_MEAL_DAYS), day);
  const favourites = useRecords('favourite');
  const mealType = useUsualMealType(day);
  const hourNow = useHour();
  const hour = day === useToday() ? hourNow : null;
  return useMemo(
    () => logs && quickMeals(logs, favourites, {day, mealType, hour}),
    [logs, favourites, day, mealType, hour],
  );
}

/** Once a meal is picked the offers hold still, and further taps do nothing. */
export function useQuickMeals(day: Day, onLogged: () => void) {
  const {t} = useTranslation(['mealList', 'common']);
  const formats = useFormats();
  const labelOf = useMealTypeLabel(day);
  const offers = useOffers(day);
  const [held, setHeld] = useState<{
    offers: typeof offers;
    picked: QuickMeal;
  }>();
  const busy = useRef(false);

  async function log(picked: QuickMeal) {
    if (busy.current) return;
    busy.current = true;
    setHeld({offers, picked});
    const meals = newMeals(picked.servings, day, picked.mealType);
    const [saved] = await Promise.all([
      saveMeals(meals),
      new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_MS)),
    ]);
    busy.current = false;
    setHeld(undefined);
    if (!saved) return;
    onLogged();
    showToast(
      t('quick.added', {
        meal: labelOf(picked.mealType),
        names: formats.list(meals.map(({name}) => name)),
      }),
      {label: t('common:undo'), onPress: () => removeMeals(meals)},
    );
  }

  return {offers: held?.offers ?? offers, picked: held?.picked, log};
}
