import {changeKey, profileOn, weighInOn} from '@wellness/core';
import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {newEmail} from '../../../server/test/client';
import {startTestServer} from '../../../server/test/harness';
import {
  deletionOf,
  edited,
  meal,
  mood,
  profile,
} from '../../../server/test/samples';
import {bringBack, deleteHidden, hideRecords} from '../../src/diary/removals';
import {unsentCount} from '../../src/diary/sync';
import {movedTo} from '../../src/diary/writes';
import {firstReleasePhone} from './firstReleasePhone';
import {simulate} from './simulation';
import {signedInPhone, wait} from './testPhone';

let server;
beforeAll(async () => {
  server = await startTestServer();
  vi.useFakeTimers({toFake: ['Date']});
});
afterAll(() => {
  vi.useRealTimers();
  return server.close();
});

/** Two phones of today and one of the first release, which all hold `drafts`. */
async function phonesWith(...drafts) {
  const email = newEmail();
  const a = await signedInPhone(server, email);
  const b = await signedInPhone(server, email);
  const old: any = await signedInPhone(server, email);
  Object.assign(old, firstReleasePhone(old.exchange), {diary: undefined});
  await a.save(...drafts);
  await syncAll(a, b, old);
  return {a, b, old, email};
}

async function syncAll(...phones) {
  wait(60_000);
  for (const phone of [...phones, ...phones]) await phone.sync();
  wait(60_000);
}

const recordsOf = async (phone, wanted: string) =>
  (await phone.held())
    .flatMap(({kind, record, deleted}) =>
      kind === wanted && !deleted ? record : [],
    )
    .sort((x, y) => x.date.localeCompare(y.date));
const profileAt = async (phone, day) =>
  profileOn(await recordsOf(phone, 'profile'), day)!;
const weighIn = (date, kg) => ({kind: 'weighIn', record: weighInOn(date, kg)});

async function editProfile(phone, date, fields) {
  const from = {...(await profileAt(phone, date)), date, weighed: false};
  wait(1000);
  await phone.save({kind: 'profile', record: {...from, ...fields}, from});
}

describe.each(['A', 'B'])('when %s syncs first', first => {
  const meet = (a, b) => (first === 'A' ? syncAll(a, b) : syncAll(b, a));

  test.each(['2027-02-09', '2027-02-10', '2027-03-01'])(
    'a weigh-in on %s and four changed goals all hold',
    async day => {
      const {a, b, old} = await phonesWith(profile());
      const goals = {
        goal: 'lose',
        activity: 'light',
        waterGoalMl: 3000,
        cupMl: 330,
      };
      await editProfile(a, '2027-02-10', goals);
      wait(1000);
      await b.save(weighIn(day, 79));
      await meet(a, b);
      await old.sync();
      for (const phone of [a, b, old]) {
        expect(await profileAt(phone, '2027-03-02')).toMatchObject({
          ...goals,
          weightKg: 79,
          calorieTarget: 1934,
        });
        expect(await profileAt(phone, day)).toMatchObject({
          date: day,
          weighed: true,
        });
        expect(await profileAt(phone, '2027-02-08')).toMatchObject({
          calorieTarget: 2759,
        });
      }
    },
  );

  test.each([{name: 'Koshari'}, {}])(
    'a correction survives %j from the other phone',
    async fields => {
      const lunch = meal({kcal: 100});
      const {a, b} = await phonesWith(lunch);
      await a.save(edited(lunch, {kcal: 180}));
      wait(1000);
      await b.save(edited(lunch, fields));
      await meet(a, b);
      for (const phone of [a, b])
        expect(await recordsOf(phone, 'meal')).toMatchObject([
          {kcal: 180, ...fields},
        ]);
    },
  );

  test('two edits of what was eaten are never mixed', async () => {
    const lunch = meal({foodId: 'koshari', grams: 300});
    const {a, b} = await phonesWith(lunch);
    await a.save(edited(lunch, {foodId: 'ful-medames', grams: 230, kcal: 283}));
    wait(1000);
    await b.save(edited(lunch, {fatG: 20}));
    await meet(a, b);
    expect(await recordsOf(a, 'meal')).toMatchObject([
      {foodId: 'koshari', grams: 300, kcal: 450, fatG: 20},
    ]);
  });

  test('a delete that was undone on both phones never happened, and an edit holds', async () => {
    const lunch: any = meal({kcal: 300});
    const {a, b} = await phonesWith(lunch);
    for (const {diary, sync} of [a, b]) {
      await hideRecords(diary, [lunch], new Date());
      await sync();
      await bringBack(diary, [lunch]);
      await deleteHidden(diary);
    }
    await b.save(edited(lunch, {kcal: 550}));
    await meet(a, b);
    expect(await recordsOf(a, 'meal')).toMatchObject([
      {id: lunch.record.id, kcal: 550},
    ]);
  });

  test('the same move on two phones gives one meal', async () => {
    const lunch: any = meal();
    const {a, b} = await phonesWith(lunch);
    for (const phone of [a, b])
      await phone.save(...movedTo('2027-01-31', lunch));
    await meet(a, b);
    expect(await recordsOf(a, 'meal')).toMatchObject([{date: '2027-01-31'}]);
  });

  test.each([10 * 60_000, 3653 * 86_400_000])(
    'a clock that is %d ms fast wins nothing',
    async errorMs => {
      const {a, b} = await phonesWith();
      a.clockErrorMs = errorMs;
      await a.save(mood({mood: 1}));
      wait(5000);
      await b.save(mood({mood: 5}));
      await meet(a, b);
      expect(await recordsOf(a, 'mood')).toMatchObject([{mood: 5}]);
    },
  );
});

test('a form that was left open changes only what was changed in it', async () => {
  const lunch = meal({kcal: 100});
  const {a, b} = await phonesWith(lunch);
  await a.save(edited(lunch, {kcal: 180}));
  await syncAll(a, b);
  await b.save({...edited(lunch, {name: 'Koshari'}), from: lunch.record});
  await syncAll(b, a);
  expect(await recordsOf(a, 'meal')).toMatchObject([
    {kcal: 180, name: 'Koshari'},
  ]);
});

test('an edit of a meal that was deleted meanwhile is kept, once', async () => {
  const lunch = meal();
  const {a, b} = await phonesWith(lunch);
  await a.save(deletionOf(lunch));
  await syncAll(a, b);
  const edit = {...edited(lunch, {kcal: 550}), from: lunch.record};
  await b.save(edit);
  await b.save(edit);
  await syncAll(b, a);
  expect(await recordsOf(a, 'meal')).toMatchObject([{kcal: 550}]);
});

test('a phone whose edit lost to a delete is told', async () => {
  const lunch = meal();
  const {a, b} = await phonesWith(lunch);
  await a.save(deletionOf(lunch));
  await b.save(edited(lunch, {kcal: 550}));
  await syncAll(a, b);
  expect(b.diary.view.head.setAside).toMatchObject([
    {code: 'deleted_elsewhere', change: {record: {kcal: 550}}},
  ]);
});

test('a weight from the first release can be corrected, deleted and set again, and later days follow', async () => {
  const {a, old} = await phonesWith(profile());
  await editProfile(old, '2027-01-30', {weightKg: 179, weighed: true});
  await editProfile(old, '2027-02-01', {cupMl: 330});
  await syncAll(old, a);
  for (const [draft, weightKg] of [
    [weighIn('2027-01-30', 79), 79],
    [{...weighIn('2027-01-30', 79), deleted: true}, 80],
    [weighIn('2027-01-30', 78), 78],
  ]) {
    await a.save(draft);
    expect(await profileAt(a, '2027-02-02')).toMatchObject({
      weightKg,
      cupMl: 330,
    });
    await syncAll(a, old);
    for (const phone of [a, old])
      expect(await profileAt(phone, '2027-02-02')).toMatchObject({
        weightKg,
        cupMl: 330,
      });
  }
});

test('when the first weigh-in is deleted, its days take the next weight', async () => {
  const {a, b} = await phonesWith(
    profile({weightKg: 179}),
    weighIn('2027-01-01', 179),
    weighIn('2027-02-08', 79),
  );
  await a.save({...weighIn('2027-01-01', 179), deleted: true});
  await syncAll(a, b);
  expect(await profileAt(b, '2027-01-02')).toMatchObject({
    weightKg: 79,
    weighed: false,
  });
});

test('those days follow that weight when it is corrected, or deleted in turn', async () => {
  const {a, b} = await phonesWith(
    profile({date: '2026-11-01', weightKg: 179}),
    weighIn('2026-11-01', 179),
    profile({date: '2026-12-01', weightKg: 179, weighed: false, cupMl: 200}),
    profile({date: '2027-01-01', weightKg: 179, weighed: false, cupMl: 300}),
    weighIn('2027-02-06', 97),
    weighIn('2027-02-08', 80),
  );
  await a.save({...weighIn('2026-11-01', 179), deleted: true});
  await syncAll(a, b);
  for (const [change, weightKg, calorieTarget] of [
    [weighIn('2027-02-06', 79), 79, 2744],
    [{...weighIn('2027-02-06', 79), deleted: true}, 80, 2759],
  ] as const) {
    const follows = async phone => {
      for (const day of ['2026-11-02', '2027-02-05'])
        expect(await profileAt(phone, day)).toMatchObject({
          weightKg,
          calorieTarget,
        });
    };
    wait(1000);
    await a.restart();
    await a.save(change);
    await follows(a);
    await syncAll(a, b);
    await follows(a);
    await follows(b);
  }
});

test('a field from a later release survives edits by this one and the first', async () => {
  const {a, old, email} = await phonesWith();
  const lunch = meal({
    foodId: 'koshari',
    fibreG: {soluble: 3},
    updatedAt: new Date().toISOString(),
  });
  await (await server.signIn(email)).sync([lunch]);
  await syncAll(a, old);
  const {fibreG, ...known}: any = lunch.record;
  await old.save(edited(lunch, {name: 'Koshari'}));
  wait(1000);
  await a.save({kind: 'meal', record: {...known, mealType: 'dinner'}});
  await syncAll(old, a);
  expect(await recordsOf(a, 'meal')).toMatchObject([
    {name: 'Koshari', mealType: 'dinner', foodId: 'koshari', fibreG},
  ]);
});

test('a kind that the server lacks stays in the diary, blocks nothing, and is tried again', async () => {
  const {a, b} = await phonesWith();
  const nap: any = {kind: 'nap', record: {id: 'noon', minutes: 20}};
  await a.diary.edit([], edit => edit.enqueue(nap));
  await a.save(meal());
  await syncAll(a, b);
  const exchange = vi.spyOn(a, 'exchange');
  await a.sync();
  expect(exchange.mock.calls).toMatchObject([[{changes: [nap]}]]);
  expect(await a.held()).toContainEqual(nap);
  expect(await recordsOf(b, 'meal')).toHaveLength(1);
});

const OPERATIONS = Number(process.env.SYNC_OPERATIONS ?? 600);

test(
  `after ${OPERATIONS} random operations three phones agree, and hold every edit that no later one changed`,
  {timeout: OPERATIONS * 200},
  async () => {
    const {a, b, old, email} = await phonesWith(profile());
    const meant = await simulate([a, b, old], OPERATIONS);
    const standing = changes =>
      Object.fromEntries(
        changes.map(change => [
          changeKey(change),
          change.deleted ? null : change.record,
        ]),
      );
    const everything = await (await server.signIn(email)).pullAll();

    expect(meant.size).toBeGreaterThan(OPERATIONS / 10);
    expect(standing(everything)).toMatchObject(Object.fromEntries(meant));
    expect(
      everything
        .map(changeKey)
        .filter(key => !meant.has(key))
        .sort(),
    ).toEqual(['profile/2027-01-01']);
    expect(standing(await old.held())).toEqual(
      standing(everything.filter(({kind}) => kind !== 'weighIn')),
    );
    for (const {diary, held} of [a, b]) {
      expect(standing(await held())).toEqual(standing(everything));
      expect(unsentCount(diary.view.head)).toBe(0);
      expect(
        diary.view.head.setAside.filter(
          ({code}) => code !== 'deleted_elsewhere',
        ),
      ).toEqual([]);
    }
  },
);
