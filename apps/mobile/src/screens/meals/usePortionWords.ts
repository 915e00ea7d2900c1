import {totalNutrients, type Serving} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {useFormats} from '#/hooks/language';

/** The calories and, for a single weighed food, the grams. */
export function usePortionWords() {
  const {t} = useTranslation();
  const formats = useFormats();
  return (servings: readonly Serving[]) => {
    const kcal = t('units.kcal', {value: totalNutrients(servings).kcal});
    const grams = servings.length === 1 && servings[0]!.grams;
    return grams ? formats.list([kcal, t('units.g', {value: grams})]) : kcal;
  };
}
