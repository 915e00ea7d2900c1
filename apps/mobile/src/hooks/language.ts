import {lruMemoize} from '@reduxjs/toolkit';
import type {Digits, Locale} from '@wellness/core';
import {createFormats} from '#/i18n/formats';
import {phoneRegion, uses24HourClock} from '#/lib/region';
import {changeAccount} from '#/session/accountChanges';
import {digitsChosen, localeChosen, shownDigits} from '#/state/language';
import {store, useUiState} from '#/state/store';

export {phoneRegion};

export const useLocale = () => useUiState(state => state.language.locale);
export const useDigits = () => useUiState(shownDigits);
export const useDirection = () => (useLocale() === 'ar' ? 'rtl' : 'ltr');

const formatsFor = lruMemoize((locale: Locale, digits: Digits) =>
  createFormats(locale, digits, {
    region: phoneRegion(),
    has24Hours: uses24HourClock(),
  }),
);

export const useFormats = () =>
  useUiState(state => formatsFor(state.language.locale, shownDigits(state)));

export function chooseLocale(locale: Locale): void {
  store.dispatch(localeChosen(locale));
  // Each request names its own language, so nothing depends on this arriving.
  if (store.getState().account.user) changeAccount({locale}).catch(() => {});
}

export function chooseDigits(digits: Digits): void {
  store.dispatch(digitsChosen(digits));
}
