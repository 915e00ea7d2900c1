import type {Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Text, Touchable} from '#/components';
import {dayParams, useVisitedDay} from '#/hooks/visit';
import type {ScreenProps} from '#/navigation/routes';
import {FoodFinder} from './components/FoodFinder';
import {handOver} from './handOver';

export function FoodSearchScreen({
  route,
  navigation,
}: ScreenProps<{day?: Day} | undefined>) {
  const {t} = useTranslation(['mealList', 'foods']);
  const [day] = useVisitedDay(route.params?.day);
  return (
    <FoodFinder
      title={t('sheet.search')}
      action={t('foods:typed.check')}
      headerEnd={
        <Touchable
          onPress={() => navigation.navigate('MyFoods')}
          className="max-w-[40%] justify-center px-2">
          <Text variant="label" weight="medium" tone="clay" center>
            {t('foods:own.title')}
          </Text>
        </Touchable>
      }
      onPick={start =>
        navigation.navigate('NewMeal', {
          ...dayParams(day),
          draftId: handOver(start),
        })
      }
    />
  );
}
