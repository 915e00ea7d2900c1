import type {Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '#/navigation/routes';
import {FoodFinder} from './components/FoodFinder';
import {handOver} from './handOver';

export function FoodSearchScreen({route, navigation}: ScreenProps<{day: Day}>) {
  const {day} = route.params;
  const {t} = useTranslation('mealList');
  return (
    <FoodFinder
      title={t('sheet.search')}
      onPick={food =>
        navigation.navigate('NewMeal', {
          day,
          draftId: handOver({foods: [food]}),
        })
      }
      onManual={name =>
        navigation.navigate('NewMeal', {day, draftId: handOver({name})})
      }
    />
  );
}
