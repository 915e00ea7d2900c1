import type {Digits, Locale} from '@wellness/core';
import {useMemo} from 'react';
import {createFormats} from '#/i18n/formats';
import {changeAccount} from '#/session/accountChanges';
import {digitsChosen, localeChosen, shownDigits} from '#/state/language';
import {store, useUiState} from '#/state/store';

export const useLocale = () => useUiState(state => state.language.locale);
export const useDigits = () => useUiState(shownDigits);
export const useDirection = () => (useLocale() === 'ar' ? 'rtl' : 'ltr');

export function useFormats() {
  const locale = useLocale();
  const digits = useDigits();
  return useMemo(() => createFormats(locale, digits), [locale, digits]);
}

export function chooseLocale(locale: Locale): void {
  store.dispatch(localeChosen(locale));
  // Each request names its own language, so nothing depends on this arriving.
  if (store.getState().account.user) changeAccount({locale}).catch(() => {});
}

export function chooseDigits(digits: Digits): void {
  store.dispatch(digitsChosen(digits));
}
