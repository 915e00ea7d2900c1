import {
  applyDraft,
  dayRange,
  isFastDay,
  NO_FAST_TIMES,
  switchedFast,
} from '../../src';

export const NO_FASTS = {
  choices: [],
  ramadans: [],
  daily: [],
  times: NO_FAST_TIMES,
};

export const withTimes = (times, fasts = NO_FASTS) => ({
  ...fasts,
  times: {...fasts.times, ...times},
});
export const IN_CAIRO = withTimes({city: 'eg-cairo'});

/** A moment of 2027 on the phone's clock, from `MM-DD HH:mm`. */
export const at = (moment: string) =>
  new Date(`2027-${moment.replace(' ', 'T')}`);
export const days = (from: string, to = from) =>
  dayRange(`2027-${from}`, `2027-${to}`);
export const RAMADAN = days('02-08', '03-08');

export const fastedDays = (fasts, from = '01-01', to = '06-30') =>
  days(from, to).filter(day => isFastDay(fasts, day));

export function saved(fasts, drafts, now = new Date()) {
  return drafts.reduce((before, draft) => {
    const part = draft.kind === 'fasting' ? 'daily' : 'choices';
    const {record} = applyDraft(undefined, draft, now);
    const others = before[part].filter(({id}) => id !== record.id);
    const sorted = [...others, record].sort((a, b) => (a.id < b.id ? -1 : 1));
    return {...before, [part]: sorted};
  }, fasts);
}

/** Switches on at the first moment, off at the second, and so on. */
export const switched = (fast, moments: string[], fasts = IN_CAIRO) =>
  moments.reduce(
    (before, moment, index) =>
      saved(
        before,
        switchedFast(before, fast, index % 2 === 0, at(moment)),
        at(moment),
      ),
    fasts,
  );

export const moved = (fasts, firstDayShift, lastDayShift) => ({
  ...fasts,
  ramadans: [{id: '1448', firstDayShift, lastDayShift, greeted: false}],
});
