import {randomUUID} from 'node:crypto';

export const at = (minute: number) =>
  new Date(Date.UTC(2027, 1, 10, 8, minute)).toISOString();

const changeOf =
  (kind: string, usual: object) =>
  (fields: object = {}) => ({
    kind,
    record: {
      id: randomUUID() as string,
      date: '2027-02-10',
      updatedAt: at(0),
      ...usual,
      ...fields,
    },
  });

export const water = changeOf('water', {ml: 250, createdAt: at(0)});
export const mood = changeOf('mood', {mood: 4});
export const meal = changeOf('meal', {
  name: 'كشري',
  mealType: 'lunch',
  kcal: 450,
  proteinG: 14.5,
  carbsG: 80,
  fatG: 8,
  source: 'manual',
  fdcId: null,
  grams: null,
  createdAt: at(0),
});

/** A man of thirty whose target is 2,759 kcal. */
export const profile = changeOf('profile', {
  date: '2027-01-01',
  updatedAt: '2027-01-01T00:00:00.000Z',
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
});

type Sample = ReturnType<typeof water>;

export const edited = ({kind, record}: Sample, fields: object) => ({
  kind,
  record: {...record, ...fields},
});

export const deletionOf = ({kind, record}: Sample) => ({
  kind,
  record: {id: record.id, date: record.date, updatedAt: at(1)},
  deleted: true,
});
