import {expect} from 'vitest';
import {outcome} from './client';
import {meal, water} from './samples';

/** People who have all consented. After a backup, each but the bystander takes something back. */
export async function signInPeople(first) {
  const all = [];
  while (all.length < 4) {
    all.push(await first.signIn());
    await all.at(-1).consent();
  }
  const [bystander, revoker, leaver, deleter] = all;
  const lostPhone = await first.signIn(bystander.user.email);
  const {cursor} = await bystander.sync([meal({name: '"كشري"\\ 🍲'}), water()]);
  const diary = await bystander.pullAll();

  async function withdraw(server) {
    const as = ({accessToken}) => server.withToken(accessToken);
    await as(revoker).call('PATCH', '/account', {aiConsent: false});
    await as(deleter).call('DELETE', '/account');
    await as(bystander).call('DELETE', '/account/sessions/others');
    await server.call('POST', '/auth/sign-out', leaver);
  }

  async function expectWithdrawalsHold(server) {
    const as = ({accessToken}) => server.withToken(accessToken);
    const replies = [
      await as(revoker).call('POST', '/meals/analyze', Buffer.from('photo')),
      await as(deleter).call('GET', '/account'),
      await as(lostPhone).call('GET', '/account'),
      await as(leaver).call('GET', '/account'),
      await server.call('POST', '/auth/refresh', leaver),
      await server.call('POST', '/auth/refresh', bystander),
    ];
    expect(replies.map(outcome)).toEqual([
      '403 consent_required',
      '401 account_deleted',
      '401 session_ended',
      '401 unauthorized',
      '401 refresh_refused',
      '200',
    ]);
    expect(await as(bystander).sync([], cursor)).toMatchObject({
      restarted: false,
      changes: [],
      user: {aiConsent: true},
    });
    expect(await as(bystander).pullAll()).toEqual(diary);
  }

  return {all, bystander, revoker, diary, withdraw, expectWithdrawalsHold};
}
