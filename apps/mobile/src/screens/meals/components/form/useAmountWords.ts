import {
  amountWords,
  GRAMS,
  roundTo,
  unitName,
  type Amount,
} from '@wellness/core';
import {useDigits, useLocale} from '#/hooks/language';

export function useAmountWords() {
  const locale = useLocale();
  const digits = useDigits();
  const amount = (value: Amount) => amountWords(value, locale, digits);
  return {
    amount,
    unit: (unit: string) => unitName(unit, locale),
    /** A weight that was worked out, and so has no use for fractions. */
    weight: (grams: number) =>
      amount({count: roundTo(grams, grams < 10 ? 1 : 0), unit: GRAMS}),
  };
}
