export const reminders = {
  title: 'Reminders',
  intro: 'Choose the ones that help. Each has its own times.',
  water: {
    name: 'Water',
    title: 'A cup of water?',
    body: 'Now is a good moment for one.',
  },
  meals: {
    name: 'Meals',
    title: 'What did you have?',
    body: 'Log your meal while you remember it.',
  },
  workouts: {
    name: 'Workouts',
    title: 'Time to move a little',
    body: 'Your workout is ready when you are.',
  },
  summary: {
    name: 'Daily summary',
    title: 'Your day in brief',
    body: 'See today’s meals, water, steps and mood.',
  },
  suhoor: {
    name: 'Suhoor reminder',
    title: 'Time for suhoor',
    body: 'Something to eat and a cup of water before your fast.',
  },
  time: '{{name}}, time {{place}}',
  removeTime: '{{name}}: remove {{time}}',
  addTime: 'Add a time',
  workoutDaysOnly: 'On your workout days only',
  whileFasting: 'Today, around your fast: {{times}}',
  quietWhileFasting: 'Silent today, for your fast',
  battery:
    'If reminders come late or not at all, let Rifq run without battery limits.',
  batterySettings: 'Open battery settings',
  denied: 'Notifications are off for Rifq, so these reminders cannot ring.',
  muted: 'This reminder is switched off in your phone’s settings.',
  cannotRing: 'Cannot ring until notifications are allowed',
  allow: 'Allow notifications',
  browser:
    'Reminders ring in the phone app, not in a browser. What you choose here syncs to your phone when you next open it.',
  notScheduled:
    'Your reminders could not be set. Rifq will try again when you next open it.',
};
