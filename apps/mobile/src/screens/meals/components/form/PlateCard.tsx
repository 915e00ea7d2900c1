import {likelyRange, type ReceivedEstimate} from '@wellness/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chip, ErrorText, Icon, Text, useAnnouncement} from '#/components';
import type {MealPhoto} from '#/lib/photo/contract';
import {WhatWasSent} from '../photo/WhatWasSent';
import {PlateRow} from './PlateRow';
import type {Plate} from './usePlate';

export interface Analysed {
  photo: MealPhoto;
  estimate: ReceivedEstimate;
}

interface TotalProps {
  plate: Plate;
  kcal: number;
  analysed?: Analysed;
}

interface Props extends TotalProps {
  insist: boolean;
  onOpen: (place: number) => void;
  onSearch: (place: number) => void;
  /** Goes under the foods. */
  children: ReactNode;
}

function Total({plate, kcal, analysed}: TotalProps) {
  const {t} = useTranslation(['meals', 'common']);
  const total = t(analysed ? 'result.about' : 'common:units.kcal', {
    value: kcal,
  });
  const range = analysed && likelyRange(analysed.estimate, plate.entries);
  useAnnouncement(total, {changesOnly: true});
  return (
    <View className="gap-0.5 border-b border-tint pb-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text testID="plate-total" role="status" variant="title" tone="clay">
          {total}
        </Text>
        {range && (
          <Text testID="plate-range" variant="label" tone="quiet">
            {t('result.likely', {...range})}
          </Text>
        )}
      </View>
      {analysed && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
          <View className="shrink flex-row items-center gap-1.5">
            <Icon of={Sparkles} tone="ochre" size={16} />
            <Text variant="label" tone="quiet" className="shrink">
              {t('result.byAi')}
            </Text>
          </View>
          <WhatWasSent photo={analysed.photo} />
        </View>
      )}
    </View>
  );
}

/** Every food of the meal under their total. */
export function PlateCard({
  insist,
  onOpen,
  onSearch,
  children,
  ...total
}: Props) {
  const {t} = useTranslation('meals');
  const {plate, analysed} = total;
  return (
    <Card main>
      <Total {...total} />
      <View className="gap-2">
        {plate.rows.map(entry => (
          <PlateRow
            key={entry.place}
            entry={entry}
            insist={insist}
            habits={plate.habits}
            numbered={!!analysed}
            onOpen={() => onOpen(entry.place)}
            onSearch={() => onSearch(entry.place)}
          />
        ))}
      </View>
      {insist && plate.entries.length === 0 && (
        <ErrorText>{t('plate.empty')}</ErrorText>
      )}
      {plate.maybe.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-1.5 border-t border-tint pt-2.5">
          <Text variant="label" tone="quiet" className="pe-1">
            {t('result.maybe')}
          </Text>
          {plate.maybe.map(spot => (
            <Chip
              key={spot.item.name}
              testID="maybe"
              label={t('result.plus', {name: spot.item.name})}
              aria-label={t('result.add', {name: spot.item.name})}
              onPress={() => plate.add(spot)}
            />
          ))}
        </View>
      )}
      <View className="-mb-2.5 border-t border-tint pt-1">{children}</View>
    </Card>
  );
}
