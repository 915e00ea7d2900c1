export const routine = {
  pace: {
    question: 'Where are you starting from?',
    note: 'This only changes the guidance. Every feature stays open, and you can change your answer in Profile.',
    title: 'Guidance',
    sameFeatures: 'Every feature stays open, whichever you choose.',
    skip: 'Skip',
    starting: {
      name: 'Just starting',
      detail: 'One suggestion at a time, with nothing to catch up on.',
    },
    routine: {
      name: 'I have a routine',
      detail: 'Straight to quick logging, with a look back each week.',
    },
    bringBack: 'Bring back suggestions I put off',
    broughtBack: 'They can appear again, on Today and in your look back.',
  },
  guidance: {
    next: 'Next one',
    noMore: 'That is enough for today.',
    oneMore: 'There is one more suggestion, if you feel like it.',
    makesARun_one: 'Today would start a new streak.',
    makesARun_other: 'Today would make it {{count}} days in a row.',
  },
  suggestions: {
    welcomeCup: {
      title: 'Welcome back',
      reason: 'It’s good to see you. A cup of water is an easy place to begin.',
      action: 'Log a cup',
      done: 'Good to have you here',
    },
    welcomeMood: {
      title: 'Welcome back',
      reason: 'It’s good to see you. How you feel is an easy place to begin.',
      action: 'Pick a face',
      done: 'Good to have you here',
    },
    firstCup: {
      title: 'Start with a cup of water',
      reason: 'It’s the easiest habit there is: one tap for each cup.',
      action: 'Log a cup',
      done: 'Your first cup is in',
    },
    firstMood: {
      title: 'Log how you feel',
      reason: 'One face a day shows, in time, what does you good.',
      action: 'Pick a face',
      done: 'Your first mood is logged',
    },
    firstMeal: {
      title: 'Log your first meal',
      reason: 'Whatever you ate last will do. A rough figure is enough.',
      action: 'Log a meal',
      done: 'Your first meal is in',
    },
    firstWorkout: {
      title: 'Try a short warm-up',
      reason: 'Just {{length}}, at home and with no equipment.',
      action: 'Start',
      done: 'Your first workout is done',
    },
    reminder: {
      title: 'Let Rifq remember for you',
      reason: 'One reminder, at a time you choose, helps a habit settle.',
      action: 'Choose one',
      done: 'Your reminder is set',
    },
    connectSteps: {
      title: 'Let your walking count',
      reason: 'Rifq can read steps from your phone, with nothing to log.',
      action: 'Connect',
      done: 'Your steps are connected',
    },
    gentleSteps: {
      title: 'A gentler step goal?',
      reason: '{{steps}} steps is a good start. You can raise it any time.',
      action: 'Use {{steps}}',
      done: 'Your step goal is set',
    },
    workoutDays: {
      title: 'Choose your workout days',
      reason: 'Your workout will wait here on those days. The others are rest.',
      action: 'Pick days',
      done: 'Your workout week is set',
    },
    dailyCup: {
      title: 'Today’s first cup',
      reason: 'A single cup makes today count.',
      action: 'Log a cup',
      done: 'Today counts for water',
    },
    dailyMood: {
      title: 'A moment for your mood',
      reason: 'Each day you log makes the picture clearer.',
      action: 'Pick a face',
      done: 'Today’s mood is logged',
    },
    dailyMeal: {
      title: 'Log one of today’s meals',
      reason: 'Log a food twice, and from then on it takes a single tap.',
      action: 'Log a meal',
      done: 'Today counts for meals',
    },
    lookBack: {
      title: 'A look back at your week',
      reason: 'What went well and what changed, in under a minute.',
      action: 'Have a look',
    },
    settled: {
      title: 'This is your routine now',
      reason:
        '{{days}} days of looking after yourself. From here, a weekly look back is enough.',
      action: 'See progress',
    },
    ramadan: {
      title: 'Fasting this Ramadan?',
      reason: 'Rifq can follow your fast, from suhoor to iftar.',
      action: 'Yes, set it up',
    },
  },
};
