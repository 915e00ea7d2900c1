import type {QuickMeal} from '@wellness/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '#/components';
import {useFormats} from '#/hooks/language';
import {usePortionWords} from '../../usePortionWords';

interface Props {
  meal: QuickMeal;
  /** Names a whole meal. Its foods are then listed underneath. */
  title?: string;
  picked: boolean;
  onPress: () => void;
  testID: string;
}

export function QuickMealTile({meal, title, picked, onPress, testID}: Props) {
  const foods = useFormats().list(meal.servings.map(({name}) => name));
  const portion = usePortionWords()(meal.servings);
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      className={`basis-words-144 shrink grow flex-row items-center gap-1 rounded-control border py-1.5 pe-2 ps-3 ${picked ? 'border-olive bg-tint' : 'border-page bg-page'}`}>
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
      <Icon
        of={picked ? Check : Plus}
        tone={picked ? 'olive' : 'clay'}
        size={18}
      />
    </Touchable>
  );
}
