import {changeKey} from '@wellness/core';
import fc from 'fast-check';
import {beforeEach, expect, test} from 'vitest';
import {outcome} from '../client';
import {serverForFile} from './servers';
import {at, deletionOf, edited, meal, mood, water} from '../samples';

const server = serverForFile();
const cups = length => Array.from({length}, () => water());
const keyed = changes =>
  Object.fromEntries(changes.map(change => [changeKey(change), change]));
let member;
beforeEach(async () => void (member = await server.signIn()));

test('a record comes back as sent, on the phone’s own day', async () => {
  const lateSupper = meal({
    date: '2027-02-10',
    createdAt: '2027-02-09T22:30:00.000Z',
  });
  const {cursor} = await member.sync([lateSupper]);
  expect(await member.pullAll()).toEqual([lateSupper]);
  expect(await member.sync([], cursor)).toEqual({
    cursor,
    changes: [],
    rejected: [],
    more: false,
    restarted: false,
    user: member.user,
  });
});

test('each kind is accepted with only its required fields', async () => {
  const date = '2027-02-10';
  const changes = Object.entries({
    profile: {
      sex: 'male',
      birthDate: '1997-01-01',
      heightCm: 180,
      weightKg: 80,
      activity: 'moderate',
      goal: 'maintain',
      waterGoalMl: 2000,
    },
    water: {id: 'cup', date, ml: 250},
    mood: {id: 'face', date, mood: 4},
    workoutProgress: {workoutId: 'w', watchedSec: 12.5, completed: false},
    achievement: {id: 'badge', code: 'first_meal', earnedAt: at(0)},
    reminder: {category: 'water', enabled: true, times: ['09:00']},
  }).map(([kind, record]) => ({kind, record}));
  changes.push({kind: 'meal', record: {id: 'lunch'}, deleted: true});
  expect((await member.sync(changes)).rejected).toEqual([]);
  expect(await member.pullAll()).toMatchObject(changes);
});

test('a replay changes nothing', async () => {
  const gone = water();
  const changes = [meal(), ...cups(3), gone, deletionOf(gone)];
  const replies = await Promise.all(
    Array.from({length: 6}, () => member.sync(changes)),
  );
  expect(new Set(replies.map(({cursor}) => cursor)).size).toBe(1);
  expect((await member.sync(changes, replies[0].cursor)).changes).toEqual([]);
  expect(await member.pullAll()).toHaveLength(5);
});

test('the later edit wins, and the loser is told', async () => {
  const first = meal();
  const later = edited(first, {kcal: 500, updatedAt: at(9)});
  const {cursor} = await member.sync([first, later]);
  expect(
    await member.sync([edited(first, {kcal: 1, updatedAt: at(5)})], cursor),
  ).toMatchObject({cursor, changes: [later]});
});

test('a delete beats a later edit, even when it arrives before the record', async () => {
  const lunch = meal({updatedAt: at(30)});
  const {cursor} = await member.sync([deletionOf(lunch)]);
  expect((await member.sync([lunch], cursor)).changes).toEqual([
    deletionOf(lunch),
  ]);
});

test('a day has one mood', async () => {
  const second = mood({mood: 2, updatedAt: at(1)});
  await member.sync([mood()]);
  await member.sync([second]);
  expect(await member.pullAll()).toEqual([second]);
});

test('watched spans merge, and completion never reverts', async () => {
  const progress = fields => ({
    kind: 'workoutProgress',
    record: {workoutId: 'w', watchedSec: 10, ...fields},
  });
  const {cursor} = await member.sync([
    progress({spans: [[0, 10]], completed: true, updatedAt: at(0)}),
  ]);
  const {changes} = await member.sync(
    [progress({spans: [[5, 15]], completed: false, updatedAt: at(1)})],
    cursor,
  );
  expect(changes).toMatchObject([
    {record: {spans: [[0, 15]], watchedSec: 15, completed: true}},
  ]);
});

test('a bad change is named and blocks no other', async () => {
  const [lunch, cup] = [meal({name: 'م'.repeat(200)}), water()];
  const {cursor} = await member.sync([lunch]);
  const reply = await member.sync(
    [
      meal({id: 'heavy', kcal: 5001}),
      meal({id: 'long', name: 'x'.repeat(201)}),
      cup,
      edited(lunch, {date: '2027-02-11', updatedAt: at(1)}),
      {kind: 'steps', record: {id: 'walk'}},
      null,
    ],
    cursor,
  );
  expect(reply.rejected).toMatchObject([
    {
      index: 0,
      id: 'heavy',
      code: 'invalid_record',
      message: expect.stringContaining('5000'),
    },
    {
      index: 1,
      id: 'long',
      code: 'invalid_record',
      message: expect.stringContaining('200'),
    },
    {index: 3, id: lunch.record.id, code: 'date_changed'},
    {index: 4, id: 'walk', code: 'unknown_kind'},
    {index: 5, id: null, code: 'invalid_change'},
  ]);
  expect(keyed(reply.changes)).toEqual(keyed([lunch, cup]));
  expect(await member.pullAll()).toEqual([lunch, cup]);
});

test('a suggestion can be dismissed again on a later day', async () => {
  const once = {
    kind: 'dismissal',
    record: {id: 'steps', date: '2027-02-10', times: 1, updatedAt: at(0)},
  };
  const twice = edited(once, {date: '2027-02-20', times: 2, updatedAt: at(1)});
  await member.sync([once]);
  expect(await member.sync([twice])).toMatchObject({
    rejected: [],
    changes: [twice],
  });
});

test('one user can neither read nor change another’s records', async () => {
  const lunch = meal();
  const {cursor} = await member.sync([lunch]);
  const other = await server.signIn();
  expect(await other.pullAll(cursor)).toEqual([]);
  await other.sync([
    edited(lunch, {kcal: 1, userId: member.user.id, updatedAt: at(9)}),
    deletionOf(lunch),
  ]);
  expect(await member.pullAll()).toEqual([lunch]);
});

test('a long history comes in pages, with writes between them', async () => {
  const history = cups(1000);
  await member.sync(history.slice(0, 500));
  await member.sync(history.slice(500));
  const late = [deletionOf(history[0]), water()];
  const first = await member.sync(late);
  expect(first.more).toBe(true);
  expect(first.changes).toHaveLength(500);
  expect(first.changes[0]).toEqual(late[0]);
  expect(await member.pullAll(first.cursor)).toEqual([
    ...history.slice(500),
    ...late,
  ]);
});

test('no write slips behind the cursor of a phone that pulls meanwhile', async () => {
  const written = cups(120);
  const phones = await Promise.all(
    [0, 1, 2, 3, 4, 5].map(async phone => {
      const state = {cursor: null, seen: []};
      for (const cup of written.slice(phone * 20, phone * 20 + 20)) {
        const {cursor, changes} = await member.sync([cup], state.cursor);
        state.cursor = cursor;
        state.seen.push(...changes);
      }
      return state;
    }),
  );
  for (const {cursor, seen} of phones) {
    seen.push(...(await member.pullAll(cursor)));
    expect(seen).toHaveLength(written.length);
    expect(keyed(seen)).toEqual(keyed(written));
  }
});

test('a cursor that this database never gave starts the pull again', async () => {
  const cup = water();
  const {cursor} = await member.sync([cup]);
  for (const strange of [
    'abc.1.1',
    cursor.replace(/\.1\.1$/, '.2.2'),
    'nonsense',
    '\0',
  ]) {
    expect(await member.sync([], strange)).toMatchObject({
      cursor,
      restarted: true,
      changes: [cup],
    });
  }
});

test('a call holds 500 changes and 1 MB', async () => {
  const many = await member.call('POST', '/sync', {changes: cups(501)});
  expect(outcome(many)).toBe('400 invalid_request');
  expect(many.body.error.message).toContain('500');
  const large = await member.call('POST', '/sync', {
    changes: [water({note: 'x'.repeat(2 ** 20)})],
  });
  expect(large.status).toBe(413);
  expect(large.body.error.message).toContain('1 MB');
  expect(await member.pullAll()).toEqual([]);
});

test('the order and batching of changes never matter', async () => {
  const change = fc
    .record({
      id: fc.constantFrom('a', 'b', 'c'),
      kcal: fc.nat(3),
      minute: fc.nat(2),
      action: fc.nat(5),
    })
    .map(({id, kcal, minute, action}) => {
      if (action === 0) return deletionOf(meal({id}));
      return action < 3
        ? mood({id, mood: kcal + 1, updatedAt: at(minute)})
        : meal({id, kcal, updatedAt: at(minute)});
    });
  await fc.assert(
    fc.asyncProperty(fc.array(change), async changes => {
      const [together, apart] = [await server.signIn(), await server.signIn()];
      await together.sync(changes);
      for (const one of changes.toReversed()) await apart.sync([one]);
      expect(keyed(await apart.pullAll())).toEqual(
        keyed(await together.pullAll()),
      );
    }),
    {numRuns: 25},
  );
});

test('records sent with no time apply in order, and a replay changes nothing', async () => {
  const reminder = fields => ({
    kind: 'reminder',
    record: {category: 'water', times: ['09:00'], ...fields},
  });
  const [on, off] = [reminder({enabled: true}), reminder({enabled: false})];
  const {cursor} = await member.sync([on, off]);
  expect(await member.pullAll()).toMatchObject([off]);
  expect(await member.sync([off], cursor)).toMatchObject({cursor, changes: []});

  await member.sync([
    reminder({enabled: true, updatedAt: '2999-01-01T00:00:00Z'}),
  ]);
  await member.sync([off]);
  expect(await member.pullAll()).toMatchObject([off]);
});

test('a time to come counts as its arrival, and its replay wins nothing', async () => {
  const fast = mood({mood: 1, updatedAt: '2999-01-01T00:00:00Z'});
  await member.sync([fast]);
  await member.sync([
    mood({mood: 5, updatedAt: new Date(Date.now() + 1).toISOString()}),
  ]);
  await member.sync([fast]);
  expect(await member.pullAll()).toMatchObject([{record: {mood: 5}}]);
});

test('two versions with one time that differ only inside a field have one winner', async () => {
  const versions = [1, 2].map(count =>
    meal({id: 'eggs', amount: {count, unit: 'egg'}}),
  );
  const other = await server.signIn();
  for (const version of versions) await member.sync([version]);
  for (const version of versions.toReversed()) await other.sync([version]);
  expect(await other.pullAll()).toEqual(await member.pullAll());
});

test('a record that is keyed by date can be deleted and set again', async () => {
  const again = mood({mood: 2, updatedAt: at(2)});
  await member.sync([mood(), deletionOf(mood())]);
  expect(await member.pullAll()).toMatchObject([{deleted: true}]);
  await member.sync([again]);
  expect(await member.pullAll()).toEqual([again]);
});

test('unknown fields are kept, within a limit', async () => {
  const noted = water({note: {with: ['lemon']}});
  const {rejected} = await member.sync([
    noted,
    water({note: 'x'.repeat(4000)}),
    water({note: '\0'}),
  ]);
  expect(rejected).toMatchObject(
    [1, 2].map(index => ({index, code: 'invalid_record'})),
  );
  expect(await member.pullAll()).toEqual([noted]);
});
