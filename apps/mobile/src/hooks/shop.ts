import {useQuery} from '@tanstack/react-query';
import type {Product} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {fetchProducts} from '#/api/products';
import {asPlainText} from '#/i18n/ownDirection';
import {showToast} from '#/lib/toast';
import {openWhatsApp} from '#/lib/whatsapp';
import {useLocale} from './language';

export const useProducts = () =>
  useQuery({queryKey: ['catalogue', 'products'], queryFn: fetchProducts});

export function useOrdering({nameAr, nameEn, priceText, waNumber}: Product) {
  const {t} = useTranslation('shop');
  const name = useLocale() === 'ar' ? nameAr : nameEn;
  async function order() {
    const outcome = await openWhatsApp(
      waNumber,
      asPlainText(t('message', {name, price: priceText})),
    );
    // The mark keeps the plus sign in front of the number in an Arabic sentence.
    if (outcome === 'copied')
      showToast(t('copied', {number: `\u200e+${waNumber}`}));
  }
  return {name, order};
}
