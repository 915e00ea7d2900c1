import {mealTypeAt, type Day, type MealType} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {useHour} from './today';

export function useMealTypeLabel(_day: Day): (mealType: MealType) => string {
  const {t} = useTranslation();
  return mealType => t(`mealTypes.${mealType}`);
}

export function useUsualMealType(_day: Day): MealType {
  return mealTypeAt(useHour());
}
