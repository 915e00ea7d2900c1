import {newEmail} from '../apps/server/test/client';
import {WITHOUT_MODEL} from '../apps/server/test/serverProcess';
import {acceptDisclaimer} from './support/onboarding';
import {test} from './support/ownServer';
import {meal, profile} from './support/records';
import {expect} from './support/test';

test('when a restore loses an account, its phone brings the diary back', async ({
  runServer,
  phoneOf,
}, {outputDir}) => {
  const email = newEmail();
  const TOKEN_SECRET = 'a secret that outlives the database';
  const before = await runServer({TOKEN_SECRET}, WITHOUT_MODEL);
  const member = await before.signIn(email);
  await member.call('PATCH', '/account', {disclaimerAccepted: true});
  await member.sync([profile(), meal(), meal({date: '2026-03-01'})]);
  const phone = await phoneOf(member, {at: before});

  const restored = await runServer(
    {TOKEN_SECRET, DATA_DIR: outputDir},
    WITHOUT_MODEL,
  );
  phone.terminal = restored.printed;
  await phone.page.reload();
  await phone.signIn(email);
  await acceptDisclaimer(phone);
  await expect(phone.id('eaten')).toHaveText('450');
  await phone.synced();
  const kept = await (await restored.signIn(email)).pullAll();
  expect(kept.filter(({kind}) => kind === 'meal')).toHaveLength(2);
});
