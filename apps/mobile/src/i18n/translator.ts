import {formatNumber, type Digits, type Locale} from '@wellness/core';
import {createInstance, type FormatterModule} from 'i18next';
import * as ar from './locales/ar';
import * as en from './locales/en';
import {inOwnDirection} from './ownDirection';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Every number put into a sentence is grouped and shown in the reader's digits, and text keeps its own direction. */
export function createTranslator(locale: Locale, currentDigits: () => Digits) {
  const values: FormatterModule = {
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format: (value: string | number, _format, language) =>
      typeof value === 'number'
        ? formatNumber(value, currentDigits(), {decimals: 1})
        : inOwnDirection(String(value ?? ''), language),
  };
  const translator = createInstance().use(values);
  void translator.init({
    lng: locale,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: {ar: {...ar}, en: {...en}},
    initAsync: false,
    interpolation: {escapeValue: false, alwaysFormat: true},
  });
  return translator;
}
