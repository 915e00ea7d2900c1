import type {Day} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '#/navigation/routes';
import {MealForm} from './components/form/MealForm';
import {startingSpots} from './components/form/usePlate';
import {handedOver} from './handOver';

export function NewMealScreen({
  route,
}: ScreenProps<{day?: Day; draftId?: string} | undefined>) {
  const {day, draftId} = route.params ?? {};
  const [start] = useState(() => handedOver(draftId));
  const {t} = useTranslation('meals');
  return (
    <MealForm
      title={t(start.foods ? 'form.check' : 'form.manual')}
      day={day}
      start={habits => ({spots: startingSpots(start, habits)})}
    />
  );
}
