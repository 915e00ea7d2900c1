import {totalNutrients, type Serving} from '@wellness/core';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Heading, IconButton, Text, Touchable} from '#/components';
import {useFormats} from '#/hooks/language';
import type {Plate, PlateEntry} from './usePlate';

/** Every food of the meal with their total. The cards under it edit the one that is chosen. */
export function PlateCard({plate}: {plate: Plate}) {
  const {t} = useTranslation(['meals', 'common']);
  const formats = useFormats();
  const {entries, current} = plate;
  const total = totalNutrients(entries.flatMap(({serving}) => serving ?? []));
  const nameOf = ({item}: PlateEntry) => item.typed.name || t('plate.unnamed');
  const amountsOf = ({kcal, grams}: Serving) =>
    formats.list([
      t('common:units.kcal', {value: kcal}),
      ...(grams ? [t('common:units.g', {value: grams})] : []),
    ]);

  return (
    <Card main>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading>{t('plate.title')}</Heading>
        <Text testID="plate-total" variant="subheading" tone="clay">
          {t('common:units.kcal', {value: total.kcal})}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t('plate.choose')}
        className="gap-1.5">
        {entries.map(entry => (
          <View
            key={entry.place}
            testID="plate-item"
            className={`flex-row items-center rounded-control border ${entry === current ? 'border-clay bg-tint' : 'border-page bg-page'}`}>
            <Touchable
              role="radio"
              aria-checked={entry === current}
              onPress={() => plate.open(entry.place)}
              className="flex-1 justify-center px-3 py-1.5">
              <Text>{nameOf(entry)}</Text>
              <Text variant="label" tone="quiet">
                {entry.serving
                  ? amountsOf(entry.serving)
                  : t('plate.unfinished')}
              </Text>
            </Touchable>
            {entries.length > 1 && (
              <IconButton
                variant="quiet"
                icon={X}
                label={t('plate.remove', {name: nameOf(entry)})}
                onPress={() => plate.setRemoved(entry.place, true)}
              />
            )}
          </View>
        ))}
      </View>
      {plate.removed.map(entry => (
        <Button
          key={entry.place}
          variant="quiet"
          icon={Undo}
          mirror
          label={t('plate.putBack', {name: nameOf(entry)})}
          onPress={() => plate.setRemoved(entry.place, false)}
          className="-my-1"
        />
      ))}
    </Card>
  );
}
