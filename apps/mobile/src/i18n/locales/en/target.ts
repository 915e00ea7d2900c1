export const target = {
  title: 'Your daily target',
  perDay: 'kcal a day',
  guide: 'A guide for the week, not a limit for the day.',
  asOf: 'This is the target that held on {{day}}.',
  how: 'How we got there',
  resting: 'Your body at rest',
  formula: 'Mifflin-St Jeor formula',
  adjustment: {
    lose: 'A gentle step down',
    maintain: 'No adjustment',
    gain: 'A gentle step up',
  },
  floor: 'Raised to the minimum',
  floorWhy:
    'We never go under {{value}} kcal, so that your body gets what it needs',
  split: 'A balanced split',
  educational: 'Educational, not medical advice.',
  sources: 'Sources',
  edit: {
    title: 'Edit profile',
    check: 'One of the answers above needs another look.',
    fromToday:
      'Changes apply from today. Past days keep the target and goals that they had.',
  },
  weight: {
    title: 'Weight',
    today: 'Today’s weight (kg)',
    saved: 'Your weight is saved.',
    trend: 'Trend',
    change: '{{change}} kg since {{day}}',
    varies:
      'Weight moves a little from day to day. The line over weeks says more.',
    noTrend:
      'A line appears here once you have a weight on two days. Once a week is plenty.',
    earlier: 'Show earlier',
  },
};
