import type {FoodOffer, MealSearch} from '@wellness/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chip, Text} from '#/components';
import {OfferList} from './OfferList';
import type {Purpose} from './purpose';

const LATEST_SHOWN = 8;
const EXAMPLES = {
  meal: ['egg', 'bread', 'rice', 'ful', 'chicken', 'dates', 'salad', 'tea'],
  recipe: ['onion', 'tomato', 'oil', 'ghee'],
  dish: ['molokhia', 'kabsa', 'koshari', 'mujaddara'],
} as const;

interface Props {
  search: MealSearch;
  purpose: Purpose;
  onPick: (offer: FoodOffer) => void;
  onType: (text: string) => void;
  newFood: ReactNode;
}

/** Before anything is typed: the user's latest foods and, until those are many, some examples. */
export function SearchStart({search, purpose, onPick, onType, newFood}: Props) {
  const {t} = useTranslation('foods');
  const latest = search.latest(LATEST_SHOWN);
  const line = purpose !== 'dish' && t(`${purpose}.example`);
  return (
    <>
      <OfferList
        testID="familiar-foods"
        title={t('search.familiar')}
        offers={latest}
        onPick={onPick}>
        {newFood}
      </OfferList>
      {latest.length < LATEST_SHOWN / 2 && (
        <Card title={t('search.examplesTitle')}>
          {line !== false && <Chip label={line} onPress={() => onType(line)} />}
          <View className="flex-row flex-wrap gap-1.5">
            {EXAMPLES[purpose]
              .map(food => t(`search.examples.${food}`))
              .map(name => (
                <Chip
                  key={name}
                  label={name}
                  onPress={() => onType(name)}
                  className="grow basis-words-72"
                />
              ))}
          </View>
          <Text variant="label" tone="quiet">
            {t(`${purpose}.about`)}
          </Text>
        </Card>
      )}
    </>
  );
}
