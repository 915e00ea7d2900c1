import {
  addDays,
  IDEAS,
  MOODS,
  roundedTo,
  type Idea,
  type IdeaOutcome,
} from '@wellness/core';
import type {TFunction} from 'i18next';
import type {createFormats} from './formats';

export const IDEA_NAMESPACES = [
  'ideas',
  'common',
  'reports',
  'activity',
] as const;

const A_SUNDAY = '2023-01-01';
/** What "about" rounds to. */
const ROUNDING = {ml: 50, steps: 100, kcal: 10, g: 1, minutes: 1};

/** Fewer days than the week before go without a comparison. */
function comparisonOf({kind, days, daysBefore}: IdeaOutcome) {
  if (IDEAS[kind].onOneWeekday) return 'once';
  if (days === daysBefore) return 'same';
  return daysBefore > 0 && days > daysBefore ? 'more' : 'plain';
}

export function createIdeaWords(
  t: TFunction<typeof IDEA_NAMESPACES>,
  formats: ReturnType<typeof createFormats>,
) {
  const inDays = (count: number) => t('reports:counts.days', {count});

  function amount(unit: keyof typeof ROUNDING, value: number) {
    if (unit === 'steps') return t('reports:counts.steps', {count: value});
    if (unit === 'minutes') return t('minutes', {count: value});
    return t(`common:units.${unit}`, {value});
  }

  function valuesOf({kind, figures}: Idea) {
    const {unit} = IDEAS[kind];
    const {days, times, usual, others, aim, kcal, weekday, sport, fat} =
      figures;
    const about = (value = 0) =>
      unit && amount(unit, roundedTo(ROUNDING[unit], value));
    return {
      ...figures,
      top: MOODS.length,
      days: days && inDays(days),
      times: times === 2 ? t('twice') : times && t('times', {count: times}),
      usual: about(usual),
      others: about(others),
      aim: unit && aim && amount(unit, Math.round(aim)),
      kcal: kcal && roundedTo(5, kcal),
      weekday: formats.day(addDays(A_SUNDAY, weekday ?? 0), 'weekday'),
      sport: sport && t(`activity:sports.${sport}`),
      fat: fat && t(`fats.${fat}`),
      fewerSpoons: figures.spoons && t(`fewerSpoons.${figures.spoons}`),
    };
  }

  return {
    evidence: (idea: Idea) => t(`kinds.${idea.kind}.evidence`, valuesOf(idea)),
    step: (idea: Idea) => t(`kinds.${idea.kind}.step`, valuesOf(idea)),
    outcome(outcome: IdeaOutcome) {
      const {kind, days, daysBefore} = outcome;
      if (days === 0) return t('outcome.notSeen');
      return t(`outcome.${comparisonOf(outcome)}`, {
        seen: t(`kinds.${kind}.seen`, valuesOf(outcome)),
        days: inDays(days),
        before: inDays(daysBefore),
      });
    },
  };
}
