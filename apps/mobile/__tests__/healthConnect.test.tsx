import './support/onAndroid';
import {fireEvent, screen} from '@testing-library/react-native';
import {dayCounts, monthOf} from '@wellness/core';
import {RefreshControl} from 'react-native';
import {diary} from '../src/diary';
import {openApp, returnToApp, settle, TODAY} from './support/app';
import {device} from './support/device';

const kept = (day: string) => diary.view.logs[monthOf(day)]?.[day]?.steps;
const isStreakDay = (day: string) =>
  dayCounts(diary.view.head.calendar, 'steps', day);

async function openWith(totals: object, rawRecords: number[] = []) {
  Object.assign(device.health, {granted: true, totals, rawRecords});
  await openApp();
}

test('the store’s total counts, not the sum of a phone’s and a watch’s records', async () => {
  await openWith({[TODAY]: 7639}, [7102, 6303]);
  expect(screen.getByTestId('steps-card')).toHaveTextContent(/7,639/);
  expect(isStreakDay(TODAY)).toBe(false);
});

test('pulling to refresh reads again, and queues nothing for the server', async () => {
  await openWith({[TODAY]: 7639});
  const {unsentByPage} = diary.view.head;
  device.health.totals[TODAY] = 8000;
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settle();
  expect(isStreakDay(TODAY)).toBe(true);
  expect(diary.view.head.unsentByPage).toEqual(unsentByPage);
});

test('days missed over three months away are filled in', async () => {
  await openWith({[TODAY]: 1000});
  device.health.totals = {[TODAY]: 6000, '2027-03-15': 9000, '2027-05-10': 300};
  jest.setSystemTime(new Date('2027-05-10T09:00'));
  await returnToApp();
  expect(Object.keys(device.health.totals).map(kept)).toEqual([
    6000, 9000, 300,
  ]);
  expect(isStreakDay('2027-03-15')).toBe(true);
});

test('a day that the store no longer tells about keeps its count', async () => {
  await openWith({'2027-01-20': 9000, [TODAY]: 500});
  device.health.totals = {'2027-01-20': 0, [TODAY]: 700};
  await returnToApp();
  expect([kept('2027-01-20'), kept(TODAY)]).toEqual([9000, 700]);
});

test('a read that fails the next morning shows a dash and says why', async () => {
  await openWith({[TODAY]: 6000});
  device.health.broken = true;
  jest.setSystemTime(new Date('2027-02-11T09:00'));
  await returnToApp();
  expect(screen.getByTestId('steps-card')).toHaveTextContent(
    /—Steps could not be read/,
  );
});
