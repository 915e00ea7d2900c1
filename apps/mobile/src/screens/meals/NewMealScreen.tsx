import {foodItem, manualItem, spotFor, type Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '#/navigation/routes';
import {MealForm} from './components/form/MealForm';
import {handedOver} from './handOver';

export function NewMealScreen({
  route,
}: ScreenProps<{day: Day; draftId?: string}>) {
  const {day, draftId} = route.params;
  const {food, name} = handedOver(draftId);
  const {t} = useTranslation('meals');
  return (
    <MealForm
      title={t(food ? 'form.check' : 'form.manual')}
      day={day}
      start={show => [spotFor(food ? foodItem(food, show) : manualItem(name))]}
    />
  );
}
