import {totalNutrients, type MealMatches} from '@wellness/core';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Heading, Icon, Text} from '#/components';
import {FoodLine} from '../FoodLine';
import type {Purpose} from './purpose';
import {useOfferLine} from './useOfferLine';

interface Props {
  meal: MealMatches;
  purpose: Purpose;
  onCheck: () => void;
  children?: ReactNode;
}

/** What a typed line was understood to hold. */
export function TypedMealCard({meal, purpose, onCheck, children}: Props) {
  const {t} = useTranslation(['foods', 'common']);
  const lineOf = useOfferLine({dated: false});
  const isOneFood = meal.plate.length + meal.unknown.length === 1;
  const {kcal} = totalNutrients(meal.plate.map(({serving}) => serving));
  return (
    <Card main testID="typed-meal">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading>
          {t(meal.isMeal ? `${purpose}.found` : 'typed.several')}
        </Heading>
        <Text
          testID="typed-total"
          variant="heading"
          weight="semibold"
          tone="clay">
          {t('common:units.kcal', {value: kcal})}
        </Text>
      </View>
      <View className="border-t border-tint pt-1">
        {meal.plate.map((offer, place) => (
          <FoodLine
            key={place}
            testID={isOneFood ? 'food-row' : 'typed-food'}
            {...lineOf(offer)}
            onPress={isOneFood ? onCheck : undefined}
          />
        ))}
        {meal.unknown.map((words, place) => (
          <View
            key={place}
            testID="typed-unknown"
            className="min-h-12 flex-row items-center gap-3 py-2">
            <View className="flex-1">
              <Text weight="medium">{words}</Text>
              <Text variant="label" tone="ochre">
                {t('typed.unknown')}
              </Text>
            </View>
            <Icon of={CircleHelp} tone="ochre" />
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}
