export const activity = {
  title: 'Activity',
  steps: 'Steps',
  today: 'Steps today',
  onDay: 'Steps on {{day}}',
  ofGoal: 'of {{goal}} steps',
  ofGoalAndMinutes: 'of {{goal}} steps, {{length}}',
  shortMinutes_one: '{{count}} min',
  shortMinutes_other: '{{count}} min',
  goal: 'Your goal is {{goal}}',
  aboutChart: 'The dashed line is your goal. Your steps stay on this phone.',
  notOpened: 'That could not be opened. Please try your phone’s settings.',
  sports: {
    walk: 'Walk',
    run: 'Run',
    gym: 'Gym',
    football: 'Football',
    swim: 'Swim',
    cycle: 'Cycle',
    other: 'Other',
  },
  exercise: {
    title: 'Exercise',
    about:
      'A walk or a match counts for your week and your streak. Your calorie target stays the same.',
    add: 'I exercised',
    edit: 'Edit exercise',
    sport: 'Kind of exercise',
    howLong: 'For how many minutes?',
    minutes: 'Or type the minutes',
    added: 'Added: {{sport}}, {{length}}',
    removed: 'Deleted: {{sport}}, {{length}}',
  },
  active: {
    title: 'Activity in the last seven days',
    titleUpTo: 'Activity in the week to {{date}}',
    minutes: 'Active minutes',
    strengthDays: 'Strength days',
    of: 'of {{advised}}',
    met: '({{advised}} advised)',
    adult:
      'Beside WHO’s guidance for a week. The gym, or a workout beyond a warm-up, makes a strength day.',
    teen: 'Beside WHO’s guidance for your age: {{teenMinutes}} minutes a day, on average.',
  },
  card: {
    checking: 'Reading steps…',
    connected: 'No steps recorded',
    unasked: 'Tap to connect steps',
    denied: 'Access to steps is off',
    notInstalled: 'Needs Health Connect',
    noData: 'No steps found',
    failed: 'Steps could not be read',
    unsupported: 'Steps not available here',
  },
  failed: {
    title: 'Your steps could not be read',
    message:
      'Your phone’s health app did not answer just now. Your steps are still in it.',
    action: 'Try again',
  },
  unasked: {
    title: 'See your steps here',
    message:
      'Rifq reads your daily step count from your phone’s health app to show your progress. It reads nothing else and changes nothing, and your steps stay on this phone.',
    action: 'Connect steps',
  },
  denied: {
    title: 'Access to steps is off',
    message:
      'Rifq is not allowed to read your steps. In Health Connect, open App permissions, choose Rifq and allow Steps. Everything else works without it.',
    action: 'Open settings',
  },
  notInstalled: {
    title: 'Health Connect is needed',
    message:
      'Android keeps steps in Health Connect, which is missing or out of date on this phone. Everything else works without it.',
    action: 'Get Health Connect',
  },
  noSource: {
    title: 'No steps yet',
    message:
      'Access is on, but Health Connect has no steps from the last week. If none appear after a walk, let your step-counting app or watch share with Health Connect.',
    action: 'Open settings',
  },
  noneOrHidden: {
    title: 'No steps could be read',
    message:
      'Apple Health gave no steps for the last week, and it does not say why. It may just have been unavailable. If trying again brings none, open the Health app, tap your picture, then Apps, then Rifq, and check that Steps is on.',
    action: 'Open the Health app',
  },
  unsupported: {
    title: 'Steps are not available on this device',
    message:
      'It has no health app to read from. Everything else works as usual.',
  },
  browser: {
    title: 'Steps are in the phone app',
    message:
      'A browser cannot read your phone’s health app, and your steps never leave the phone.',
  },
  guidance: {
    title: 'How much movement helps?',
    teen: 'For people under {{adultAge}}, the World Health Organization advises an average of {{teenMinutes}} minutes a day of moderate to vigorous activity.',
    adult:
      'The World Health Organization advises adults to be moderately active for {{least}} to {{most}} minutes a week, and to strengthen their muscles on two days or more. Brisk walking counts.',
    older:
      'From age {{olderAge}} it also advises balance and strength exercises on three days a week or more.',
    note: 'Any movement is better than none. WHO sets no step count: {{usualGoal}} is Rifq’s usual goal, and you can change yours.',
    changeGoal: 'Change my step goal',
  },
};
