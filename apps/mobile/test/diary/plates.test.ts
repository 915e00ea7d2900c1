import {monthOf, platesOf} from '@wellness/core';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {newEmail} from '../../../server/test/client';
import {startTestServer} from '../../../server/test/harness';
import {meal} from '../../../server/test/samples';
import {digestUnread, loggedMeals} from '../../src/diary/loggedMeals';
import {plateDrafts} from '../../src/diary/plates';
import {bringBack, deleteHidden, hideRecords} from '../../src/diary/removals';
import {saveDrafts} from '../../src/diary/writes';
import {memoryStorage, openDiary, signedInPhone} from './testPhone';

const [DAY, EARLIER] = ['2027-02-10', '2027-01-31'];

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const serving = (name: string, fields = {}): any =>
  meal({name, kcal: 300, ...fields}).record;
const mealsOn = ({diary}, day = DAY): any[] =>
  diary.view.logs[monthOf(day)]?.[day]?.meals ?? [];
const namesOn = (phone, day = DAY) =>
  platesOf(mealsOn(phone, day)).map(plate => plate.map(({name}) => name));
const kept = (opened: any[], changes = {}) =>
  opened.map(replaces => ({serving: {...replaces, ...changes}, replaces}));

function savePlate(phone, {opened = [], foods = kept(opened), ...slot}: any) {
  const edit = {foods, opened, day: DAY, mealType: 'lunch', ...slot};
  return phone.save(...plateDrafts(edit, mealsOn(phone), new Date()));
}

/** Two phones that both hold one plate. */
async function sharing(...servings: any[]) {
  const email = newEmail();
  const a = await signedInPhone(server, email);
  const b = await signedInPhone(server, email);
  async function settle() {
    for (const phone of [a, b, a]) await phone.sync();
  }
  await savePlate(a, {foods: servings.map(serving => ({serving}))});
  await settle();
  return {a, b, settle};
}

async function deleteAndUndo(phone) {
  const refs: any[] = mealsOn(phone).map(record => ({kind: 'meal', record}));
  await hideRecords(phone.diary, refs, new Date());
  expect(mealsOn(phone)).toEqual([]);
  await bringBack(phone.diary, refs);
  await deleteHidden(phone.diary);
}

test('a plate keeps its order, and an edit adds and removes foods in place', async () => {
  const {a, b, settle} = await sharing(serving('Ful'), serving('Bread'));
  const opened = mealsOn(a);
  const foods = [...kept([opened[1]]), {serving: serving('Tea')}];
  await savePlate(a, {opened, foods});
  await settle();
  expect(namesOn(b)).toEqual([['Bread', 'Tea']]);
});

test('a plate saved unchanged writes nothing', async () => {
  const {a} = await sharing(serving('Ful'), serving('Bread'));
  await savePlate(a, {opened: mealsOn(a)});
  expect(await a.diary.readUnsent()).toEqual([]);
});

test('a food swapped for one entered by hand keeps nothing of the old one', async () => {
  const {a} = await sharing(serving('Ful', {foodId: 'ful', cooking: 'rich'}));
  const opened = mealsOn(a);
  const foods = [{serving: serving('Pie'), replaces: opened[0]}];
  await savePlate(a, {opened, foods});
  expect(mealsOn(a)).toMatchObject([
    {name: 'Pie', foodId: null, cooking: null},
  ]);
});

test('one food moved to another meal leaves its plate', async () => {
  const {a} = await sharing(serving('Ful'), serving('Bread'), serving('Tea'));
  await savePlate(a, {opened: mealsOn(a).slice(2), mealType: 'snack'});
  expect(namesOn(a)).toEqual([['Ful', 'Bread'], ['Tea']]);
});

describe('on two phones', () => {
  test('a plate that each deletes and brings back is there once', async () => {
    const {a, b, settle} = await sharing(serving('Ful'), serving('Bread'));
    await deleteAndUndo(a);
    await deleteAndUndo(b);
    await settle();
    for (const phone of [a, b])
      expect(namesOn(phone)).toEqual([['Ful', 'Bread']]);
  });

  test('an undone delete leaves the other’s correction standing', async () => {
    const {a, b, settle} = await sharing(serving('Ful'));
    const opened = mealsOn(b);
    await savePlate(b, {opened, foods: kept(opened, {kcal: 550})});
    await deleteAndUndo(a);
    await settle();
    for (const phone of [a, b])
      expect(mealsOn(phone)).toMatchObject([{kcal: 550}]);
  });

  test('the same move gives one plate', async () => {
    const {a, b, settle} = await sharing(serving('Ful'), serving('Bread'));
    for (const phone of [a, b])
      await savePlate(phone, {opened: mealsOn(phone), day: EARLIER});
    await settle();
    for (const phone of [a, b]) {
      expect(namesOn(phone)).toEqual([]);
      expect(namesOn(phone, EARLIER)).toEqual([['Ful', 'Bread']]);
    }
  });

  test('a correction that arrives under an open form moves with the meal', async () => {
    const {a, b, settle} = await sharing(serving('Ful'));
    const opened = mealsOn(a);
    await savePlate(b, {opened, foods: kept(opened, {kcal: 550})});
    await settle();
    const foods = kept(opened, {name: 'Beans'});
    await savePlate(a, {opened, foods, day: EARLIER});
    expect(mealsOn(a, EARLIER)).toMatchObject([{name: 'Beans', kcal: 550}]);
  });
});

test('search sees the meals of every month without keeping those months, and follows their changes', async () => {
  const storage = memoryStorage();
  const pie: any = meal({name: 'Pie', date: '2025-03-20', kcal: 640});
  const meals: any[] = [
    meal({name: 'Pie', date: '2025-03-02'}),
    pie,
    meal({name: 'Soup'}),
  ];
  await saveDrafts(await openDiary(storage), meals, new Date());

  const diary = await openDiary(storage, ['2027-02']);
  const digests = await digestUnread(diary.view, storage);
  const seen = () =>
    loggedMeals(diary.view, digests).map(({name, kcal}) => `${name} ${kcal}`);
  expect(seen()).toEqual(['Soup 450', 'Pie 640']);
  expect(diary.view.pages['2025-03']).toBeUndefined();

  await saveDrafts(diary, [{...pie, deleted: true}], new Date());
  expect(seen()).toEqual(['Soup 450', 'Pie 450']);
});
