import {expect, type Page} from '@playwright/test';
import type {Locale} from '@wellness/core';
import axe from 'axe-core';
import {createFormats, createTranslator} from './appWords';

/** One browser at phone size. Controls are found by the words that the user sees. */
export class Phone {
  t!: (key: string, values?: object) => string;
  formats!: ReturnType<typeof createFormats>;
  private readonly conventions: object;

  constructor(
    readonly page: Page,
    public locale: Locale,
    public terminal: string[],
  ) {
    this.conventions =
      locale === 'ar'
        ? {region: 'EG', has24Hours: false}
        : {region: 'GB', has24Hours: true};
    this.reads(locale);
  }

  /** Says which language the app is now expected to show. */
  reads(locale: Locale) {
    const digits = locale === 'ar' ? 'arabic' : 'latin';
    this.locale = locale;
    this.t = createTranslator(locale, () => digits).t as any;
    this.formats = createFormats(locale, digits, this.conventions);
  }

  role(role: Parameters<Page['getByRole']>[0], key: string, values?: object) {
    return this.page.getByRole(role, {name: this.t(key, values), exact: true});
  }

  button = (key: string, values?: object) => this.role('button', key, values);
  field = (key: string, values?: object) => this.role('textbox', key, values);
  id = (testId: string) =>
    this.page.getByTestId(testId).filter({visible: true});

  text = (key: string, values?: object) =>
    this.page.getByText(this.t(key, values)).filter({visible: true});

  /** A row or option, which has more words than its label. */
  row(key: string, role: 'button' | 'radio' | 'switch' = 'button') {
    return this.page
      .getByRole(role)
      .filter({has: this.page.getByText(this.t(key), {exact: true})});
  }

  openTab = (tab: string) => this.role('tab', `tabs.${tab}`).click();
  back = () => this.button('back').click();
  setOffline = (offline: boolean) => this.page.context().setOffline(offline);

  /** Moves the clock, then brings the app back to the front. */
  async resumeAt(time: string) {
    await this.page.clock.setSystemTime(new Date(time));
    await this.resume();
  }

  /** Sends the app to the background and brings it back. */
  resume = () =>
    this.page.evaluate(`
      Object.defineProperty(document, 'visibilityState', {value: 'hidden', configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
      delete document.visibilityState;
      document.dispatchEvent(new Event('visibilitychange'));
    `);

  async signIn(email: string, asTyped = (code: string) => code) {
    await this.field('signIn:email').fill(email);
    const seen = this.terminal.length;
    await this.button('signIn:requestCode').click();
    const printed = () =>
      this.terminal
        .slice(seen)
        .find(line => line.includes(`for ${email.trim().toLowerCase()}:`));
    await expect.poll(printed).toBeDefined();
    await this.field('signIn:code').fill(
      asTyped(printed()!.split(' ').at(-1)!),
    );
    await this.button('signIn:signIn').click();
  }

  /** Everything in the phone's store, by key. */
  stored(): Promise<Record<string, string>> {
    return this.page.evaluate(`new Promise(resolve => {
      indexedDB.open('rifq').onsuccess = ({target: {result: database}}) => {
        const entries = database.transaction('entries').objectStore('entries');
        const [keys, values] = [entries.getAllKeys(), entries.getAll()];
        values.onsuccess = () => resolve(Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]])));
      };
    })`);
  }

  /** Waits until the server has every write. */
  async synced() {
    await expect
      .poll(
        async () =>
          JSON.parse((await this.stored())['diary/head']!).unsentByPage,
      )
      .toEqual({});
  }

  /** Fails on a serious accessibility fault. With SHOTS set to a folder, it also saves a picture. */
  async look(name: string) {
    await this.page.evaluate(
      'document.getAnimations().forEach(one => one.effect.getTiming().iterations > 1 || one.finish())',
    );
    if (process.env.SHOTS) {
      await this.page.waitForTimeout(300);
      await this.page.screenshot({
        path: `${process.env.SHOTS}/${name}-${this.locale}.png`,
      });
    }
    await this.page.evaluate(`if (!window.axe) {${axe.source}}`);
    const {violations} = await this.page.evaluate<axe.AxeResults>(
      'axe.run({resultTypes: ["violations"], preload: false})',
    );
    const serious = violations.filter(
      ({impact}) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(
        serious.flatMap(({id, nodes}) =>
          nodes.map(
            node => `${id}: ${node.html.replace(/ class="[^"]*"/g, '')}`,
          ),
        ),
        name,
      )
      .toEqual([]);
  }
}
