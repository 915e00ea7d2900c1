import type {FoodHabits, Kitchen} from '@wellness/core';
import {useCatalogue} from './catalogue';
import {phoneRegion, useDigits, useLocale} from './language';
import {useRecentMeals} from './meals';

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
