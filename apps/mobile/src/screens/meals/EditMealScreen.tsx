import {servingItem, spotFor} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routes';
import {MealForm} from './components/form/MealForm';

export function EditMealScreen({route}: ScreenProps<'EditMeal'>) {
  const {meal} = route.params;
  const {t} = useTranslation('meals');
  return (
    <MealForm
      title={t('form.edit')}
      day={meal.date}
      editing={meal}
      start={show => [spotFor(servingItem(meal, show))]}
    />
  );
}
