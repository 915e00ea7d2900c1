import {totalNutrients, type QuickMeal} from '@wellness/core';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '#/components';
import {useFormats} from '#/hooks/language';
import {usePortionWords} from '../../usePortionWords';

interface Props {
  meal: QuickMeal;
  /** Names a whole meal. Its foods are then listed underneath. */
  title?: string;
  onPress: () => void;
  testID: string;
}

export function QuickMealTile({meal, title, onPress, testID}: Props) {
  const {t} = useTranslation();
  const formats = useFormats();
  const portionOf = usePortionWords({brief: true});
  const {servings} = meal;
  const foods = formats.list(servings.map(({name}) => name));
  const portion = formats.list([
    ...(servings.length === 1 ? portionOf(servings[0]!) : []),
    t('units.kcal', {value: totalNutrients(servings).kcal}),
  ]);
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      className="shrink grow basis-words-144 flex-row items-center gap-1 rounded-control bg-page py-2 pe-2 ps-3">
      <View className="flex-1">
        <Text variant="label" weight="medium" numberOfLines={2}>
          {title ?? foods}
        </Text>
        {title !== undefined && (
          <Text variant="caption" numberOfLines={1}>
            {foods}
          </Text>
        )}
        <Text variant="caption" tone="quiet">
          {portion}
        </Text>
      </View>
      <Icon of={Plus} size={18} />
    </Touchable>
  );
}
