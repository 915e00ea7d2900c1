import {formatNumber, type Digits, type Locale} from '@wellness/core';
import {createInstance, type FormatterModule} from 'i18next';
import * as ar from './locales/ar';
import * as en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Every number put into a sentence is grouped and shown in the reader's digits. */
export function createTranslator(locale: Locale, currentDigits: () => Digits) {
  const numbers: FormatterModule = {
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format: (value: string | number) =>
      typeof value === 'number'
        ? formatNumber(value, currentDigits(), {decimals: 1})
        : value,
  };
  const translator = createInstance().use(numbers);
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
