import {daysBetween, type Day, type FoodOffer} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {useFormats} from '#/hooks/language';
import {currentDay} from '#/hooks/today';
import {usePortionWords} from '../../usePortionWords';

const DAYS_WITHOUT_YEAR = 300;

/** Gives the function that puts a found food into words. `dated` adds when it was last logged. */
export function useOfferLine({dated}: {dated: boolean}) {
  const {t} = useTranslation('foods');
  const formats = useFormats();
  const portionOf = usePortionWords();

  function loggedOn(day: Day) {
    const age = daysBetween(day, currentDay());
    if (age <= 1) return t(age === 1 ? 'origin.yesterday' : 'origin.today');
    const style = age > DAYS_WITHOUT_YEAR ? 'withYear' : 'short';
    return t('origin.logged', {day: formats.day(day, style)});
  }

  function originOf({familiar}: FoodOffer): string[] {
    if (familiar?.kind === 'label' || familiar?.kind === 'recipe')
      return [t(`origin.${familiar.kind}`)];
    return dated && familiar?.last ? [loggedOn(familiar.last.date)] : [];
  }

  return (offer: FoodOffer) => ({
    name: offer.serving.name,
    kcal: offer.serving.kcal,
    details: [
      ...originOf(offer),
      ...portionOf(offer.serving),
      ...(offer.food.approximates ? [t('portion.approximate')] : []),
    ],
  });
}
