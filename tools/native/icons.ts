import {mkdir, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import sharp from 'sharp';
import {appDir} from './paths';
import {GRID, ground, sprout, toSvg, toVectorDrawable} from './sprout';

const res = 'android/app/src/main/res';
const assets = 'ios/Rifq/Images.xcassets';

const tint = ground('#F5E6D6');
const light = sprout('#55653A', '#9A4728');
const dark = sprout('#B2C28E', '#E6A07C');
const white = sprout('#FFFFFF', '#FFFFFF');

const launcher = {size: GRID, span: GRID};
const statusBar = {size: 24, span: 56};
const androidLaunch = {size: 288, span: GRID};
const iosLaunch = {size: 192, span: 72};

// The App Store refuses an icon with an alpha channel.
const opaqueIcon = (size: number, span = 74) =>
  sharp(Buffer.from(toSvg([tint, ...light], {size, span})))
    .removeAlpha()
    .png({compressionLevel: 9})
    .toBuffer();

const pictures = {
  [`${res}/drawable/ic_launcher_background.xml`]: toVectorDrawable(
    [tint],
    launcher,
  ),
  [`${res}/drawable/ic_launcher_foreground.xml`]: toVectorDrawable(
    light,
    launcher,
  ),
  [`${res}/drawable/ic_notification.xml`]: toVectorDrawable(white, statusBar),
  [`${res}/drawable/launch_mark.xml`]: toVectorDrawable(light, androidLaunch),
  [`${res}/drawable-night/launch_mark.xml`]: toVectorDrawable(
    dark,
    androidLaunch,
  ),
  [`${assets}/LaunchMark.imageset/light.svg`]: toSvg(light, iosLaunch),
  [`${assets}/LaunchMark.imageset/dark.svg`]: toSvg(dark, iosLaunch),
  [`${assets}/AppIcon.appiconset/icon.png`]: await opaqueIcon(1024),
  'web/public/icon.png': await opaqueIcon(192),
  'web/public/icon-large.png': await opaqueIcon(512),
  'web/public/icon-maskable.png': await opaqueIcon(512, 90),
};

for (const [name, picture] of Object.entries(pictures)) {
  const file = join(appDir, name);
  await mkdir(dirname(file), {recursive: true});
  await writeFile(file, picture);
}
