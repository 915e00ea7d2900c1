import {LIMITS, waterMl} from '@wellness/core';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {newEmail} from '../../../server/test/client';
import {startTestServer} from '../../../server/test/harness';
import {
  deletionOf,
  edited,
  meal,
  mood,
  water,
} from '../../../server/test/samples';
import {unsentCount} from '../../src/diary/sync';
import {everyChange, signedInPhone} from './testPhone';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function account(phoneCount: number) {
  const email = newEmail();
  const phones: any[] = [];
  while (phones.length < phoneCount)
    phones.push(await signedInPhone(server, email));
  return [await server.signIn(email), ...phones];
}

const logOf = ({diary}) => diary.view.logs['2027-02']['2027-02-10'];

test.each([
  ['A', 0],
  ['B', 1],
])('two phones agree when %s syncs first', async (_, first) => {
  const [, ...phones] = await account(2);
  await phones[0].save(water(), water(), mood());
  await phones[1].save(water(), meal({kcal: 400}));
  for (const turn of [first, 1 - first, first]) await phones[turn].sync();
  for (const phone of phones) {
    expect(waterMl(logOf(phone))).toBe(750);
    expect(logOf(phone)).toMatchObject({mood: 4, meals: [{kcal: 400}]});
  }
});

test('a lost reply doubles nothing', async () => {
  const [member, phone] = await account(1);
  await phone.save(meal(), water(), water(), water());
  phone.loses = () => 'reply';
  await expect(phone.sync()).rejects.toThrow('Timed out');
  phone.loses = () => undefined;
  await phone.sync();
  expect((await member.pullAll()).map(({kind}) => kind)).toEqual([
    'meal',
    'water',
    'water',
    'water',
  ]);
});

test('an edit made while its record is being sent is kept', async () => {
  const [member, phone] = await account(1);
  const lunch = meal();
  await phone.save(lunch);
  phone.loses = async () => {
    phone.loses = () => undefined;
    await phone.save(edited(lunch, {kcal: 600}));
  };
  await phone.sync();
  expect(logOf(phone).meals).toMatchObject([{kcal: 600}]);
  expect(await member.pullAll()).toMatchObject([{record: {kcal: 600}}]);
});

test('a long queue goes out, and comes in, in pages', async () => {
  const [, writer, reader] = await account(2);
  await writer.save(
    ...Array.from({length: 1200}, () => meal({name: 'ك'.repeat(200)})),
  );
  await writer.sync();
  await reader.sync();
  expect(logOf(reader).meals).toHaveLength(1200);
});

test('a write that the server rejects is set aside, and blocks nothing', async () => {
  const [member, phone] = await account(1);
  const lunch = meal();
  await phone.save(lunch);
  await phone.sync();
  await phone.diary.edit(['2027-02'], edit =>
    edit.enqueue(edited(lunch, {kcal: 9000})),
  );
  await phone.save(water());
  await phone.sync();
  expect(phone.diary.view.head.setAside).toMatchObject([
    {code: 'invalid_record', change: {record: {kcal: 9000}}},
  ]);
  expect(logOf(phone).meals).toMatchObject([{kcal: 450}]);
  expect(await member.pullAll()).toHaveLength(2);
});

test('a server that does not know the cursor is sent everything again', async () => {
  const [member, phone] = await account(1);
  await phone.diary.edit(['2027-02', '2020-05'], edit => {
    edit.head.cursor = 'abc123.2.2';
    for (const change of [meal(), water({date: '2020-05-01'})])
      edit.putSynced(change);
  });
  await phone.restart();
  await phone.sync();
  expect(await member.pullAll()).toHaveLength(2);
});

test('a reply that arrives after a wipe leaves nothing behind', async () => {
  const [member, phone] = await account(1);
  await member.sync([meal()]);
  phone.loses = () => phone.diary.wipe();
  await phone.sync();
  expect(phone.storage.values).toEqual({});
});

test('only a refused refresh ends a sign-in, and the queue waits for the same user', async () => {
  const [member, phone] = await account(1);
  await phone.save(...Array.from({length: 5}, () => water()));
  await phone.spoilAccessToken();
  phone.loses = path => (path === '/auth/refresh' ? 'reply' : undefined);
  await expect(phone.sync()).rejects.toThrow('Timed out');
  expect(phone.endings).toEqual([]);

  phone.loses = () => undefined;
  await server.call('POST', '/auth/sign-out', {
    refreshToken: phone.refreshToken(),
  });
  await expect(phone.sync()).rejects.toThrow('401');
  expect(phone.endings).toEqual(['refresh_refused']);
  expect(unsentCount(phone.diary.view.head)).toBe(5);

  await phone.signIn();
  await phone.sync();
  expect(await member.pullAll()).toHaveLength(5);
});

test('a 401 is met with one refresh, and the call goes through', async () => {
  const [member, phone] = await account(1);
  await member.sync([water()]);
  await phone.spoilAccessToken();
  const paths: string[] = [];
  phone.loses = path => void paths.push(path);
  await phone.sync();
  expect(paths).toEqual(['/sync', '/auth/refresh', '/sync']);
  expect(await everyChange(phone.diary)).toHaveLength(1);
});

test('a full account keeps new entries on the phone, still takes edits and deletes, and then has room', async () => {
  const {recordsPerAccount} = LIMITS;
  onTestFinished(() => void Object.assign(LIMITS, {recordsPerAccount}));
  Object.assign(LIMITS, {recordsPerAccount: 2});
  const [member, phone] = await account(1);
  const [lunch, cup] = [meal(), water()];
  await phone.save(lunch, cup, mood());
  await phone.sync();
  expect(phone.diary.view.head).toMatchObject({
    accountFull: true,
    setAside: [],
  });
  expect(logOf(phone).mood).toBe(4);
  expect(await member.pullAll()).toHaveLength(2);

  await phone.save(edited(lunch, {kcal: 600}), deletionOf(cup));
  await phone.sync();
  await phone.sync();
  expect(phone.diary.view.head.accountFull).toBe(false);
  expect(await member.pullAll()).toMatchObject([
    {record: {kcal: 600}},
    {deleted: true},
    {kind: 'mood'},
  ]);
});
