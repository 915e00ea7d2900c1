import type {Locale} from '../account';
import {formatNumber, type Digits} from '../numbers';
import type {Amount} from './amount';
import type {Named, Unit} from './catalogueData';
import packedUnits from './packed/units';

/** The unit that every food has. */
export const GRAMS = 'g';

const GRAM_WORDS = {
  en: {name: 'grams', sign: 'g'},
  ar: {name: 'غرام', sign: 'غ'},
};
const FRACTIONS = [
  {value: 1 / 4, en: '¼', ar: 'ربع'},
  {value: 1 / 3, en: '⅓', ar: 'ثلث'},
  {value: 1 / 2, en: '½', ar: 'نصف'},
  {value: 2 / 3, en: '⅔', ar: 'ثلثا'},
  {value: 3 / 4, en: '¾', ar: 'ثلاثة أرباع'},
];

// Apart from the catalogue, so that a day's list can word its amounts without loading that.
const UNITS: Unit[] = packedUnits;

export const nameIn = (named: Named, locale: Locale) =>
  locale === 'ar' ? named.nameAr : named.nameEn;

/** A unit from a newer catalogue reads as a serving. */
export function unitOf(id: string): Unit {
  return UNITS.find(unit => unit.id === id) ?? unitOf('serving');
}

export function unitName(unit: string, locale: Locale): string {
  return unit === GRAMS
    ? GRAM_WORDS[locale].name
    : nameIn(unitOf(unit), locale);
}

function countedInArabic(count: number, unit: Unit, digits: Digits): string {
  const [dual, few = unit.nameAr, many = unit.nameAr] = unit.formsAr;
  if (count === 1) return unit.nameAr;
  if (count === 2 && dual) return dual;
  const ending = Number.isInteger(count) ? count % 100 : 0;
  const noun = ending > 10 ? many : ending > 2 ? few : unit.nameAr;
  return `${formatNumber(count, digits, {decimals: 2})} ${noun}`;
}

/** "3 eggs", "1½ cups", "250 g", «رغيفان», «نصف طبق». */
export function amountWords(
  {count, unit: id}: Amount,
  locale: Locale,
  digits: Digits,
): string {
  const show = (value: number) =>
    formatNumber(value, digits, {decimals: id === GRAMS ? 1 : 2});
  if (id === GRAMS) return `${show(count)} ${GRAM_WORDS[locale].sign}`;
  const unit = unitOf(id);
  const whole = Math.floor(count);
  const fraction = FRACTIONS.find(
    ({value}) => Math.abs(count - whole - value) < 0.006,
  );
  if (locale === 'ar') {
    if (!fraction) return countedInArabic(count, unit, digits);
    return whole === 0
      ? `${fraction.ar} ${unit.nameAr}`
      : `${countedInArabic(whole, unit, digits)} و${fraction.ar}`;
  }
  const number = fraction
    ? (whole ? show(whole) : '') + fraction.en
    : show(count);
  if (id === 'one' && count !== whole) return number;
  return `${number} ${count > 1 ? unit.pluralEn : unit.nameEn}`;
}
