import {beforeEach, expect, test} from 'vitest';
import {outcome} from '../client';
import {serverForFile} from './servers';

const HOUR = 3_600_000;
const server = serverForFile();
let member;

beforeEach(async () => void (member = await server.signIn()));

const patch = fields => member.call('PATCH', '/account', fields);
const hoursAgo = hours => new Date(Date.now() - hours * HOUR).toISOString();

test.each([
  ['made before the grant', 2, 2, true],
  ['made after the grant', 0.5, 0.5, false],
  ['from a phone whose clock was then set back', 0, 2, false],
  ['from a phone whose clock was then set forward', 2, 0.5, false],
])('a revocation that waited, %s', async (_when, age, notBefore, aiConsent) => {
  await member.consent();
  await server.pool.query('UPDATE users SET ai_consent_at = $1 WHERE id = $2', [
    hoursAgo(1),
    member.user.id,
  ]);
  const decided = {msAgo: age * HOUR, notBefore: hoursAgo(notBefore)};
  expect((await patch({aiConsent: false, decided})).body).toMatchObject({
    aiConsent,
  });
});

test('a revocation always ends the grant that its phone knew of', async () => {
  const {aiConsentAt} = (await member.consent()).body;
  const decided = {msAgo: HOUR, notBefore: aiConsentAt};
  expect((await patch({aiConsent: false, decided})).body.aiConsent).toBe(false);
});

test('a grant that a later refusal has overtaken is refused', async () => {
  const {version} = (await server.call('GET', '/meals/disclosure')).body;
  const grant = ({aiConsentTurn}) =>
    patch({aiConsent: true, disclosureVersion: version, aiConsentTurn});
  const {body} = await patch({aiConsent: false, declined: true});
  expect(outcome(await grant(member.user))).toBe('409 consent_changed');
  expect((await grant(body)).body.aiConsent).toBe(true);
});

test('a grant that is taken back leaves the user as never asked', async () => {
  await member.consent();
  expect((await patch({aiConsent: false, declined: true})).body).toMatchObject({
    aiConsent: false,
    aiConsentAt: null,
    aiConsentRevokedAt: null,
  });
});
