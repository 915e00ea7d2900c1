export const target = {
  title: 'Your daily target',
  perDay: 'kcal a day',
  guide: 'A guide for the week, not a limit for the day.',
  asOf: 'This was your target on {{day}}.',
  changed: 'From today your target is {{value}} kcal.',
  how: 'How we got there',
  activityShare: '{{percent}}% more than at rest',
  adjustment: {
    lose: 'A moderate decrease',
    maintain: 'No adjustment',
    gain: 'A moderate increase',
  },
  lines: {
    resting: {name: 'Your body at rest', why: 'Mifflin-St Jeor formula'},
    gentle: {name: 'A gentler pace', why: 'Half of the usual change'},
    checkIn: {name: 'Your check-ins', why: 'From your meals and weigh-ins'},
    own: {name: 'Your own figure', why: 'In place of the formula’s'},
    care: {
      name: 'Kept at maintaining',
      why: 'Eating less needs a doctor’s or dietitian’s advice',
    },
    floor: {
      name: 'Raised to the minimum',
      why: 'We never go under {{value}} kcal, so that your body gets what it needs',
    },
  },
  educational: 'Educational, not medical advice.',
  sources: 'Sources',
  pace: {
    title: 'How quickly?',
    usual: 'Usual pace',
    gentle: 'Gentler pace',
    effect: '{{kcal}} kcal a day, about {{amount}} a month',
    noEffect: '{{kcal}} kcal a day, the lowest that we go',
  },
  own: {
    ownKcal: {
      title: 'Your own calorie target',
      invite: 'Such as a dietitian’s figure',
      about:
        'It replaces the formula from today, and stays the same as your weight changes.',
      field: 'Calories a day',
      back: 'Back to the formula: {{value}} kcal',
    },
    ownProteinG: {
      title: 'Your own protein goal',
      invite: 'In grams a day',
      about:
        'From {{min}} to {{max}} g suits your target. Carbs and fat share the rest.',
      field: 'Protein a day (g)',
      back: 'Back to the usual: {{value}} g',
    },
  },
  careNote: {
    growing:
      'You are still growing, so your target stays at what your body uses.',
    underweight:
      'Your weight is low for your height, so your target stays at what your body uses.',
    review: 'Review my goal',
  },
  edit: {
    title: 'Edit profile',
    ownHolds: 'Your own target of {{value}} kcal stays, whichever you choose.',
    fromToday:
      'Changes apply from today. Past days keep the target and goals that they had.',
  },
  unit: {kg: 'kg', lb: 'lb', cm: 'cm', ft: 'ft'},
  amount: {
    kg: '{{value}}\u00a0kg',
    lb: '{{value}}\u00a0lb',
    cm: '{{value}}\u00a0cm',
    ft: '{{feet}} ft {{inches}} in',
  },
  change: {down: 'Down {{amount}}', up: 'Up {{amount}}', none: 'Steady'},
  weight: {
    title: 'Weight',
    trend: 'Weight trend',
    chart: 'From {{from}} on {{fromDay}} to {{to}} on {{toDay}}',
    span: {
      label: 'Time shown',
      quarter: '3 months',
      year: 'A year',
      all: 'All',
    },
    noTrend:
      'A line appears here with two recent weigh-ins. Once a week is plenty.',
    weighIn: 'Weigh in',
    correct: 'Correct a weigh-in',
    today: 'Today',
    whichDay: 'Which day?',
    replaces: 'Replaces {{weight}}',
    saved: '{{weight}} is saved.',
    delete: 'Delete this weigh-in',
    deleted: 'Weigh-in deleted.',
    list: 'Weigh-ins',
    earlier: 'Show earlier',
  },
  doubt: {
    title: 'Is {{weight}} right?',
    jump: 'On {{day}} you weighed {{weight}}, so we are checking for a slip in typing.',
    unlikely:
      'We have your height as {{height}}. Your target depends on both, so we are checking the figures and their units.',
    meant: 'I meant {{weight}}',
    change: 'Let me change it',
    keep: 'Yes, {{weight}}',
  },
  goalWeight: {
    title: 'Goal weight',
    optional: 'Optional',
    line: 'Goal {{weight}}',
    about: 'It shows as a line on your chart, and does not change your target.',
    remove: 'Remove the goal',
    goal_too_low:
      'That is below the healthy range for your height, which starts at {{lowest}}.',
    goal_not_lower:
      'You chose to lose weight, so enter less than your {{weight}} now.',
    goal_not_higher:
      'You chose to gain weight, so enter more than your {{weight}} now.',
  },
  story: {
    plain: 'Your weight {{what}}.',
    eating: 'At about {{kcal}} kcal a day, your weight {{what}}.',
    down: 'is going down by about {{amount}} a week',
    up: 'is going up by about {{amount}} a week',
    steady_one: 'has held for a week',
    steady_other: 'has held for {{count}} weeks',
    afterLoss: '{{sentence}} That is common after a first loss.',
    early:
      'Weight moves a little from day to day. After two weeks the line says more.',
    jumped:
      'Your last weigh-in is far from the one before. If it was a slip, you can correct it among your weigh-ins.',
    paused:
      'There is no recent weigh-in. The line carries on whenever you like.',
    tooFast:
      'Your weight has been falling quickly for several weeks. Eating a little more would be kinder to your body.',
    reached: 'You have reached your goal weight. Would you like to stay here?',
    maintain: 'Maintain, at {{value}} kcal',
  },
  checkIn: {
    title: 'Target check-in',
    ready: 'Your target check-in is ready',
    raise:
      'You seem to use more energy than your target assumes, so there is room to eat a little more.',
    cut: 'You seem to use less energy than your target assumes. If your diary has all that you eat and drink, a small change may suit you.',
    restore:
      'Your diary no longer supports the lower target from an earlier check-in, so we suggest going back up.',
    accept: 'Use {{value}} kcal',
    eaten: 'Logged each day',
    overWeeks_one: 'Over a week',
    overWeeks_other: 'Over {{count}} weeks',
    weekly: 'Weight each week',
    fromWeighIns_one: 'From one weigh-in',
    fromWeighIns_other: 'From {{count}} weigh-ins',
    used: 'So you use about',
    likely: 'Likely {{low}} to {{high}}',
    assumed: 'Your target assumes',
    answered: 'We will look at your target again from {{day}}.',
    fits: 'Your target fits what your meals and weigh-ins show.',
    stays: 'There is no change to suggest. Your target stays as it is.',
    fasting:
      'A long fast changes how much water the body holds, so weigh-ins count again three weeks after it ends.',
    missing: {
      days_one:
        'Your meals and a weekly weigh-in can show how well your target fits. That needs one more day.',
      days_other:
        'Your meals and a weekly weigh-in can show how well your target fits. That needs {{count}} more days.',
      wholeDays_one: 'A check-in needs one more day with all its meals logged.',
      wholeDays_other:
        'A check-in needs {{count}} more days with all their meals logged.',
      weighIns_one: 'A check-in needs one more weigh-in.',
      weighIns_other:
        'A check-in needs {{count}} more weigh-ins. Once a week is plenty.',
      weighInSpread: 'A check-in needs weigh-ins that span three weeks.',
      recentWeighIn: 'A check-in needs a weigh-in from the last two weeks.',
      someFood:
        'Your weight suggests that some food or drink is not in the diary, which is easy to miss. Your target stays as it is.',
    },
  },
};
