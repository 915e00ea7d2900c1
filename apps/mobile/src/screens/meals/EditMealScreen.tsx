import {monthOf, savedSpot, type Day} from '@wellness/core';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState, Loading, Screen} from '#/components';
import {useLogged, useMonthsRead} from '#/hooks/diary';
import {currentDay} from '#/hooks/today';
import type {ScreenProps} from '#/navigation/routes';
import {MealForm} from './components/form/MealForm';

/** Edits one food by its `mealId`, or every food of a `plateId`. */
export function EditMealScreen({
  route,
}: ScreenProps<{day?: Day; mealId?: string; plateId?: string} | undefined>) {
  const {day = currentDay(), mealId, plateId} = route.params ?? {};
  const {t} = useTranslation('meals');
  const read = useMonthsRead([monthOf(day)]);
  const stored = useLogged(day, 'meals').filter(meal =>
    plateId ? meal.plateId === plateId : meal.id === mealId,
  );
  // The form keeps what it opened with, whatever another phone does to it meanwhile.
  const [opened, setOpened] = useState(stored);
  if (opened.length === 0 && stored.length > 0) setOpened(stored);

  return opened.length > 0 ? (
    <MealForm
      title={t('form.edit')}
      day={opened[0]!.date}
      opened={opened}
      start={() => ({spots: opened.map(savedSpot)})}
    />
  ) : (
    <Screen title={t('form.edit')}>
      <Card>
        {read ? (
          <EmptyState
            icon={UtensilsCrossed}
            title={t('gone.title')}
            message={t('gone.message')}
          />
        ) : (
          <Loading />
        )}
      </Card>
    </Screen>
  );
}
