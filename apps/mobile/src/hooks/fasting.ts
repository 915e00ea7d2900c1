import type {Day, MealType} from '@wellness/core';
import {useTranslation} from 'react-i18next';

export function useMealTypeLabel(_day: Day): (mealType: MealType) => string {
  const {t} = useTranslation();
  return mealType => t(`mealTypes.${mealType}`);
}
