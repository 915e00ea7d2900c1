import type {Day, Mood} from '@wellness/core';
import {v4 as uuid} from 'uuid';
import {save} from './diary';

/** Replaces that day's mood, if it has one. */
export const saveMood = (date: Day, mood: Mood) =>
  save({kind: 'mood', record: {id: uuid(), date, mood}});
