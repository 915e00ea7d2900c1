import {expect, test} from 'vitest';
import {ANDROID, read, readPlist, readXml} from './files';

const iosTexts = (language: string) =>
  Object.fromEntries(
    read(`ios/Rifq/${language}.lproj/InfoPlist.strings`)
      .trim()
      .split('\n')
      .map(line => /^"(\w+)" = "([^"]+)";$/.exec(line).slice(1)),
  );

const androidTexts = (folder: string) =>
  Object.fromEntries(
    readXml(`${ANDROID}/res/${folder}/strings.xml`).resources.string.map(
      entry => [entry.name, entry['#text']],
    ),
  );

test.each([
  ['iOS', iosTexts('en'), iosTexts('ar')],
  ['Android', androidTexts('values'), androidTexts('values-ar')],
])('every %s text is in English and in Arabic', (_, english, arabic) => {
  expect(Object.keys(arabic)).toEqual(Object.keys(english));
  for (const key of Object.keys(english)) {
    expect(english[key]).toMatch(/^\p{Script=Latin}/u);
    expect(arabic[key]).toMatch(/^\p{Script=Arabic}/u);
  }
});

test('the iOS name and permission texts are the translated ones', () => {
  const shown = Object.entries(readPlist('ios/Rifq/Info.plist')).filter(
    ([key]) => /(UsageDescription|DisplayName)$/.test(key),
  );
  expect(Object.fromEntries(shown)).toEqual(iosTexts('en'));
  expect(shown.map(([key]) => key)).toEqual([
    'CFBundleDisplayName',
    'NSCameraUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
