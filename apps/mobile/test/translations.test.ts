import {describe, expect, test} from 'vitest';
import {createFormats} from '../src/i18n/formats';
import * as ar from '../src/i18n/locales/ar';
import * as en from '../src/i18n/locales/en';
import {contraryDirection} from '../src/i18n/ownDirection';
import {arabicDigitsIn} from '../src/i18n/regions';
import {createTranslator} from '../src/i18n/translator';

const EGYPT = {region: 'EG', has24Hours: false};
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (words, prefix = ''): [string, string][] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

/** Each message with its plural forms, and the values that it names. */
function messagesOf(words) {
  const messages = new Map<string, {forms: string[]; values: Set<string>}>();
  for (const [key, text] of flatten(words)) {
    const [name, form] = key.split(PLURAL_FORM);
    const message = messages.get(name) ?? {forms: [], values: new Set()};
    if (form) message.forms.push(form);
    for (const [, value] of text.matchAll(/{{(\w+)/g))
      if (value !== 'count') message.values.add(value);
    messages.set(name, message);
  }
  return messages;
}

const messages = {ar: messagesOf(ar), en: messagesOf(en)};

test('both languages have the same messages, naming the same values', () => {
  const outline = language =>
    Object.fromEntries(
      [...language].map(([name, {values}]) => [name, [...values].sort()]),
    );
  expect(outline(messages.ar)).toEqual(outline(messages.en));
});

test.each(['ar', 'en'])(
  'a message that counts has every plural form of %s',
  locale => {
    const needed = new Intl.PluralRules(locale).resolvedOptions()
      .pluralCategories;
    const incomplete = [...messages[locale]].filter(
      ([name, {forms}]) =>
        (forms.length > 0 || messages.en.get(name)!.forms.length > 0) &&
        needed.some(form => !forms.includes(form)),
    );
    expect(incomplete.map(([name]) => name)).toEqual([]);
  },
);

/** The Arabic messages whose own words, apart from the values put into them, have a fault. */
const arabicWith = (fault: (words: string) => unknown) =>
  flatten(ar).filter(([, text]) =>
    fault(text.replace(/{{.*?}}|\$t\(.*?\)/g, '')),
  );

test('Arabic messages hold no fixed digits, and none is left in English', () => {
  expect(
    arabicWith(
      words =>
        /[\d٠-٩]/.test(words) ||
        (/[a-z]/i.test(words) && !/\p{Script=Arabic}/u.test(words)),
    ),
  ).toEqual([]);
});

test('no Arabic message begins with a Latin word, which would show it left to right', () => {
  expect(arabicWith(words => contraryDirection(words, 'rtl'))).toEqual([]);
});

test('no Arabic message asks with the official «يُرجى»', () => {
  expect(arabicWith(words => /يُ?رجى|الرجاء/.test(words))).toEqual([]);
});

describe('digits', () => {
  test.each([
    ['EG', 'arabic'],
    ['SA', 'arabic'],
    ['MA', 'latin'],
    ['AE', 'latin'],
    ['US', 'arabic'],
  ])('Arabic on a phone from %s uses %s digits', (region, digits) => {
    expect(arabicDigitsIn(region)).toBe(digits);
  });

  test('sentences, dates and times follow the chosen set', () => {
    const {t} = createTranslator('ar', () => 'arabic');
    expect([2, 3, 11].map(count => t('water:cups', {count}))).toEqual([
      'كوبان',
      '٣ أكواب',
      '١١ كوبًا',
    ]);
    expect(createFormats('ar', 'arabic', EGYPT).day('2027-02-10')).toBe(
      'الأربعاء ١٠ فبراير',
    );
    expect(createFormats('ar', 'latin', EGYPT).time('00:30')).toBe('12:30 ص');
  });
});

test.each([
  ['GB', true, '22:02', 1],
  ['US', false, '10:02 pm', 0],
  ['EG', false, '10:02 pm', 6],
])(
  'the clock and the week follow a phone from %s',
  (region, has24Hours, time, firstWeekday) => {
    const formats = createFormats('en', 'latin', {region, has24Hours});
    expect([formats.time('22:02'), formats.firstWeekday]).toEqual([
      time,
      firstWeekday,
    ]);
  },
);

test('Monday is spelt without a hamza', () => {
  expect(
    createFormats('ar', 'arabic', EGYPT).weekdayColumn('2027-02-08', false),
  ).toBe('اثنين');
});

test.each([
  ['ar', '2 eggs', true],
  ['ar', '7 Days كرواسون', true],
  ['ar', '30-45 SAR / 2 kg', true],
  ['ar', '٣ بيضات', false],
  ['en', '٣ بيضات', true],
  ['en', '2 eggs', false],
])('in %s, "%s" keeps its own direction', (locale: any, name, isSetApart) => {
  const shown = isSetApart ? `\u2068${name}\u2069` : name;
  const {t} = createTranslator(locale, () => 'latin');
  expect(t('{{name}}' as any, {name})).toBe(shown);
  expect(createFormats(locale, 'latin', EGYPT).list([name])).toBe(shown);
});
