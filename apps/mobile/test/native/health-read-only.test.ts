import {expect, test} from 'vitest';
import {
  ANDROID,
  filesIn,
  matchesIn,
  phoneScripts,
  read,
  readPlist,
  readXml,
} from './files';

const healthKitWrites = read(
  '../../node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m',
).match(/(?<=RCT_EXPORT_METHOD\()(save|delete)\w+/g);

const WRITES = [
  /permission\.health\.WRITE_\w+/,
  /accessType['"]?\s*:\s*['"`]write/,
  /\b(insertRecords|deleteRecordsBy\w+|getWritePermission)\b/,
  /\b(HKHealthStore|HealthConnectClient)\b/,
];

// The diary may have its own saveWater, so these count only beside a health library.
const HEALTH_LIBRARY = /HealthKit|react-native-health/i;
const LIBRARY_WRITES = [
  new RegExp(`\\b(${healthKitWrites.join('|')})\\b`),
  /\bwrite['"]?\s*:(?!\s*(never|string)?\[\s*\])/,
  /[{,]\s*write\s*[,}]/,
  /['"`]write['"`]/,
];

const writesIn = (text: string) =>
  matchesIn(
    text,
    HEALTH_LIBRARY.test(text) ? [...WRITES, ...LIBRARY_WRITES] : WRITES,
  );

test('nothing in the app writes health data or asks to', () => {
  const files = [
    ...phoneScripts(),
    ...filesIn(['android/app/src', 'ios/Rifq'], /\.(kt|java|xml|swift|mm?)$/),
  ];
  expect(
    files.flatMap(file => writesIn(read(file)).map(hit => `${file}: ${hit}`)),
  ).toEqual([]);
});

test.each([
  '<uses-permission android:name="android.permission.health.WRITE_STEPS" />',
  "requestPermission([{accessType: 'write', recordType: 'Steps'}])",
  "import {insertRecords} from 'react-native-health-connect'",
  "kit.initHealthKit({permissions: {read: [], write: [\n'StepCount']}})",
  'kit.initHealthKit({permissions: {read: kinds, write: kinds}})',
  'kit.initHealthKit({permissions: {read, write}})',
  'NativeModules.AppleHealthKit.saveWater(options)',
  'HKHealthStore().save(sample)',
])('the check catches %s', source => {
  expect(writesIn(source)).not.toEqual([]);
});

test.each([
  "kit.initHealthKit({permissions: {read: ['StepCount'], write: []}})",
  'diary.saveWater(250)',
])('the check allows %s', source => {
  expect(writesIn(source)).toEqual([]);
});

test('Android asks for steps, the camera, notifications and the network alone', () => {
  const asked = readXml(`${ANDROID}/AndroidManifest.xml`).manifest[
    'uses-permission'
  ].filter(({node}) => node !== 'remove');
  expect(asked.map(({name}) => name).sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.health.READ_STEPS',
  ]);
});

test('iOS has HealthKit without clinical records or background delivery', () => {
  expect(readPlist('ios/Rifq/Rifq.entitlements')).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.access': [],
  });
});
