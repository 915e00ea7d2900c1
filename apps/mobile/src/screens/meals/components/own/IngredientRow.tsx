import {
  amountProblem,
  GRAMS,
  nutrientsFor,
  weightOf,
  type DraftIngredient,
  type TypedAmount,
} from '@wellness/core';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ErrorText, IconButton, Text, Touchable} from '#/components';
import {AmountControl} from '../form/AmountControl';
import {AmountSteps} from '../form/AmountSteps';
import {useAmountWords} from '../form/useAmountWords';
import {RowDetails} from '../RowDetails';

interface RowProps {
  /** Save was refused, so what stands in its way is now pointed out. */
  insist: boolean;
  onRemove: () => void;
}

interface Props extends RowProps {
  ingredient: DraftIngredient;
  open: boolean;
  onToggle: () => void;
  onChange: (amount: TypedAmount) => void;
}

function RemoveButton({name, onPress}: {name: string; onPress: () => void}) {
  const {t} = useTranslation('mealList');
  return (
    <IconButton
      variant="quiet"
      icon={X}
      label={t('remove', {name})}
      onPress={onPress}
    />
  );
}

/** Has − and +, and opens to the ingredient's other units. */
export function IngredientRow(props: Props) {
  const {t} = useTranslation();
  const words = useAmountWords();
  const {ingredient, insist, onChange} = props;
  const {food, amount} = ingredient;
  const grams = weightOf(amount);
  const open = props.open || amountProblem(amount) !== undefined;
  return (
    <View testID="ingredient" className={open ? 'pb-3' : ''}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Touchable
          aria-expanded={open}
          onPress={props.onToggle}
          className="shrink grow basis-words-128 py-2">
          <Text weight="medium">{food.name}</Text>
          <RowDetails
            open={open}
            details={[
              words.amount(amount),
              ...(amount.unit === GRAMS ? [] : [words.weight(grams)]),
              t('units.kcal', {value: nutrientsFor(food.per100g, grams).kcal}),
            ]}
          />
        </Touchable>
        {open ? (
          <RemoveButton name={food.name} onPress={props.onRemove} />
        ) : (
          <AmountSteps name={food.name} value={amount} onChange={onChange} />
        )}
      </View>
      {open && (
        <AmountControl
          portions={food.portions}
          value={amount}
          onChange={onChange}
          insist={insist}
        />
      )}
    </View>
  );
}

export function UnknownIngredient({
  words,
  insist,
  onFind,
  onRemove,
}: RowProps & {words: string; onFind: () => void}) {
  const {t} = useTranslation('foods');
  return (
    <View testID="unknown-ingredient" className="flex-row items-center gap-2">
      <Touchable onPress={onFind} className="flex-1 py-2">
        <Text weight="medium">{words}</Text>
        {insist ? (
          <ErrorText>{t('recipe.unknown')}</ErrorText>
        ) : (
          <Text variant="label" tone="ochre">
            {t('recipe.unknown')}
          </Text>
        )}
      </Touchable>
      <RemoveButton name={words} onPress={onRemove} />
    </View>
  );
}
