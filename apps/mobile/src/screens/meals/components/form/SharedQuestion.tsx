import {amountWeighing, MEAL_RANGES, weightOf} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chips, Text} from '#/components';
import type {PlateEntry} from './usePlate';

const SHARES = [
  ['quarter', 0.25],
  ['half', 0.5],
  ['all', 1],
] as const;

/** A tray or a whole pizza says little about how much one person had. */
export function SharedQuestion({entry}: {entry: PlateEntry}) {
  const {t} = useTranslation('meals');
  const {item, whole, measured, setAmount} = entry;
  if (!whole) return null;
  const shares = SHARES.map(([name, share]) => ({
    label: t(`shared.${name}`),
    value: Math.round(share * whole.grams),
  })).filter(({value}) => value <= MEAL_RANGES.grams.max);
  const serving = Math.round(whole.servingGrams);
  const options = shares.some(({value}) => value === serving)
    ? shares
    : [{label: t('shared.serving'), value: serving}, ...shares];
  return (
    <View testID="shared-question" className="gap-1.5">
      <Text variant="label" weight="medium" tone="ochre">
        {t('shared.question')}
      </Text>
      <Chips
        label={t('amount.title')}
        options={options}
        value={measured ? weightOf(item.amount) : null}
        onChange={grams => setAmount(amountWeighing(item, grams))}
      />
    </View>
  );
}
