import {readFileSync} from 'node:fs';
import {streakOf} from '@wellness/core';
import {expect, test} from 'vitest';
import {saveDrafts} from '../../src/diary/writes';
import {memoryStorage, openDiary} from '../diary/testPhone';

test('a store in the first format keeps its habit calendar, and exercise extends its workout streak', async () => {
  const sample = JSON.parse(
    readFileSync(`${import.meta.dirname}/../diary/first-store.json`, 'utf8'),
  );
  const storage = memoryStorage();
  for (const key in sample) storage.values[key] = JSON.stringify(sample[key]);
  const diary = await openDiary(storage, ['2027-02']);
  const stored = sample['diary/head'].calendar;
  expect(diary.view.head.calendar).toEqual(stored);

  const walk: any = {
    kind: 'exercise',
    record: {id: 'walk', date: '2027-02-11', sport: 'walk', minutes: 20},
  };
  await saveDrafts(diary, [walk], new Date());
  const {calendar} = diary.view.head;
  expect(streakOf(calendar, 'workouts', '2027-02-11').current).toBe(2);
  expect(calendar['2027-02'].workoutCount).toBe(1);

  await saveDrafts(diary, [{...walk, deleted: true}], new Date());
  expect(diary.view.head.calendar).toEqual(stored);
});
