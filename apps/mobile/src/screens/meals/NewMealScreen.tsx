import {
  manualItem,
  presetServing,
  servingItem,
  spotFor,
  type Day,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {currentDay} from '#/hooks/today';
import type {ScreenProps} from '#/navigation/routes';
import {MealForm} from './components/form/MealForm';
import {handedOver} from './handOver';

export function NewMealScreen({
  route,
}: ScreenProps<{day?: Day; draftId?: string}>) {
  const {day = currentDay(), draftId} = route.params;
  const {foods, name} = handedOver(draftId);
  const {t} = useTranslation('meals');
  return (
    <MealForm
      title={t(foods ? 'form.check' : 'form.manual')}
      day={day}
      start={show =>
        (
          foods?.map(food => servingItem(presetServing(food, []), show)) ?? [
            manualItem(name),
          ]
        ).map(spotFor)
      }
    />
  );
}
