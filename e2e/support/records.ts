import {randomUUID} from 'node:crypto';

export {meal, mood, water} from '../../apps/server/test/samples';

/** Journeys begin on this Wednesday, at one in the afternoon in Cairo. */
export const TODAY = '2027-02-10';
export const NOW = `${TODAY}T13:00:00+02:00`;

export const change = (kind: string, record: object) => ({
  kind,
  record: {id: randomUUID(), updatedAt: '2027-01-01T00:00:00.000Z', ...record},
});

/** A man of thirty whose target is 2,759 kcal. */
export const profile = (fields: object = {}) =>
  change('profile', {
    date: '2027-01-01',
    sex: 'male',
    birthDate: '1996-06-15',
    heightCm: 180,
    weightKg: 80,
    weighed: true,
    activity: 'moderate',
    goal: 'maintain',
    waterGoalMl: 2000,
    cupMl: 250,
    stepGoal: 8000,
    ...fields,
  });
