import type {Day} from '@wellness/core';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, useLook} from '#/components';
import {dayParams, useVisitedDay} from '#/hooks/visit';
import type {ScreenProps} from '#/navigation/routes';
import {FoodFinder} from './components/FoodFinder';
import {TextButton} from './components/form/TextButton';
import {handOver} from './handOver';

export function FoodSearchScreen({
  route,
  navigation,
}: ScreenProps<{day?: Day} | undefined>) {
  const {t} = useTranslation(['mealList', 'foods']);
  const [day] = useVisitedDay(route.params?.day);
  const myFoods = {
    label: t('foods:own.title'),
    onPress: () => navigation.navigate('MyFoods'),
  };
  return (
    <FoodFinder
      title={t('sheet.search')}
      action={t('foods:typed.check')}
      headerEnd={
        useLook().textScale > 1.15 ? (
          <IconButton {...myFoods} variant="soft" icon={CookingPot} />
        ) : (
          <View className="px-2">
            <TextButton {...myFoods} />
          </View>
        )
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
