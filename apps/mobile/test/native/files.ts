import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';

export const ANDROID = 'android/app/src/main';

export const inApp = (path: string) => join(import.meta.dirname, '../..', path);

export const read = (path: string) => readFileSync(inApp(path), 'utf8');

export const readPlist = (path: string) => plist.parse(read(path));

export const readXml = (path: string) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(path), true);

export const filesIn = (folders: string[], pattern: RegExp) =>
  folders.flatMap(folder =>
    readdirSync(inApp(folder), {recursive: true, encoding: 'utf8'})
      .filter(name => pattern.test(name))
      .map(name => join(folder, name)),
  );

/** Every script of ours that goes into a phone bundle. */
export const phoneScripts = () => [
  'index.js',
  ...filesIn(['src', '../../packages/core/src'], /(?<!\.web)\.[jt]sx?$/),
];

export const matchesIn = (text: string, patterns: RegExp[]) =>
  patterns.flatMap(pattern => pattern.exec(text)?.[0] ?? []);
