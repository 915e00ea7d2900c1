import {waterMl, type Day, type WaterEntry} from '@wellness/core';
import {v4 as uuid} from 'uuid';
import {i18n} from '#/i18n';
import {removeWithUndo, save, useLogged} from './diary';
import {useProfile} from './profile';

export function useWater(day: Day) {
  const entries = useLogged(day, 'water');
  const {cupMl, waterGoalMl} = useProfile(day);
  const totalMl = waterMl({water: entries});
  return {
    entries,
    totalMl,
    cupMl,
    goalMl: waterGoalMl,
    leftMl: Math.max(0, waterGoalMl - totalMl),
    addCup: () =>
      save({
        kind: 'water',
        record: {
          id: uuid(),
          date: day,
          ml: cupMl,
          createdAt: new Date().toISOString(),
        },
      }),
  };
}

export const removeWater = (record: WaterEntry) =>
  removeWithUndo(i18n.t('water:removed'), {kind: 'water', record});
