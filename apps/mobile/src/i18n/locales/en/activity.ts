export const activity = {
  title: 'Activity',
  steps: 'Steps',
  today: 'Steps today',
  ofGoal: 'of {{goal}}',
  goal: 'Your goal is {{goal}}',
  week: 'Last 7 days',
  aboutChart: 'The dashed line is your goal. Your steps stay on this phone.',
  notOpened: 'That could not be opened. Please try your phone’s settings.',
  readFailed: 'Your steps could not be read just now.',
  card: {
    checking: 'Reading…',
    connected: 'None recorded',
    unasked: 'Tap to connect',
    denied: 'Access is off',
    notInstalled: 'Needs Health Connect',
    noData: 'No steps found',
    unsupported: 'Not available here',
  },
  unasked: {
    title: 'See your steps here',
    message:
      'Rifq reads your daily step count from your phone’s health store to show your progress. It reads nothing else and changes nothing, and your steps stay on this phone.',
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
    title: 'No steps found, or access is off',
    message:
      'Apple Health gave no steps for the last week. In the Health app, tap your picture, then Apps, then Rifq, and turn on Steps. Everything else works without it.',
    action: 'Open the Health app',
  },
  unsupported: {
    title: 'Steps are not available on this device',
    message:
      'It has no health store to read from. Everything else works as usual.',
  },
  browser: {
    title: 'Steps are in the phone app',
    message:
      'A browser cannot read your phone’s health store, and your steps never leave the phone.',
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
