import {sittingsOf, totalNutrients, type Day} from '@wellness/core';
import {View} from 'react-native';
import {Text} from '#/components';
import {useLogged} from '#/hooks/diary';
import {useMealTypeLabel} from '#/hooks/fasting';
import {useFormats} from '#/hooks/language';

/** A line for each of the day's meals. A lone one has room for two. */
export function MealsInBrief({day}: {day: Day}) {
  const formats = useFormats();
  const labelOf = useMealTypeLabel(day);
  const sittings = sittingsOf(useLogged(day, 'meals'));
  if (sittings.length === 0) return null;
  const inOneLine = sittings.length > 1;
  return (
    <View
      testID="meals-in-brief"
      className="mt-2.5 gap-0.5 border-t border-tint pt-2">
      {sittings.map(({mealType, meals}) => (
        <View key={mealType} className="flex-row items-center gap-3">
          <View
            className={`flex-1 ${inOneLine ? 'flex-row items-center gap-2' : ''}`}>
            <Text variant={inOneLine ? 'label' : 'body'} weight="medium">
              {labelOf(mealType)}
            </Text>
            <Text
              variant="label"
              tone="quiet"
              numberOfLines={1}
              className="shrink">
              {formats.list(meals.map(({name}) => name))}
            </Text>
          </View>
          <Text variant={inOneLine ? 'label' : 'body'}>
            {formats.number(totalNutrients(meals).kcal)}
          </Text>
        </View>
      ))}
    </View>
  );
}
