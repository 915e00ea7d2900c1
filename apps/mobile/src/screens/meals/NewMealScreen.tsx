import {foodItem, manualItem, spotFor} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routes';
import {MealForm} from './components/form/MealForm';

export function NewMealScreen({route}: ScreenProps<'NewMeal'>) {
  const {day, food, name} = route.params;
  const {t} = useTranslation('meals');
  return (
    <MealForm
      title={t(food ? 'form.check' : 'form.manual')}
      day={day}
      start={show => [spotFor(food ? foodItem(food, show) : manualItem(name))]}
    />
  );
}
