import type {Day} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Heading} from '../../components';
import {useMealTypeLabel} from '../../hooks/fasting';
import {useQuickMeals} from '../../hooks/quickMeals';
import {useToday} from '../../hooks/today';
import {QuickMealTile} from './components/QuickMealTile';

const GROUPS = ['usual', 'favourites', 'yesterday'] as const;
const TILES_AT_FIRST = 4;

export function QuickMeals({day, onLogged}: {day: Day; onLogged: () => void}) {
  const {t} = useTranslation('routine');
  const isToday = day === useToday();
  const labelOf = useMealTypeLabel(day);
  const {offers, picked, log} = useQuickMeals(day, onLogged);
  const [limit, setLimit] = useState(TILES_AT_FIRST);
  return GROUPS.map(group => {
    const meals = offers?.[group] ?? [];
    const whole = group === 'yesterday';
    return (
      meals.length > 0 && (
        <View key={group} className="gap-1">
          <Heading variant="label" tone="quiet">
            {t(`quick.${whole && !isToday ? 'dayBefore' : group}`)}
          </Heading>
          <View className="flex-row flex-wrap gap-1.5">
            {meals.slice(0, limit).map((meal, index) => (
              <QuickMealTile
                key={index}
                testID={`quick-${group}`}
                meal={meal}
                title={whole ? labelOf(meal.mealType) : undefined}
                picked={meal === picked}
                onPress={() => log(meal)}
              />
            ))}
          </View>
          {meals.length > limit && (
            <Button
              variant="plain"
              label={t('quick.showAll')}
              onPress={() => setLimit(Infinity)}
            />
          )}
        </View>
      )
    );
  });
}
