import {readFileSync} from 'node:fs';
import {addMonths, dayCounts, KINDS, weighInOn} from '@wellness/core';
import {expect, test} from 'vitest';
import {deletionOf, meal, mood, water} from '../../../server/test/samples';
import {unsentCount} from '../../src/diary/sync';
import {saveDrafts} from '../../src/diary/writes';
import {everyChange, memoryStorage, openDiary} from './testPhone';

const save = (diary, ...drafts) => saveDrafts(diary, drafts, new Date());
const logOf = diary => diary.view.logs['2027-02']['2027-02-10'];

test('a record and its place in the queue are one write, which a restart finds', async () => {
  const storage = memoryStorage();
  const diary = await openDiary(storage);
  storage.writes = [];
  await save(diary, meal(), water());
  expect(storage.writes).toEqual([['diary/head', 'diary/2027-02']]);

  const reopened = await openDiary(storage, ['2027-02']);
  expect(logOf(reopened)).toMatchObject({
    meals: [{kcal: 450}],
    water: [{ml: 250}],
  });
  expect(unsentCount(reopened.view.head)).toBe(2);
});

test('with ten years stored, start-up and a tap touch one month', async () => {
  const storage = memoryStorage();
  const cups = Array.from({length: 120}, (_, back) =>
    water({date: `${addMonths('2027-02', -back)}-10`}),
  );
  await save(await openDiary(storage), ...cups);
  Object.assign(storage, {read: [], writes: []});

  const diary = await openDiary(storage, ['2027-02']);
  await save(diary, water());
  expect(storage.read).toEqual([
    'diary/head',
    'diary/undated',
    'diary/2027-02',
  ]);
  expect(storage.writes).toEqual([['diary/head', 'diary/2027-02']]);
  expect(dayCounts(diary.view.head.calendar, 'water', '2017-03-10')).toBe(true);
});

test('taps that overlap are all kept, and one record saved six times is one', async () => {
  const diary = await openDiary(memoryStorage());
  const taps = [
    water(),
    water(),
    water(),
    ...Array(6).fill(meal()),
    mood({mood: 5}),
    mood({mood: 2}),
  ];
  await Promise.all(taps.map(tap => save(diary, tap)));
  expect(logOf(diary)).toMatchObject({
    water: {length: 3},
    meals: {length: 1},
    mood: 2,
  });
});

test("deleting a day's only entry takes the day out of its streak", async () => {
  const diary = await openDiary(memoryStorage());
  const cup = water();
  await save(diary, cup);
  await save(diary, deletionOf(cup));
  expect(dayCounts(diary.view.head.calendar, 'water', '2027-02-10')).toBe(
    false,
  );
});

test('a write that fails is reported and taken back whole, and the next one works', async () => {
  const storage = memoryStorage();
  const diary = await openDiary(storage);
  await expect(save(diary, water(), meal({kcal: 5001}))).rejects.toThrow(
    'kcal',
  );
  storage.full = true;
  await expect(save(diary, water())).rejects.toThrow('full');
  expect(logOf(diary)).toBeUndefined();
  storage.full = false;
  await save(diary, water());
  expect(logOf(diary).water).toHaveLength(1);
});

test('nothing is written after a wipe, by taps from before it or after', async () => {
  const storage = memoryStorage();
  const diary = await openDiary(storage);
  await Promise.all([save(diary, water()), diary.wipe(), save(diary, water())]);
  expect(storage.values).toEqual({});
});

test('a store from a later release is refused and left as it is', async () => {
  const storage = memoryStorage({'diary/head': '{"format":999}'});
  await expect(openDiary(storage)).rejects.toThrow('format 999');
  expect(storage.writes).toEqual([]);
});

const firstStore = () =>
  JSON.parse(readFileSync(`${import.meta.dirname}/first-store.json`, 'utf8'));
const storageOf = sample =>
  memoryStorage(
    Object.fromEntries(
      Object.entries(sample).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );

test('what the first release pulled without knowing it is filed in its place', async () => {
  const sample = firstStore();
  const record = {
    ...weighInOn('2027-03-05', 78),
    updatedAt: '2027-03-05T08:00:00.000Z',
  };
  sample['diary/undated'].entries[`weighIn/${record.id}`] = {
    change: {kind: 'weighIn', record},
  };
  const storage = storageOf(sample);
  await openDiary(storage);
  const {view} = await openDiary(storage, ['2027-03']);
  expect(view.undated.weighIn).toBeUndefined();
  expect(view.profiles.at(-1)).toMatchObject({
    date: '2027-03-05',
    weightKg: 78,
    weighed: true,
  });
});

test('a store in the first format opens whole', async () => {
  const diary = await openDiary(storageOf(firstStore()), ['2027-02']);

  expect(diary.view.profiles).toMatchObject([
    {date: '2027-01-01', calorieTarget: 2759},
  ]);
  expect(logOf(diary)).toMatchObject({
    meals: [{name: 'كشري', kcal: 450}],
    water: [{ml: 250}],
    mood: 4,
    steps: 8200,
    workouts: [{durationSec: 180}],
  });
  expect(unsentCount(diary.view.head)).toBe(1);
  const kept = (await everyChange(diary)).filter(change => !change.deleted);
  expect(kept).toHaveLength(14);
  expect(kept).toContainEqual(
    expect.objectContaining({
      kind: 'weighIn',
      record: expect.objectContaining({date: '2027-01-01', weightKg: 80}),
    }),
  );
  for (const {kind, record} of kept)
    expect(KINDS[kind].schema.parse(record)).toEqual(record);
});
