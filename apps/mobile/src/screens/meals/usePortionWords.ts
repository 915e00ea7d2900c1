import {amountOf, GRAMS, type Serving} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {useAmountWords} from './components/form/useAmountWords';

/** What there is to say of a serving's size and cooking, such as "2 loaves (180 g)" and "rich". In brief, "2 loaves". */
export function usePortionWords({brief = false} = {}) {
  const {t} = useTranslation('foods');
  const words = useAmountWords();

  function sizeOf(serving: Serving) {
    const amount = amountOf(serving);
    const counted = amount && amount.unit !== GRAMS && words.amount(amount);
    const weight = serving.grams !== null && words.weight(serving.grams);
    return counted && weight && !brief && typeof serving.cooking !== 'number'
      ? t('portion.weighing', {amount: counted, weight})
      : counted || weight;
  }

  function cookingOf({cooking}: Serving) {
    if (cooking === 0) return t('portion.noSugar');
    if (typeof cooking === 'number')
      return t('portion.sugar', {count: cooking});
    return cooking && cooking !== 'usual' && t(`portion.${cooking}`);
  }

  return (serving: Serving): string[] =>
    [sizeOf(serving), !brief && cookingOf(serving)].flatMap(
      phrase => phrase || [],
    );
}
