import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {LOCALES, type Digits, type Locale} from '@wellness/core';
import {findBestLanguageTag, getCountry} from 'react-native-localize';
import {arabicDigitsIn} from '#/i18n/regions';
import {phoneWiped} from './welcome';

interface LanguageChoice {
  locale: Locale;
  /** The digits shown while the app is in Arabic. */
  arabicDigits: Digits;
  /** The locale was chosen here, and the account does not have it yet. */
  unsent?: boolean;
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
      state.unsent = true;
    },
    localeSent(state, {payload}: PayloadAction<Locale>) {
      if (state.locale === payload) state.unsent = false;
    },
    accountLocaleFound(state, {payload}: PayloadAction<Locale>) {
      if (!state.unsent) state.locale = payload;
    },
    digitsChosen(state, {payload}: PayloadAction<Digits>) {
      state.arabicDigits = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(phoneWiped, state => {
      state.unsent = false;
    }),
  selectors: {
    shownDigits: (state): Digits =>
      state.locale === 'ar' ? state.arabicDigits : 'latin',
  },
});

export const {
  languageRestored,
  localeChosen,
  localeSent,
  accountLocaleFound,
  digitsChosen,
} = language.actions;
export const {shownDigits} = language.selectors;
