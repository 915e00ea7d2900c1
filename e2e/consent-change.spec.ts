import {once} from 'node:events';
import {createServer} from 'node:http';
import {WITHOUT_MODEL} from '../apps/server/test/serverProcess';
import {beginMeal, pickFromGallery} from './support/meals';
import {test} from './support/ownServer';
import {profile} from './support/records';
import {expect} from './support/test';

const RECIPIENT = 'The clinic’s own vision server.';

test('when the operator changes who receives photos, none leaves until the user agrees again, even with the clock set back', async ({
  runServer,
  phoneOf,
}) => {
  let received = 0;
  const vision = createServer((_request, response) => {
    received++;
    response.writeHead(500).end();
  });
  await once(vision.listen(0, '127.0.0.1').unref(), 'listening');

  const before = await runServer({}, WITHOUT_MODEL);
  const member = await before.signIn();
  await member.call('PATCH', '/account', {disclaimerAccepted: true});
  await member.sync([profile()]);
  await member.consent();
  const phone = await phoneOf(member, {at: before});
  await beginMeal(phone, 'photo');

  await runServer(
    {
      VISION_URL: `http://127.0.0.1:${(vision.address() as any).port}/v1`,
      VISION_MODEL: 'any',
      VISION_RECIPIENT: RECIPIENT,
      VISION_RETENTION: 'It is kept for one day.',
    },
    WITHOUT_MODEL,
  );
  await phone.page.clock.setSystemTime(new Date('2027-02-09T12:00:00Z'));
  let uploads = 0;
  phone.page.on('request', request => {
    if (request.url().includes('/meals/analyze')) uploads++;
  });
  await pickFromGallery(phone);
  await expect(
    phone.text('meals:failures.consent_required.title'),
  ).toBeVisible();
  await phone.button('meals:ways.review').click();
  await expect(phone.text('privacy:ask.whyAgain')).toBeVisible();
  await expect(phone.page.getByText(RECIPIENT)).toBeVisible();
  await phone.look('consent-again');
  expect(uploads).toBe(0);

  await phone.button('privacy:ask.agree').click();
  await expect.poll(() => received).toBe(1);
  vision.close();
});
