import type {Request, Route} from '@playwright/test';
import {
  amountWords,
  GRAMS,
  nutrientsFor,
  sum,
  totalNutrients,
  unitName,
  type Locale,
} from '@wellness/core';
import {drawPizza} from './mealsPictures';
import type {Phone} from './Phone';
import {expect, test as base} from './test';

const FOODS = {
  koshari: ['Koshari', 'كشري', 160, 350, 'plate'],
  mujaddara: ['Mujaddara', 'مجدّرة', 140, 300, 'plate'],
  lentils: ['Rice with lentils', 'أرز بالعدس', 130, 320, 'plate'],
  salad: ['Green salad', 'سلطة خضراء', 20, 100, 'bowl'],
  bread: ['Baladi bread', 'عيش بلدي', 250, 90, 'loaf'],
  laban: ['Laban', 'لبن رائب', 40, 250, 'glass'],
} as const;
type FoodId = keyof typeof FOODS;

export const foodName = (id: FoodId, locale: Locale) =>
  FOODS[id][locale === 'ar' ? 1 : 0];

/** A stand-in's estimate. Koshari comes to 560 kcal, and `main` says more about the first food. */
export function estimateOf(
  locale: Locale,
  ids: FoodId[] = ['koshari'],
  main: object = {},
) {
  const weigh = (id: FoodId, place = 0) => ({
    id,
    name: foodName(id, locale),
    fdcId: null,
    per100g: {kcal: FOODS[id][2], proteinG: 5, carbsG: 27, fatG: 3.4},
    portions: [{unit: FOODS[id][4], name: '', grams: FOODS[id][3]}],
    grams: FOODS[id][3],
    at: {x: 0.25 + place / 5, y: 0.5},
  });
  const [first, ...sides] = ids.map(weigh);
  const alternatives = [weigh('mujaddara'), weigh('lentils')];
  const items = [{...first, alternatives, ...main}, ...sides];
  const total = totalNutrients(
    items.map(item => nutrientsFor(item.per100g, item.grams)),
  );
  return {
    name: first.name,
    ...total,
    kcalLow: 0.75 * total.kcal,
    kcalHigh: 1.25 * total.kcal,
    grams: sum(items.map(item => item.grams)),
    items,
    maybe: [weigh('laban', 3)],
  };
}

type Reply = object | ((route: Route) => unknown);

/** Answers uploads with `replies` in turn, repeating the last. Returns the list that the uploads are added to. */
export async function standInAnalyser(phone: Phone, ...replies: Reply[]) {
  const uploads: Request[] = [];
  await phone.page.route('**/meals/analyze*', async route => {
    const reply = replies[uploads.length] ?? replies.at(-1);
    uploads.push(route.request());
    await (typeof reply === 'function'
      ? reply(route)
      : route.fulfill({json: reply}));
  });
  return uploads;
}

export async function beginMeal(phone: Phone, by: 'photo' | 'search' | 'hand') {
  await phone.id('add-meal').click();
  await phone.id(`meal-by-${by}`).click();
}

export async function pickFromGallery(phone: Phone, file?: Buffer) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.button('meals:camera.gallery').click(),
  ]);
  await chooser.setFiles({
    name: 'private-name.jpg',
    mimeType: 'image/jpeg',
    buffer: file ?? (await drawPizza()),
  });
}

export async function sendPhoto(phone: Phone, file?: Buffer) {
  await beginMeal(phone, 'photo');
  await pickFromGallery(phone, file);
}

export const chooseUnit = (phone: Phone, unit: string) =>
  phone.page
    .getByRole('radio', {name: unitName(unit, phone.locale), exact: true})
    .click();

export const amountIn = ({locale}: Phone, count: number, unit: string) =>
  amountWords({count, unit}, locale, locale === 'ar' ? 'arabic' : 'latin');

export async function fillMeal(phone: Phone, typed: Record<string, string>) {
  for (const [field, text] of Object.entries(typed)) {
    const input = phone.id(`meal-${field}`);
    await phone.id('meal-name').waitFor();
    if (field === 'grams' && !(await input.isVisible()))
      await chooseUnit(phone, GRAMS);
    await input.fill(text);
  }
}

export async function expectFigures(
  phone: Phone,
  figures: Record<string, number>,
) {
  for (const [field, value] of Object.entries(figures)) {
    await expect(phone.id(`meal-${field}`)).toHaveValue(
      phone.formats.editable(value),
    );
  }
}

/** Saves the form, and expects the day's total on the screen that it returns to. */
export async function saveMeal(phone: Phone, dayTotal: number) {
  await phone.id('save-meal').click();
  await expect(phone.id('eaten')).toHaveText(phone.formats.number(dayTotal));
  // The total shows first. The form goes once the meal is stored.
  await expect(phone.page.getByTestId('save-meal')).toHaveCount(0);
  await expect(phone.page).not.toHaveURL(/-meal\b/);
}

interface Diner {
  phone: Phone;
  member: any;
  /** The server's records of a kind, once the phone has synced. */
  kept: (kind?: string) => Promise<any[]>;
}

export const test = base.extend<{
  /** A phone at Home whose user has agreed to photo analysis, unless `consent` is false. */
  newDiner: (options?: {
    locale?: Locale;
    consent?: boolean;
    changes?: object[];
    now?: string;
  }) => Promise<Diner>;
}>({
  async newDiner({newMember, phoneOf}, use) {
    await use(async ({consent = true, changes, ...options} = {}) => {
      const member = await newMember(changes);
      if (consent) await member.consent();
      const phone = await phoneOf(member, options);
      async function kept(kind = 'meal') {
        await phone.synced();
        return (await member.pullAll())
          .filter(change => change.kind === kind)
          .map(change => change.record);
      }
      return {phone, member, kept};
    });
  },
});
