import {useTranslation} from 'react-i18next';
import {Row, Text} from '#/components';

interface Props {
  name: string;
  amount: string;
  kcal?: number;
  onPress: () => void;
}

/** A food that can be picked, with what its amount comes to. */
export function FoodRow({name, amount, kcal, onPress}: Props) {
  const {t} = useTranslation();
  return (
    <Row testID="food-row" label={name} detail={amount} onPress={onPress}>
      <Text variant="label" weight="medium" tone="clay">
        {kcal !== undefined && t('units.kcal', {value: kcal})}
      </Text>
    </Row>
  );
}
