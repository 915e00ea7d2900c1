import {
  amountProblem,
  countRange,
  GRAMS,
  measuresOf,
  nearestIn,
  weightOf,
  withTypedCount,
  type TypedAmount,
  type UnitWeight,
} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {
  Chips,
  ErrorText,
  Text,
  Touchable,
  useAnnouncement,
  useLook,
  useRuleMessage,
} from '#/components';
import {useFormats} from '#/hooks/language';
import {AmountSteps} from './AmountSteps';
import {useAmountWords} from './useAmountWords';

interface Props {
  portions: readonly UnitWeight[];
  value: TypedAmount;
  onChange: (amount: TypedAmount) => void;
  /** Save was tried, so an empty field is now worth pointing out. */
  insist?: boolean;
  /** It counts servings whose weight is not known. */
  weightless?: boolean;
}

/** − and + in one of the food's units. A tap on the amount lets it be typed. */
export function AmountControl({
  portions,
  value,
  onChange,
  insist,
  weightless,
}: Props) {
  const {t} = useTranslation('meals');
  const {colors} = useLook();
  const {editable} = useFormats();
  const words = useAmountWords();
  const [typing, setTyping] = useState(false);
  const problem = amountProblem(value);
  const error = useRuleMessage(
    problem !== 'required' || insist ? problem : undefined,
    countRange(value),
  );
  const measures = measuresOf({portions});
  const weighed = value.unit === GRAMS;
  const grams = weightOf(value);
  useAnnouncement(words.amount(value), {changesOnly: true});
  function choose(amount: TypedAmount) {
    setTyping(false);
    onChange(amount);
  }

  return (
    <View className="gap-2.5">
      <AmountSteps value={value} onChange={choose}>
        {weighed || typing || problem ? (
          <View className="min-h-[72px] flex-1 items-center justify-center">
            <TextInput
              testID={weighed ? 'meal-grams' : 'meal-count'}
              aria-label={t(weighed ? 'fields.grams' : 'amount.count')}
              inputMode="decimal"
              autoFocus={typing}
              selectTextOnFocus
              maxFontSizeMultiplier={2}
              cursorColor={colors.clay}
              value={value.typed ?? editable(value.count)}
              onChangeText={text => onChange(withTypedCount(value, text))}
              onFocus={() => setTyping(true)}
              onBlur={() => setTyping(false)}
              className={`min-h-11 w-full max-w-36 rounded-control border bg-page px-2 py-0 font-rubik-semibold text-24 text-clay ${error ? 'border-danger' : 'border-tint'}`}
              style={{textAlign: 'center'}}
            />
            <Text variant="label" tone="quiet">
              {words.unit(value.unit)}
            </Text>
          </View>
        ) : (
          <Touchable
            testID="meal-amount"
            accessibilityHint={t('amount.type')}
            onPress={() => setTyping(true)}
            className="flex-1">
            <View role="status" className="min-h-[72px] justify-center">
              <Text variant="title" tone="clay" center>
                {words.amount(value)}
              </Text>
              {!weightless && (
                <Text variant="label" tone="quiet" center>
                  {words.weight(grams)}
                </Text>
              )}
            </View>
          </Touchable>
        )}
      </AmountSteps>
      <ErrorText>{error}</ErrorText>
      {measures.length > 1 && (
        <Chips
          label={t('amount.units')}
          options={measures.map(({unit}, at) => ({
            value: at,
            label: words.unit(unit),
          }))}
          value={measures.findIndex(({unit}) => unit === value.unit)}
          onChange={at => {
            const measure = measures[at]!;
            if (measure.unit !== value.unit) choose(nearestIn(measure, grams));
          }}
        />
      )}
    </View>
  );
}
