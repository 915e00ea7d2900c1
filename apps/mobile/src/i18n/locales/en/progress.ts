export const progress = {
  habits: {
    water: 'Water',
    meals: 'Meals',
    mood: 'Mood',
    steps: 'Steps',
    workouts: 'Workouts',
  },
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  outOf: '{{done}} of {{total}}',
  stage: {
    place: 'Stage {{number}} of {{total}}',
    firstSteps: 'First steps',
    rhythm: 'Building a rhythm',
    routine: 'My routine',
    tryEach: 'Try each of these once, in your own time.',
    firsts: {
      water: 'A cup of water',
      mood: 'A mood',
      meals: 'A meal',
      workouts: 'A warm-up',
    },
    tried: 'done',
    untried: 'still to try',
    towardsRoutine:
      '{{done}} of {{total}} days logged. They don’t have to be in a row.',
    logged_zero: 'Your days will add up here as you log them.',
    logged_one: '{{count}} day of looking after yourself.',
    logged_other: '{{count}} days of looking after yourself.',
  },
  streaks: {
    title: 'Streaks',
    rule: 'One entry makes a day count. For steps, it is reaching your goal. Today stays open until midnight.',
    going_one: '{{habit}}, day {{count}}',
    going_other: '{{habit}}, {{count}} days in a row',
    best: 'Best run: {{days}}',
    recent: '{{done}} of the last {{total}} days',
    notYet: 'Starts whenever you do',
    first: 'Your streaks will grow here',
    firstHint: 'A single entry makes a day count.',
    begun: 'Every streak begins like this.',
    fresh: 'Today can start a new streak',
  },
  achievements: {
    title: 'Achievements',
    firstMeal: 'First meal',
    waterWeek: '{{total}}-day water streak',
    tenWorkouts: '{{total}} workouts',
    season: 'All of Season {{season}}',
    earnedOn: 'Earned on {{date}}',
    ahead: 'Still ahead',
    new: 'Earned today: {{names}}',
  },
  lookBack: {
    title: 'Looking back',
    first: 'Your first week',
    latest: 'Your past week',
    range: 'What went well from {{from}} to {{to}}',
    waiting: 'A week after your first entry, you will see here what went well.',
    newWeek:
      'A new week has begun. What goes well in it will be here at its end.',
    wentWell: {
      water: 'You logged water {{when}}',
      meals: 'You logged meals {{when}}',
      mood: 'You noted your mood {{when}}',
      steps: 'You reached your step goal {{when}}',
      workouts: 'You worked out {{when}}',
    },
    everyDay: 'every day',
    onDays_one: 'on {{count}} day',
    onDays_other: 'on {{count}} days',
    more: 'More than the week before',
  },
  goals: {
    title: 'One idea for this week',
    stepGoal: {
      higher:
        'You walked about {{typical}} steps on a typical day. Would a goal of {{proposed}} suit you?',
      lower:
        'You walked about {{typical}} steps on a typical day. A goal of {{proposed}} would be closer to hand.',
      changed: 'Your step goal is now {{value}}.',
    },
    waterGoalMl: {
      higher:
        'You logged about {{typical}} ml of water on a typical day. Would a goal of {{proposed}} ml suit you?',
      lower:
        'You logged about {{typical}} ml of water on a typical day. A goal of {{proposed}} ml would be closer to hand.',
      changed: 'Your water goal is now {{value}} ml.',
    },
    take: 'Use {{value}}',
    keep: 'Keep {{value}}',
  },
  patterns: {
    title: 'Patterns',
    waiting:
      'Patterns need a mood on {{total}} days of the last four weeks. You have {{done}} so far.',
    none: 'Nothing stands out in the last four weeks. If something does, it will appear here.',
    workouts: 'Your mood was higher on the {{days}} days you worked out.',
    steps:
      'Your mood was higher on the {{days}} days you reached your step goal.',
    water:
      'Your mood was higher on the {{days}} days you reached your water goal.',
    figures:
      '{{higher}} out of {{top}} on average, and {{lower}} on other days',
    caution:
      'Seen in your last four weeks. It does not show that one causes the other.',
  },
};
