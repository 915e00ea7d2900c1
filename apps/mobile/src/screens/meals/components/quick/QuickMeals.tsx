import type {Day} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Heading, useLook} from '#/components';
import {useMealTypeLabel} from '#/hooks/fasting';
import {useInLanguage, useQuickLog, useQuickMeals} from '#/hooks/quickMeals';
import {useToday} from '#/hooks/today';
import {QuickMealTile} from './QuickMealTile';

const GROUPS = ['usual', 'favourites', 'yesterday'] as const;

export function QuickMeals({day, onPicked}: {day: Day; onPicked: () => void}) {
  const {t} = useTranslation('mealList');
  const isToday = day === useToday();
  const labelOf = useMealTypeLabel(day);
  const offers = useQuickMeals(day);
  const inLanguage = useInLanguage();
  const log = useQuickLog(day);
  const [showingAll, setShowingAll] = useState(false);
  // Two rows each, so that the sheet's three options stay near. Large text fits one tile in a row.
  const twoRows = useLook().textScale > 1.15 ? 2 : 4;
  return GROUPS.map(group => {
    const meals = (offers?.[group] ?? []).map(meal => ({
      ...meal,
      servings: meal.servings.map(inLanguage),
    }));
    const whole = group === 'yesterday';
    const limit = showingAll || whole ? Infinity : twoRows;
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
                onPress={() => {
                  onPicked();
                  void log(meal);
                }}
              />
            ))}
          </View>
          {meals.length > limit && (
            <Button
              variant="plain"
              label={t('quick.showAll')}
              onPress={() => setShowingAll(true)}
            />
          )}
        </View>
      )
    );
  });
}
