import {ENTRY_KINDS} from './entries';
import {FASTING_KINDS} from './fasting';
import type {KindRules} from './kindRules';
import {MEAL_KINDS} from './meals';
import {PROFILE_KINDS} from './profile';
import {REMINDER_KINDS} from './reminders';
import {ROUTINE_KINDS} from './routine';
import {WORKOUT_KINDS} from './workouts';

export const KINDS = {
  ...MEAL_KINDS,
  ...ENTRY_KINDS,
  ...PROFILE_KINDS,
  ...WORKOUT_KINDS,
  ...REMINDER_KINDS,
  ...ROUTINE_KINDS,
  ...FASTING_KINDS,
};
export type Kind = keyof typeof KINDS;
export type RecordOf<K extends Kind> = ReturnType<
  (typeof KINDS)[K]['schema']['parse']
>;

/** Undefined for a kind from a later release. */
export function rulesOf(kind: string): KindRules | undefined {
  return Object.hasOwn(KINDS, kind)
    ? (KINDS[kind as Kind] as unknown as KindRules)
    : undefined;
}

/** `field` and those that count as one with it. */
export function fieldGroup(kind: Kind, field: string): string[] {
  return (
    rulesOf(kind)?.together?.find(group => group.includes(field)) ?? [field]
  );
}
