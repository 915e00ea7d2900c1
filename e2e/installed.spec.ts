import {
  appendFile,
  cp,
  mkdtemp,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {WITHOUT_MODEL} from '../apps/server/test/serverProcess';
import {beginMeal, fillMeal, saveMeal} from './support/meals';
import {test} from './support/ownServer';
import {meal, profile, TODAY} from './support/records';
import {expect, WEB_DIR} from './support/test';

async function installedPhone(server, phoneOf) {
  const member = await server.signIn();
  await member.call('PATCH', '/account', {disclaimerAccepted: true});
  await member.sync([profile()]);
  const phone = await phoneOf(member, {
    at: server,
    context: {serviceWorkers: 'allow'},
  });
  await expect
    .poll(() =>
      phone.page.evaluate('Boolean(navigator.serviceWorker.controller)'),
    )
    .toBe(true);
  return {phone, member};
}

test('with the server stopped the app opens, logs a meal from search, and syncs when the server returns', async ({
  runServer,
  phoneOf,
}) => {
  const server = await runServer({}, WITHOUT_MODEL);
  const {phone, member} = await installedPhone(server, phoneOf);
  const manifest = await (
    await phone.page.request.get(`${server.url}/manifest.webmanifest`)
  ).json();
  expect(manifest).toMatchObject({
    display: 'standalone',
    start_url: '/',
    icons: {length: 3},
  });
  await server.stop();

  await phone.page.reload();
  await beginMeal(phone, 'search');
  await phone.field('foods:meal.label').fill('banana');
  await phone.id('food-row').first().click();
  await phone.id('save-meal').click();
  await expect(phone.id('eaten')).toHaveText(/^[1-9]/);
  const cached = await phone.page.evaluate(
    'caches.keys().then(([name]) => caches.open(name)).then(cache => cache.keys()).then(all => all.map(({url}) => new URL(url).pathname))',
  );
  expect(
    cached.filter(path => !/^\/(assets\/|icon|index|manifest)/.test(path)),
  ).toEqual([]);

  await runServer({}, WITHOUT_MODEL);
  await phone.synced();
  expect(
    (await member.pullAll()).find(({kind}) => kind === 'meal').record.name,
  ).toMatch(/banana/i);
});

test('a new release waits under an open form, and takes over at the next start', async ({
  runServer,
  phoneOf,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'rifq-web-'));
  await cp(WEB_DIR, folder, {recursive: true});
  const {phone} = await installedPhone(
    await runServer({WEB_DIR: folder}, WITHOUT_MODEL),
    phoneOf,
  );
  await beginMeal(phone, 'hand');
  await fillMeal(phone, {name: 'Ful'});

  const worker = join(folder, 'sw.js');
  await appendFile(join(folder, 'index.html'), '<meta name="next-release">');
  await writeFile(
    worker,
    (await readFile(worker, 'utf8')).replace(
      /index\.html",revision:"/,
      '$&next',
    ),
  );
  const isWaiting =
    'navigator.serviceWorker.ready.then(one => one.update()).then(one => Boolean(one.waiting))';
  await expect.poll(() => phone.page.evaluate(isWaiting)).toBe(true);
  await expect(phone.id('meal-name')).toHaveValue('Ful');

  const {page} = phone;
  const {origin} = new URL(page.url());
  await page.addInitScript(
    "if (location.search === '?stuck') ServiceWorker.prototype.postMessage = () => {}",
  );
  await page.goto(`${origin}/?stuck`);
  await expect(phone.id('calorie-card')).toBeVisible();
  await expect(page.locator('[name=next-release]')).toHaveCount(0);

  const devtools = await page.context().newCDPSession(page);
  await devtools.send('ServiceWorker.enable');
  await expect(async () => {
    // Browsers stop an idle worker, except under automation.
    await devtools.send('ServiceWorker.stopAllWorkers');
    await page.goto(origin, {waitUntil: 'commit'});
    await expect(phone.id('calorie-card')).toBeVisible();
    expect(await page.locator('[name=next-release]').count()).toBe(1);
  }).toPass();
  await rm(folder, {recursive: true});
});

test('Back and reload stay in the app and in place', async ({
  newMember,
  phoneOf,
  server,
}) => {
  const phone = await phoneOf(await newMember([meal()]));
  const {page} = phone;
  await expect(page).toHaveURL(/\/app\/today$/);
  await phone.id('water-card').click();
  await expect(page).toHaveURL(/\/app\/water$/);
  await page.reload();
  await expect(phone.id('water-summary')).toBeVisible();
  await phone.look('water-reloaded');
  await page.goBack();

  await beginMeal(phone, 'hand');
  await fillMeal(phone, {name: 'Ful', kcal: '300'});
  await page.goBack();
  await phone.button('leave.stay').click();
  await expect(page).toHaveURL(/\/app\/new-meal/);
  expect(page.url()).not.toContain('Ful');
  await saveMeal(phone, 750);

  for (const path of [
    '',
    'nowhere',
    'meals?day=soon',
    'water?day=2999-01-01',
    `edit-meal?day=${TODAY}&mealId=gone`,
    'edit-meal',
  ]) {
    await page.goto(`${server.url}/app/${path}`);
    await expect(
      phone.id('calorie-card').or(phone.button('back')),
      path,
    ).toBeVisible();
  }
});

test('a browser with the first release’s store upgrades, and sends its unsent entry', async ({
  newMember,
  phoneOf,
  server,
}) => {
  const member = await newMember();
  const phone = await phoneOf(member);
  const store = JSON.parse(
    await readFile('apps/mobile/test/diary/first-store.json', 'utf8'),
  );
  Object.assign(store['diary/head'], {
    ownerId: member.user.id,
    cursor: (await member.sync([])).cursor,
  });
  await phone.page.goto(`${server.url}/icon.png`);
  await phone.page.evaluate(`new Promise(resolve => {
    indexedDB.open('rifq').onsuccess = ({target: {result: database}}) => {
      const writing = database.transaction('entries', 'readwrite');
      for (const [key, value] of Object.entries(${JSON.stringify(store)}))
        writing.objectStore('entries').put(JSON.stringify(value), key);
      writing.oncomplete = () => resolve();
    };
  })`);

  await phone.page.goto(server.url);
  await expect(phone.id('eaten')).toHaveText('450');
  await expect(phone.id('calorie-card')).toContainText('2,759');
  await expect(phone.id('water-card')).toContainText('1 cup');
  await phone.synced();
  expect((await member.pullAll()).at(-1)).toMatchObject({
    kind: 'water',
    record: {ml: 250},
  });
});
