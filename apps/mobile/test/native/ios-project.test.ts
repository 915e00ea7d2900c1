import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import xcode from 'xcode';
import {filesIn, inApp, read, readPlist, readXml} from './files';

const {objects: sections, rootObject} = xcode
  .project(inApp('ios/Rifq.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;
const objects = Object.assign({}, ...Object.values(sections));
const listed = list => list.map(({value}) => objects[value]);
const [target] = listed(objects[rootObject].targets);

function pathsUnder(id: string, folder: string) {
  const {path = '', children, sourceTree} = objects[id];
  const madeByTheBuild = path === 'Pods' || sourceTree === 'BUILT_PRODUCTS_DIR';
  if (madeByTheBuild) return [];
  const here = join(folder, path.replaceAll('"', ''));
  return (
    children?.flatMap(({value}) => pathsUnder(value, here)) ?? [[id, here]]
  );
}

const paths = new Map<string, string>(
  pathsUnder(objects[rootObject].mainGroup, 'ios'),
);
const builtIn = (phase: string) =>
  listed(listed(target.buildPhases).find(({isa}) => isa === phase).files).map(
    ({fileRef}) => paths.get(fileRef) ?? objects[fileRef].name,
  );
const absent = (files: string[]) =>
  files.filter(file => !existsSync(inApp(file)));

test('every object that the Xcode project refers to is defined', () => {
  const ids = JSON.stringify(sections).match(/\b[0-9A-F]{24}\b/g);
  expect(ids.filter(id => !objects[id])).toEqual([]);
});

test('every file that the Xcode project names exists', () => {
  const inSettings = listed(
    objects[target.buildConfigurationList].buildConfigurations,
  ).flatMap(({buildSettings}) => [
    `ios/${buildSettings.INFOPLIST_FILE}`,
    `ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`,
  ]);
  expect(absent([...paths.values(), ...inSettings])).toEqual([]);
});

test('every Swift file is compiled', () => {
  expect(builtIn('PBXSourcesBuildPhase').sort()).toEqual(
    filesIn(['ios/Rifq'], /\.swift$/).sort(),
  );
});

test('the fonts, translations and privacy manifest go into the app', () => {
  const fonts = filesIn(['src/assets/fonts'], /\.ttf$/).sort();
  expect(builtIn('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      ...fonts,
      'InfoPlist.strings',
      'ios/Rifq/PrivacyInfo.xcprivacy',
    ]),
  );
  expect(readPlist('ios/Rifq/Info.plist').UIAppFonts.sort()).toEqual(
    fonts.map(font => basename(font)),
  );
});

test('the launch screen and icon have their pictures', async () => {
  const assets = 'ios/Rifq/Images.xcassets';
  const {image, namedColor} = readXml('ios/Rifq/LaunchScreen.storyboard')
    .document.resources;
  const pictures = filesIn([assets], /Contents\.json$/).flatMap(
    file =>
      JSON.parse(read(file)).images?.map(({filename}) =>
        join(dirname(file), filename),
      ) ?? [],
  );
  expect(
    absent([
      ...pictures,
      `${assets}/${image.name}.imageset`,
      `${assets}/${namedColor.name}.colorset`,
    ]),
  ).toEqual([]);
  expect(
    await sharp(inApp(`${assets}/AppIcon.appiconset/icon.png`)).metadata(),
  ).toMatchObject({width: 1024, height: 1024, hasAlpha: false});
});

test.each<any>(JSON.parse(read('ios/library-patches.json')))(
  'the patch still fits $file',
  ({file, before, after}) => {
    const unpatched = read(`../../node_modules/${file}`).replace(after, before);
    expect(unpatched.split(before)).toHaveLength(2);
  },
);

const checkAddress = (CONFIGURATION: string, RIFQ_SERVER_URL: string) =>
  spawnSync(inApp('ios/require-https.sh'), {
    env: {PATH: process.env.PATH, CONFIGURATION, RIFQ_SERVER_URL},
    encoding: 'utf8',
  });

test.each([
  '',
  'http://rifq.example',
  'rifq.example',
  'https://',
  'https://rifq.example ',
])(
  'a release build refuses the server address "%s", and a debug build goes on',
  address => {
    expect(checkAddress('Release', address)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('RIFQ_SERVER_URL'),
    });
    expect(checkAddress('Debug', address).status).toBe(0);
  },
);
