import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {LOCALES, type Digits, type Locale} from '@wellness/core';
import {findBestLanguageTag, getCountry} from 'react-native-localize';
import {arabicDigitsIn} from '#/i18n/regions';

interface LanguageChoice {
  locale: Locale;
  /** The digits shown while the app is in Arabic. */
  arabicDigits: Digits;
}

export const language = createSlice({
  name: 'language',
  initialState: (): LanguageChoice => ({
    locale: findBestLanguageTag(LOCALES)?.languageTag ?? 'en',
    arabicDigits: arabicDigitsIn(getCountry()),
  }),
  reducers: {
    languageRestored: (_, {payload}: PayloadAction<LanguageChoice>) => payload,
    localeChosen(state, {payload}: PayloadAction<Locale>) {
      state.locale = payload;
    },
    digitsChosen(state, {payload}: PayloadAction<Digits>) {
      state.arabicDigits = payload;
    },
  },
  selectors: {
    shownDigits: (state): Digits =>
      state.locale === 'ar' ? state.arabicDigits : 'latin',
  },
});

export const {languageRestored, localeChosen, digitsChosen} = language.actions;
export const {shownDigits} = language.selectors;
