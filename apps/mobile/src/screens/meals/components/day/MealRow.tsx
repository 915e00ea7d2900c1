import type {Meal} from '@wellness/core';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import {IconButton, SwipeToDelete, Text} from '#/components';
import {useFormats} from '#/hooks/language';
import {removePlate} from '#/hooks/meals';
import {FavouriteButton} from '../../FavouriteButton';

export function MealRow({meal, onEdit}: {meal: Meal; onEdit: () => void}) {
  const {t} = useTranslation(['mealList', 'common']);
  const formats = useFormats();
  const remove = () => removePlate(meal.name, [meal]);
  const amounts = [
    t('common:units.kcal', {value: meal.kcal}),
    ...(meal.grams ? [t('common:units.g', {value: meal.grams})] : []),
  ];
  return (
    <SwipeToDelete onDelete={remove}>
      <View testID="meal-row" className="flex-row items-center bg-card pe-1.5">
        {/* React Native's own Pressable would also fire at the end of a swipe. */}
        <Pressable
          role="button"
          accessibilityHint={t('editHint')}
          onPress={onEdit}
          style={({pressed}) => ({flex: 1, opacity: pressed ? 0.7 : 1})}>
          <View className="min-h-12 justify-center py-1.5 ps-4">
            <Text>{meal.name}</Text>
            <Text variant="label" tone="quiet">
              {formats.list(amounts)}
            </Text>
          </View>
        </Pressable>
        <FavouriteButton servings={[meal]} />
        <IconButton
          variant="quiet"
          icon={Trash}
          label={t('remove', {name: meal.name})}
          onPress={remove}
        />
      </View>
    </SwipeToDelete>
  );
}
