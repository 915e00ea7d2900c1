import type {Phone} from './Phone';
import {test as base, WEB_DIR} from './test';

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
  webDir: `${WEB_DIR}-device`,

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
