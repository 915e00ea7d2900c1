import {existsSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {expect, test} from 'vitest';
import {ANDROID, filesIn, inApp, read, readXml} from './files';

const {application} = readXml(`${ANDROID}/AndroidManifest.xml`).manifest;

function resourcesIn(file: string) {
  const {resources} = readXml(file);
  if (!resources) {
    return [
      `@${basename(dirname(file)).split('-')[0]}/${basename(file, '.xml')}`,
    ];
  }
  return Object.entries<any>(resources).flatMap(([kind, entries]) =>
    [entries].flat().map(({name}) => `@${kind}/${name}`),
  );
}

test('every resource that the project names is defined', () => {
  const defined = filesIn([`${ANDROID}/res`], /\.xml$/).flatMap(resourcesIn);
  const named = filesIn([ANDROID], /\.xml$/).flatMap(
    file => read(file).match(/@\w+\/\w+/g) ?? [],
  );
  expect(defined).toEqual(
    expect.arrayContaining([...named, '@drawable/ic_notification']),
  );
});

test('every class that the manifest names exists', () => {
  for (const {name} of [application, ...application.activity]) {
    const className = name.slice(1);
    expect(read(`${ANDROID}/java/app/rifq/tracker/${className}.kt`)).toContain(
      `class ${className} `,
    );
  }
});

test.each(['gradlew', 'settings.gradle', 'build.gradle', 'app/build.gradle'])(
  'the workspace paths in %s exist',
  file => {
    const paths = read(`android/${file}`)
      .replaceAll('$workspace', '../../..')
      .replace('%OS-BIN%', 'osx-bin')
      .match(/(\.\.\/)+(node_modules|package|apps)[^"]+/g);
    expect(paths.filter(path => !existsSync(inApp(`android/${path}`)))).toEqual(
      [],
    );
  },
);

test('Android Studio and the command line use the same Gradle', () => {
  const settings = 'gradle/wrapper/gradle-wrapper.properties';
  expect(read(`android/${settings}`)).toBe(
    read(`../../node_modules/@react-native/gradle-plugin/${settings}`),
  );
});

test('the diary is left out of backups and transfers to a new phone', () => {
  expect(application.allowBackup).toBe('false');
  const rules = readXml(
    `${ANDROID}/res/${application.dataExtractionRules.slice(1)}.xml`,
  )['data-extraction-rules'];
  for (const route of ['cloud-backup', 'device-transfer']) {
    expect(rules[route].exclude.map(({domain}) => domain)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
  }
});
