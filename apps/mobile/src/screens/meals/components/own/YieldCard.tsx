import {
  MACROS,
  nutrientsFor,
  roundTo,
  type CheckedRecipe,
  type TypedYield,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Field, Text, useRuleMessage} from '#/components';
import {useFormats} from '#/hooks/language';
import {useAmountWords} from '../form/useAmountWords';

interface Props extends Pick<CheckedRecipe, 'problems'> {
  draft: TypedYield;
  insist: boolean;
  onChange: (changes: Partial<TypedYield>) => void;
}

function YieldField(props: Props & {field: keyof TypedYield}) {
  const {t} = useTranslation('foods');
  const {field, draft, problems, insist, onChange} = props;
  const {code, range} = problems[field] ?? {};
  return (
    <Field
      testID={`recipe-${field}`}
      label={t(`recipe.${field}`)}
      inputMode="decimal"
      selectTextOnFocus
      value={draft[field]}
      onChangeText={text => onChange({[field]: text})}
      error={useRuleMessage(
        code !== 'required' || insist ? code : undefined,
        range,
      )}
      className="shrink grow basis-words-128"
    />
  );
}

export function YieldCard(props: Props) {
  const {t} = useTranslation('foods');
  return (
    <Card title={t('recipe.makes')}>
      <View className="flex-row flex-wrap gap-2">
        <YieldField {...props} field="servings" />
        <YieldField {...props} field="cookedGrams" />
      </View>
      <Text variant="label" tone="quiet">
        {t('recipe.makesHint')}
      </Text>
    </Card>
  );
}

/** One serving's figures, or those of 100 g when only the cooked weight is known. */
export function RecipeSummary({
  checked: {figures},
  unit,
}: {
  checked: CheckedRecipe;
  unit: string;
}) {
  const {t} = useTranslation(['foods', 'common']);
  const formats = useFormats();
  const words = useAmountWords();
  if (!figures) return null;
  const grams = figures.servingGrams ?? 100;
  const nutrients = nutrientsFor(figures.per100g, grams);
  const weight = words.weight(grams);
  const amount = words.amount({count: 1, unit});
  return (
    <View
      testID="recipe-summary"
      className="rounded-control bg-card px-4 py-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="medium">
          {figures.servingGrams
            ? t('portion.weighing', {amount, weight})
            : weight}
        </Text>
        <Text variant="heading" weight="semibold" tone="clay">
          {t('common:units.kcal', {value: nutrients.kcal})}
        </Text>
      </View>
      <Text variant="caption" tone="quiet" numberOfLines={1}>
        {formats.list(
          MACROS.map(macro =>
            t('recipe.macro', {
              name: t(`common:macros.${macro}`),
              grams: roundTo(nutrients[macro]),
            }),
          ),
        )}
      </Text>
    </View>
  );
}
