import ts from 'typescript';
import {expect, test} from 'vitest';
import {matchesIn, phoneScripts, read} from './files';

// In browsers, but in neither Hermes (include/hermes/VM/NativeFunctions.def,
// doc/IntlAPIs.md) nor React Native's globals.
const LIST_IS_FOR_HERMES = '250829098';
const MISSING = [
  /\.(toSorted|toBase64|toHex|transferToFixedLength|getOrInsert\w*|throwIfAborted)\(/,
  /\b(Object|Map)\.groupBy\b/,
  /\b(Array\.fromAsync|RegExp\.escape|Math\.(sumPrecise|f16round))\b/,
  /\b(Uint8Array\.from(Base64|Hex)|Iterator\.from)\b/,
  /\.((keys|values|entries)\(\)|matchAll\([^()]*\))\s*\.(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)\(/,
  /\b(structuredClone|TextDecoder|FinalizationRegistry)\b/,
  /\bIntl\.(RelativeTimeFormat|ListFormat|DisplayNames|DurationFormat|Segmenter|Locale|supportedValuesOf)\b/,
  /\bAbortSignal\.(timeout|any|abort)\b/,
  /\bcrypto\.(randomUUID|subtle)\b/,
];

const printer = ts.createPrinter({removeComments: true});
const missingIn = (source: string, file = 'sample.ts') =>
  matchesIn(
    printer.printFile(
      ts.createSourceFile(file, source, ts.ScriptTarget.Latest),
    ),
    MISSING,
  );

test('the list is for the Hermes that React Native ships', () => {
  const {version} = JSON.parse(
    read('../../node_modules/hermes-compiler/package.json'),
  );
  expect(version.split('.')[0]).toBe(LIST_IS_FOR_HERMES);
});

test('the app and core use no API that Hermes lacks', () => {
  expect(
    phoneScripts().flatMap(file =>
      missingIn(read(file), file).map(api => `${file}: ${api}`),
    ),
  ).toEqual([]);
});

test.each([
  'days.toSorted()',
  'Object.groupBy(meals, meal => meal.date)',
  'byDay.values()\n  .map(total)',
  'structuredClone(profile)',
  "new Intl.RelativeTimeFormat('ar')",
  'AbortSignal.timeout(20_000)',
])('the check catches %s', source => {
  expect(missingIn(source)).toHaveLength(1);
});

test.each([
  'days.findLast(isDone) ?? days.at(-1)',
  "Object.hasOwn(meal, 'grams')",
  '[...byDay.values()].map(total)',
  'Object.values(byDay).map(total)',
  '// Hermes has no structuredClone.',
])('the check allows %s', source => {
  expect(missingIn(source)).toEqual([]);
});
