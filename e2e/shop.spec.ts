import {DEVICES, deviceTest, readDevice} from './support/deviceTest';
import type {Phone} from './support/Phone';
import {expect, test} from './support/test';

const ORDERS = {
  en: 'Hello, I would like to order: Water bottle (45 SAR)',
  ar: 'مرحبًا، أودّ طلب: قارورة ماء (45 SAR)',
};

async function openShop(phone: Phone) {
  await phone.openTab('Profile');
  await phone.row('profile:shop').click();
}

for (const {os, locale} of DEVICES) {
  deviceTest(
    `an order opens WhatsApp, or is copied when it is missing (${os}, ${locale})`,
    async ({newMember, deviceOf}) => {
      const phone = await deviceOf(await newMember(), {os, locale});
      await openShop(phone);
      const bottle = phone.id('product').first();
      await expect(bottle).toContainText(phone.t('shop:sample'));
      await bottle.getByRole('button').click();
      expect(await readDevice(phone, 'links.opened')).toEqual([
        `whatsapp://send?phone=12025550123&text=${encodeURIComponent(ORDERS[locale])}`,
      ]);

      await phone.page
        .context()
        .grantPermissions(['clipboard-read', 'clipboard-write']);
      await phone.page.evaluate('device.links.handled = false');
      await bottle.getByRole('button').click();
      await expect(phone.page.getByText('+12025550123')).toBeVisible();
      expect(await phone.page.evaluate('navigator.clipboard.readText()')).toBe(
        ORDERS[locale],
      );
      await phone.look('shop');
    },
  );
}

test('the shop recovers from being offline and from an error', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(await newMember());
  await phone.setOffline(true);
  await openShop(phone);
  await expect(phone.id('offline-banner')).toHaveText(phone.t('shop:offline'));
  await phone.look('shop-offline');

  await phone.page.route('**/products', route => route.fulfill({status: 500}));
  await phone.setOffline(false);
  await expect(phone.text('shop:failed')).toBeVisible();
  await phone.page.unroute('**/products');
  await phone.button('retry').click();

  await phone.page.evaluate(
    'void (window.open = url => (window.opened = url))',
  );
  await phone.button('shop:order').first().click();
  expect(await phone.page.evaluate('window.opened')).toBe(
    `https://wa.me/12025550123?text=${encodeURIComponent(ORDERS.en)}`,
  );

  await phone.page.route('**/products', route =>
    route.fulfill({json: {products: []}}),
  );
  await phone.page.reload();
  await expect(phone.text('shop:empty')).toBeVisible();
  await phone.look('shop-empty');
});
