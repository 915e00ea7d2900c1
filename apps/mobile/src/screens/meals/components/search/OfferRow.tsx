import {daysBetween, type Day, type FoodOffer} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {useFormats} from '#/hooks/language';
import {currentDay} from '#/hooks/today';
import {usePortionWords} from '../../usePortionWords';
import {FoodLine} from '../FoodLine';

const DAYS_WITHOUT_YEAR = 300;

interface Props {
  offer: FoodOffer;
  onPress?: () => void;
}

export function OfferRow({offer: {food, familiar, serving}, onPress}: Props) {
  const {t} = useTranslation('foods');
  const formats = useFormats();
  const portion = usePortionWords()(serving);

  function loggedOn(day: Day) {
    const age = daysBetween(day, currentDay());
    if (age <= 1) return t(age === 1 ? 'origin.yesterday' : 'origin.today');
    const style = age > DAYS_WITHOUT_YEAR ? 'withYear' : 'short';
    return t('origin.logged', {day: formats.day(day, style)});
  }

  function origin(): string[] {
    if (familiar?.kind === 'label' || familiar?.kind === 'recipe')
      return [t(`origin.${familiar.kind}`)];
    return onPress && familiar?.last ? [loggedOn(familiar.last.date)] : [];
  }

  return (
    <FoodLine
      testID={onPress ? 'food-row' : 'typed-food'}
      name={serving.name}
      details={[
        ...origin(),
        ...portion,
        ...(food.approximates ? [t('portion.approximate')] : []),
      ]}
      kcal={serving.kcal}
      onPress={onPress}
    />
  );
}
