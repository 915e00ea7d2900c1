import type {Day, Exercise} from '@wellness/core';
import {v4 as uuid} from 'uuid';
import {i18n} from '#/i18n';
import {showToast} from '#/lib/toast';
import {removeWithUndo, save} from './diary';

type Session = Pick<Exercise, 'sport' | 'minutes'>;

const wordsFor = ({sport, minutes}: Session) => ({
  sport: i18n.t(`activity:sports.${sport}`),
  length: i18n.t('reports:counts.minutes', {count: minutes}),
});

export async function addExercise(date: Day, session: Session) {
  const createdAt = new Date().toISOString();
  const record = {id: uuid(), date, createdAt, ...session};
  const saved = await save({kind: 'exercise', record});
  if (saved) {
    showToast(i18n.t('activity:exercise.added', wordsFor(session)), {
      label: i18n.t('undo'),
      onPress: () => save({kind: 'exercise', record, deleted: true}),
    });
  }
  return saved;
}

export const correctExercise = (from: Exercise, session: Session) =>
  save({kind: 'exercise', record: {...from, ...session}, from});

export const removeExercise = (record: Exercise) =>
  removeWithUndo(i18n.t('activity:exercise.removed', wordsFor(record)), {
    kind: 'exercise',
    record,
  });
