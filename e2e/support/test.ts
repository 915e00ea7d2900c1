import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  test as base,
  expect,
  type BrowserContextOptions,
} from '@playwright/test';
import type {Locale} from '@wellness/core';
import {newEmail} from '../../apps/server/test/client';
import {spawnServer, WITHOUT_MODEL} from '../../apps/server/test/serverProcess';
import {Phone} from './Phone';
import {NOW, profile} from './records';
import {tapLikeAThumb} from './thumb';

export {expect};

type Server = Awaited<ReturnType<typeof spawnServer>>;
type Member = Awaited<ReturnType<Server['signIn']>>;

interface PhoneOptions {
  locale?: Locale;
  now?: string;
  textScale?: number;
  context?: BrowserContextOptions;
  /** A server of the journey's own, in place of the shared one. */
  at?: Server;
}

interface Fixtures {
  /** A phone at Welcome. */
  newPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** An account made through the API, past the disclaimer and holding `changes`, with a profile unless they bring one. */
  newMember: (changes?: any[], email?: string) => Promise<Member>;
  /** A phone signed in as `member`, at Home. */
  phoneOf: (member: Member, options?: PhoneOptions) => Promise<Phone>;
}

// react-native-video's browser player leaves a refused play() unhandled.
const REFUSED_PLAY = /no supported source|play\(\) request was interrupted/;

// STRAIN=1 runs any journey on a small, dark phone with large text.
const strained = {
  textScale: 1.6,
  context: {viewport: {width: 360, height: 720}, colorScheme: 'dark'},
} as const;
const usual: PhoneOptions = process.env.STRAIN ? strained : {};

export const WEB_DIR = process.env.WEB_DIR ?? 'dist/web';

export const test = base.extend<Fixtures, {server: Server; webDir: string}>({
  webDir: [WEB_DIR, {scope: 'worker', option: true}],
  server: [
    async ({webDir}, use) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), 'rifq-e2e-'));
      const server = await spawnServer(
        {DATA_DIR, WEB_DIR: webDir},
        WITHOUT_MODEL,
      );
      await use(server);
      await server.stop();
      await rm(DATA_DIR, {recursive: true});
    },
    {scope: 'worker', timeout: 180_000},
  ],

  async newPhone({browser, server}, use) {
    const phones: Phone[] = [];
    const crashes: string[] = [];
    await use(
      async ({
        locale = 'en',
        now = NOW,
        textScale = usual.textScale,
        context,
        at = server,
      } = {}) => {
        const browserContext = await browser.newContext({
          locale: locale === 'ar' ? 'ar-EG' : 'en-GB',
          ...usual.context,
          ...context,
        });
        const page = await browserContext.newPage();
        await tapLikeAThumb(page);
        page.on('pageerror', error => crashes.push(error.message));
        if (textScale) {
          const devtools = await browserContext.newCDPSession(page);
          await devtools.send('Page.setFontSizes', {
            fontSizes: {standard: Math.round(16 * textScale)},
          });
        }
        await page.clock.setSystemTime(new Date(now));
        await page.goto(at.url);
        phones.push(new Phone(page, locale, at.printed));
        return phones.at(-1)!;
      },
    );
    await Promise.all(phones.map(({page}) => page.context().close()));
    expect(crashes.filter(message => !REFUSED_PLAY.test(message))).toEqual([]);
  },

  async newMember({server}, use) {
    await use(async (changes = [], email = newEmail()) => {
      const member = await server.signIn(email);
      await member.call('PATCH', '/account', {disclaimerAccepted: true});
      const all = changes.some(({kind}) => kind === 'profile')
        ? changes
        : [profile(), ...changes];
      for (let from = 0; from < all.length; from += 500) {
        expect(
          (await member.sync(all.slice(from, from + 500))).rejected,
        ).toEqual([]);
      }
      return member;
    });
  },

  async phoneOf({newPhone}, use) {
    await use(async (member, options) => {
      const phone = await newPhone(options);
      await member.call('PATCH', '/account', {locale: phone.locale});
      await phone.signIn(member.user.email);
      await expect(phone.id('calorie-card')).toBeVisible();
      // Today shows a moment before the download is stored.
      await expect
        .poll(async () => (await phone.stored())['diary/head'])
        .toContain('"caughtUp":true');
      return phone;
    });
  },
});
