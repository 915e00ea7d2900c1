import {
  checkItem,
  NUTRIENTS,
  withOwnScaled,
  type Figure,
  type PlateItem,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chip, Text} from '#/components';
import {useCatalogue} from '#/hooks/catalogue';
import {useFormats} from '#/hooks/language';
import {ItemInput, type EditorProps} from './ItemInput';
import type {PlateEntry} from './usePlate';

const BY_HAND: Figure[][] = [
  ['kcal', 'grams'],
  ['proteinG', 'carbsG', 'fatG'],
];

/** Typed figures never follow the amount by themselves. This offers to make them. */
export function ScaleOwnChip({entry: {item, update}}: {entry: PlateEntry}) {
  const {t} = useTranslation('meals');
  const scaled = withOwnScaled(item);
  const kcal = scaled && 'kcal' in item.own && checkItem(scaled).serving?.kcal;
  return (
    scaled && (
      <Chip
        testID="scale-own"
        label={kcal ? t('own.scaleTo', {kcal}) : t('own.scale')}
        onPress={() => update({item: scaled})}
      />
    )
  );
}

function Origin({item}: {item: PlateItem}) {
  const {t} = useTranslation('meals');
  const {editable} = useFormats();
  const {foodId, fdcId, approximates: brand} = item;
  const isRecipe = useCatalogue()?.entry(foodId ?? '');
  if (!fdcId && !isRecipe) return null;
  return (
    <Text testID="meal-origin" variant="caption" tone="quiet">
      {brand ? `${t('origin.approximate', {brand})} ` : ''}
      {fdcId ? t('origin.usda', {id: editable(fdcId)}) : t('origin.recipe')}
    </Text>
  );
}

export function FiguresCard(editor: EditorProps) {
  const {t} = useTranslation(['meals', 'common']);
  const {entry} = editor;
  const {item} = entry;
  if (!item.per100g) {
    return (
      <Card>
        {BY_HAND.map(fields => (
          <View key={fields[0]} className="flex-row flex-wrap gap-2">
            {fields.map(field => (
              <ItemInput
                key={field}
                {...editor}
                field={field}
                label={t(`fields.${field}`)}
                className="shrink grow basis-words-88"
              />
            ))}
          </View>
        ))}
        <Text variant="caption" tone="quiet">
          {t('origin.manual')}
        </Text>
      </Card>
    );
  }
  // A message needs more room than a quarter of the line.
  const roomy = NUTRIENTS.some(field => entry.problems[field]) && editor.insist;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-1.5">
        {NUTRIENTS.map(field => (
          <ItemInput
            key={field}
            {...editor}
            field={field}
            label={t(`figures.${field}`)}
            aria-label={t(`fields.${field}`)}
            className={`shrink grow ${roomy ? 'basis-words-128' : 'basis-words-72'}`}
          />
        ))}
      </View>
      {Object.keys(item.own).length === 0 ? (
        <Origin item={item} />
      ) : (
        <>
          <Text variant="caption" tone="quiet">
            {t('own.stays')}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <ScaleOwnChip entry={entry} />
            <Chip
              label={t('own.reset')}
              onPress={() => entry.update({item: {...item, own: {}}})}
            />
          </View>
        </>
      )}
    </Card>
  );
}
