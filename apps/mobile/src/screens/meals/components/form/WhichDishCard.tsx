import {checkItem, type PlateSpot} from '@wellness/core';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Heading, Text} from '#/components';
import type {MealPhoto} from '#/lib/photo/contract';
import {FoodRow} from '../FoodRow';
import {PhotoView} from '../photo/PhotoView';
import {WhatWasSent} from '../photo/WhatWasSent';
import type {SwapProps} from './NameCard';

interface Props extends SwapProps {
  photo: MealPhoto;
  spot: PlateSpot;
}

export function WhichDishCard({photo, spot, onSwap, onSearch}: Props) {
  const {t} = useTranslation(['meals', 'common']);
  return (
    <Card main>
      <PhotoView photo={photo} className="h-40" />
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading>{t('unsure.title')}</Heading>
          <WhatWasSent photo={photo} />
        </View>
        <Text variant="label" tone="quiet" className="pb-1">
          {t('unsure.message')}
        </Text>
        {[spot.item, ...spot.alternatives].map((item, index) => (
          <FoodRow
            key={index}
            name={item.typed.name}
            amount={t('common:units.g', {value: item.typed.grams})}
            kcal={checkItem(item).serving?.kcal}
            onPress={() => onSwap(item)}
          />
        ))}
      </View>
      <Button
        variant="soft"
        icon={Search}
        label={t('unsure.other')}
        onPress={onSearch}
      />
    </Card>
  );
}
