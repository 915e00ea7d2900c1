// Hermes has no Intl.PluralRules, and without it Arabic loses four of its six forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import type {Digits, Locale} from '@wellness/core';
import {setI18n} from 'react-i18next';
import {createTranslator} from './translator';

let shownDigits: Digits = 'latin';

export const i18n = createTranslator('en', () => shownDigits);
setI18n(i18n);

export function showLanguage(locale: Locale, digits: Digits): void {
  if (locale === i18n.language && digits === shownDigits) return;
  shownDigits = digits;
  void i18n.changeLanguage(locale);
}
