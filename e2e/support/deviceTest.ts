import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {spawnServer, WITHOUT_MODEL} from '../../apps/server/test/serverProcess';
import type {Phone} from './Phone';
import {test as base} from './test';

/** Each system and each language once. */
export const DEVICES = [
  {os: 'android', locale: 'ar'},
  {os: 'ios', locale: 'en'},
] as const;

interface Fixtures {
  /** Like `phoneOf`. `health` and `notifications` set what the system holds at the start. */
  deviceOf: (
    member: any,
    setUp: {os: string; [part: string]: any},
  ) => Promise<Phone>;
}

/** Journeys on the real Android and iOS adapters. In the page, `device` is the system beneath them. */
export const deviceTest = base.extend<Fixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'rifq-device-'));
      const WEB_DIR = join(folder, 'web');
      await promisify(execFile)(
        'npx',
        ['vite', 'build', '--config=e2e/support/vite.device.config.mjs'],
        {env: {...process.env, WEB_DIR}},
      );
      const server = await spawnServer(
        {WEB_DIR, DATA_DIR: join(folder, 'data')},
        WITHOUT_MODEL,
      );
      await use(server);
      await server.stop();
      await rm(folder, {recursive: true});
    },
    {scope: 'worker', timeout: 300_000},
  ],

  async deviceOf({phoneOf, server}, use) {
    await use((member, {locale, ...setUp}) =>
      phoneOf(member, {
        locale,
        at: {...server, url: addressFor(server.url, setUp)},
      }),
    );
  },
});

export const addressFor = (site: string, setUp: object) =>
  new URL(`/?device=${encodeURIComponent(JSON.stringify(setUp))}`, site).href;

export const readDevice = (phone: Phone, path: string) =>
  phone.page.evaluate<any>(`device.${path}`);

/** Changes the system while the app is in the background, then returns to the app. */
export async function changeDevice(
  phone: Phone,
  part: string,
  changes: object,
) {
  await phone.page.evaluate(
    `Object.assign(device.${part}, ${JSON.stringify(changes)})`,
  );
  await phone.resume();
}
