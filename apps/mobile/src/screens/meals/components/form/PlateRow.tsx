import {
  GRAMS,
  usualOffer,
  weightOf,
  withOwnScaled,
  type FoodHabits,
} from '@wellness/core';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ErrorText, Icon, Text, Touchable, useLook} from '#/components';
import {AmountSteps} from './AmountSteps';
import {ScaleOwnChip} from './FiguresCard';
import type {EditorProps} from './ItemInput';
import {Mark, RemovableMark} from './Mark';
import {OtherFoods} from './OtherFoods';
import {SharedQuestion} from './SharedQuestion';
import {useAmountWords} from './useAmountWords';
import type {PlateEntry} from './usePlate';

const ALTERNATIVES_IN_PLACE = 3;

interface Props extends EditorProps {
  habits: FoodHabits;
  /** There is a photo for its number to point at. */
  numbered: boolean;
  onOpen: () => void;
  onSearch: () => void;
}

function Details({entry: {item, serving, doubt}, insist}: EditorProps) {
  const {t} = useTranslation(['meals', 'common']);
  const words = useAmountWords();
  if (!serving) {
    const lack = t(doubt === 'unknown' ? 'plate.unknown' : 'plate.unfinished');
    return insist ? (
      <ErrorText>{lack}</ErrorText>
    ) : (
      <Text variant="label" tone="ochre">
        {lack}
      </Text>
    );
  }
  const parts = [
    item.amount.unit !== GRAMS && words.amount(item.amount),
    serving.grams && words.weight(serving.grams),
    t('common:units.kcal', {value: serving.kcal}),
    item.approximates && t('plate.approximate'),
  ];
  return (
    <Text variant="label" tone="quiet">
      {parts
        .flatMap(part => (part ? part.replaceAll(' ', '\u00a0') : []))
        .join(t('plate.between'))}
    </Text>
  );
}

function RemovedRow({entry, name}: {entry: PlateEntry; name: string}) {
  const {t} = useTranslation('meals');
  return (
    <Touchable
      testID="put-back"
      onPress={() => entry.update({removed: false})}
      className="flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text tone="quiet" className="shrink line-through">
        {name}
      </Text>
      <Text variant="label" weight="medium" tone="clay">
        {t('plate.putBack')}
      </Text>
    </Touchable>
  );
}

export function PlateRow({
  habits,
  numbered,
  onOpen,
  onSearch,
  ...editor
}: Props) {
  const {t} = useTranslation('meals');
  const words = useAmountWords();
  const {textScale} = useLook();
  const {entry} = editor;
  const {item, doubt, serving, setAmount} = entry;
  const name = item.name || t('plate.unnamed');
  if (entry.removed) {
    return (
      <View className="flex-row items-center gap-2">
        {numbered && <Mark entry={entry} />}
        <RemovedRow entry={entry} name={name} />
      </View>
    );
  }

  const inDoubt = doubt === 'unsure' || (doubt && !serving);
  const usual = usualOffer(entry, habits);
  const offers = usual || withOwnScaled(item);
  return (
    <View testID="plate-item" className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="shrink grow basis-words-144 flex-row items-center gap-2">
          {numbered && <RemovableMark entry={entry} />}
          <Touchable
            testID="open-food"
            accessibilityHint={t('plate.open')}
            onPress={onOpen}
            className="flex-1 justify-center">
            <View className="flex-row items-center gap-1.5">
              <Text testID="food-name" weight="medium" className="shrink">
                {inDoubt ? t('plate.doubtful', {name}) : name}
              </Text>
              <Icon of={Pencil} tone="quiet" size={13} />
            </View>
            <Details {...editor} />
          </Touchable>
        </View>
        {(item.per100g || serving) && (
          <AmountSteps name={name} value={item.amount} onChange={setAmount} />
        )}
      </View>
      {(inDoubt || entry.whole || offers) && (
        <View
          className={`gap-1.5 pb-1 ${numbered && textScale === 1 ? 'ps-[38px]' : ''}`}>
          {inDoubt && (
            <OtherFoods
              entry={entry}
              most={ALTERNATIVES_IN_PLACE}
              onSearch={onSearch}
            />
          )}
          <SharedQuestion entry={entry} />
          {offers && (
            <View className="flex-row flex-wrap gap-1.5">
              {usual && (
                <Chip
                  testID="usual-amount"
                  label={t(
                    usual.unit === GRAMS ? 'plate.usual' : 'plate.usualIn',
                    {
                      amount: words.amount(usual),
                      weight: words.weight(weightOf(usual)),
                    },
                  )}
                  onPress={() => setAmount(usual)}
                />
              )}
              <ScaleOwnChip entry={entry} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
