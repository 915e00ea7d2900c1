import {servingItem, spotFor, type Day} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLogged} from '#/hooks/diary';
import type {ScreenProps} from '#/navigation/routes';
import {MealForm} from './components/form/MealForm';

export function EditMealScreen({
  route,
}: ScreenProps<{day: Day; mealId?: string; plateId?: string}>) {
  const {day, mealId, plateId} = route.params;
  const [meal] = useState(
    useLogged(day, 'meals').find(each =>
      plateId ? each.plateId === plateId : each.id === mealId,
    ),
  );
  const {t} = useTranslation('meals');
  return (
    meal && (
      <MealForm
        title={t('form.edit')}
        day={meal.date}
        editing={meal}
        start={show => [spotFor(servingItem(meal, show))]}
      />
    )
  );
}
