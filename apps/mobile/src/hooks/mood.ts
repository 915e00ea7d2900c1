import {dayCounts, type Day, type Mood} from '@wellness/core';
import {v4 as uuid} from 'uuid';
import {save, useDiary} from './diary';

/** Replaces that day's mood, if it has one. Null clears it. */
export const saveMood = (date: Day, mood: Mood | null) =>
  save({kind: 'mood', record: {id: uuid(), date, mood}});

export const useHasMood = (day: Day) =>
  useDiary(view => dayCounts(view.head.calendar, 'mood', day));
