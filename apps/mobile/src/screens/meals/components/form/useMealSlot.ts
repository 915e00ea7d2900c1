import type {Day, MealType} from '@wellness/core';
import {useState} from 'react';
import {useUsualMealType} from '#/hooks/fasting';
import {useToday} from '#/hooks/today';

/** The day and the meal that a form saves to. Without a day of its own it follows today. */
export function useMealSlot(ownDay?: Day, ownType?: MealType) {
  const today = useToday();
  const [chosenDay, setDay] = useState(ownDay);
  const day = chosenDay ?? today;
  const usualType = useUsualMealType(day);
  const [presetType] = useState(ownType ?? usualType);
  const [mealType, setMealType] = useState(presetType);
  const changed = day !== (ownDay ?? today) || mealType !== presetType;
  return {today, day, setDay, mealType, setMealType, changed};
}

export type MealSlot = ReturnType<typeof useMealSlot>;
