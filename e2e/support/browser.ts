import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const onPath = (program: string) =>
  process.env.PATH?.split(delimiter)
    .map(folder => join(folder, program))
    .find(existsSync);

/** CHROMIUM_PATH, else `chromium` on PATH, else Playwright's own download. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath('chromium'),
  args: ['--disable-quic', '--use-fake-device-for-media-stream'],
};

const [width = 390, height = 844] =
  process.env.SCREEN?.split('x').map(Number) ?? [];

export const PHONE = {
  viewport: {width, height},
  timezoneId: 'Africa/Cairo',
};
