export const ideas = {
  title: 'One thing to try',
  accept: 'I’ll try it',
  decline: 'Not this week',
  thisWeek: 'This week’s small step',
  doneToday: 'Done today',
  accepted: 'It is on Today, and your next look back will say how it went.',
  declined: 'That’s fine. This idea won’t come back unless you ask for it.',
  reconsider: 'Change my answer',
  none: 'No new idea this week. Ideas come only when your diary clearly shows something.',
  outcome: {
    title: 'Your small step: {{step}}',
    notSeen: 'It didn’t show in your diary, and that’s fine.',
    once: '{{seen}}.',
    plain: '{{seen}} on {{days}}.',
    more: '{{seen}} on {{days}}, up from {{before}}.',
    same: '{{seen}} on {{days}}, as in the week before.',
  },
  twice: 'twice',
  times_one: 'once',
  times_other: '{{count}} times',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  fats: {oil: 'oil', ghee: 'ghee', butter: 'butter'},
  fewerSpoons: {
    '1': 'No sugar instead of one spoon',
    '2': 'One spoon of sugar instead of two',
    '3': 'Two spoons of sugar instead of three',
    '4': 'Three spoons of sugar instead of four',
  },
  kinds: {
    sweetDrink: {
      evidence:
        'You had “{{name}}” {{times}}. {{fewerSpoons}} is about {{kcal}} kcal less a day.',
      step: '{{fewerSpoons}} in “{{name}}”',
      seen: 'You had it that way',
    },
    softDrink: {
      evidence:
        'You had a sweet fizzy drink on {{days}}. Water in place of one is about {{kcal}} kcal less.',
      step: 'A day with water in place of a fizzy drink',
      seen: 'Your meals came with no sweet fizzy drink',
    },
    lighterCooking: {
      evidence:
        'You had “{{name}}” {{times}} in four weeks. With half the {{fat}}, the same amount is about {{kcal}} kcal less.',
      step: '“{{name}}” with less {{fat}}',
      seen: 'You had it that way',
    },
    addSnack: {
      evidence:
        'On {{days}} with three meals you logged about {{usual}} a day, well under your target of {{aim}}. If that was everything, a snack would do you good.',
      step: 'A snack between meals',
      seen: 'You logged a snack',
    },
    breakfastProtein: {
      evidence:
        'Your breakfasts had about {{usual}} of protein. A boiled egg adds {{others}}, and helps a breakfast last.',
      step: 'An egg, or other protein, at breakfast',
      seen: 'Breakfast reached {{aim}} of protein',
    },
    suhoorProtein: {
      evidence:
        'Your suhoor had about {{usual}} of protein. A boiled egg adds {{others}}, and helps it last into the day.',
      step: 'An egg, or other protein, at suhoor',
      seen: 'Suhoor reached {{aim}} of protein',
    },
    vegetables: {
      evidence:
        'Your meals had few or no vegetables on {{days}}. A small salad, or a cucumber and a tomato, is an easy thing to add.',
      step: 'Salad or vegetables beside a meal',
      seen: 'You had some',
    },
    fruit: {
      evidence:
        'Your diary had little or no fruit on {{days}}. Whatever is in season would do, after a meal or between two.',
      step: 'A piece of fruit',
      seen: 'You had some',
    },
    wholegrain: {
      evidence:
        'You had “{{name}}” {{times}}. The wholegrain kind has more fibre, and you could try it at one meal.',
      step: 'The wholegrain kind in place of “{{name}}”',
      seen: 'You had it',
    },
    oldFavourite: {
      evidence:
        'A few weeks ago you had “{{name}}” {{times}}, and it hasn’t been in your diary since. It could be nice to have again.',
      step: '“{{name}}” again',
      seen: 'You had it',
    },
    fish: {
      evidence:
        'In the last four weeks you logged {{days}} of meals with no fish. One fish meal would make a change, and tinned tuna counts.',
      step: 'One meal with fish',
      seen: 'You had fish',
    },
    dryWeekday: {
      evidence:
        'On {{weekday}}s you log about {{usual}} of water, and on other days {{others}}. A filled bottle within reach could help.',
      step: '{{aim}} of water on {{weekday}}',
      seen: 'You reached it',
    },
    nightWater: {
      evidence:
        'You logged about {{usual}} of water on fasting days. One more cup between iftar and suhoor would bring it to about {{others}}.',
      step: 'One more cup between iftar and suhoor',
      seen: 'You reached {{aim}}',
    },
    oneMoreCup: {
      evidence:
        'You logged about {{usual}} of water a day. One more cup, with a meal perhaps, would bring it to about {{others}}.',
      step: 'One more cup of water a day',
      seen: 'You reached {{aim}}',
    },
    morningCup: {
      evidence:
        'On {{days}}, you logged your first cup of water after noon. One in the morning gives the day a head start.',
      step: 'A cup of water before noon',
      seen: 'You logged one',
    },
    exerciseWater: {
      evidence:
        'On days with half an hour of exercise or more, you log about {{usual}} of water, no more than on other days. A cup afterwards helps replace what you sweat.',
      step: 'An extra cup of water after exercise',
      seen: 'You exercised and reached {{aim}}',
    },
    waterGoalMl: {
      evidence:
        'You logged about {{usual}} of water a day. Would a goal of {{aim}} suit you better than {{replaces}}?',
      step: 'A new goal of {{aim}} of water a day',
      seen: 'You reached it',
    },
    moodAndWater: {
      evidence:
        'In four weeks you logged a mood on {{days}} when you reached your water goal. It averaged {{mood}} out of {{top}}, and {{otherMood}} when you didn’t. That may be chance, but it is worth a try.',
      step: '{{aim}} of water, and see how you feel',
      seen: 'You reached it',
    },
    moodAndExercise: {
      evidence:
        'In four weeks you logged a mood on {{days}} with exercise. It averaged {{mood}} out of {{top}}, and {{otherMood}} on other days. That may be chance, but it is worth a try.',
      step: 'Some exercise, and see how you feel',
      seen: 'You were active',
    },
    backToSport: {
      evidence:
        'You logged “{{sport}}” {{times}} in the last four weeks. If you enjoyed it, is there a day for it again?',
      step: 'Time for “{{sport}}” again',
      seen: 'You logged it',
    },
    stillWeekday: {
      evidence:
        'On {{weekday}}s you walk about {{usual}}, and on other days {{others}}. A short walk would narrow the gap.',
      step: '{{aim}} on {{weekday}}',
      seen: 'You reached it',
    },
    iftarWalk: {
      evidence:
        'You fasted on {{days}}. An easy walk of {{aim}}, an hour or two after iftar, is a gentle way to keep moving.',
      step: 'A walk of {{aim}} after iftar',
      seen: 'You were active that long',
    },
    shortWalk: {
      evidence:
        'You kept your diary on {{days}}. Exercise can go in it too, and a walk of {{aim}} counts.',
      step: 'A walk of {{aim}}',
      seen: 'You were active that long',
    },
    oneMoreDay: {
      evidence:
        'You were active on {{days}}, for {{usual}} in all. Another day, with just {{aim}}, would build on that.',
      step: 'One more active day',
      seen: 'You were active',
    },
    strengthDay: {
      evidence:
        'You were active for {{usual}}. WHO also advises two strength days a week, and a short strength workout at home makes one.',
      step: 'A strength workout, at home or at the gym',
      seen: 'You did one',
    },
    longerWalk: {
      evidence:
        'You went for a walk {{times}}, and the longest took {{usual}}. One of this week’s could go a little further.',
      step: 'One walk of {{aim}}',
      seen: 'You walked that long',
    },
    stepGoal: {
      evidence:
        'You walked about {{usual}} a day. Would a goal of {{aim}} suit you better than {{replaces}}?',
      step: 'A new goal of {{aim}} a day',
      seen: 'You reached it',
    },
    moodAndSteps: {
      evidence:
        'In four weeks you logged a mood on {{days}} when you reached your step goal. It averaged {{mood}} out of {{top}}, and {{otherMood}} when you didn’t. That may be chance, but it is worth a try.',
      step: '{{aim}}, and see how you feel',
      seen: 'You reached it',
    },
    gentleWeek: {
      evidence:
        'You felt low on {{days}}. This week needs no new goal, only a little time for yourself. If the feeling stays, talking to someone you trust, or to a doctor, can help.',
      step: 'A quiet moment, then log how you feel',
      seen: 'You logged your mood',
    },
    restDay: {
      evidence:
        'You trained on {{days}}. Muscles grow stronger while they rest, so a day off is part of training.',
      step: 'A day off training',
      seen: 'You logged no hard training',
    },
    heavyWeekday: {
      evidence:
        '{{weekday}}s have felt heavier lately: {{mood}} out of {{top}}, beside {{otherMood}} on other days. You could keep a little of that day for something you enjoy.',
      step: 'A break on {{weekday}}, then log how you feel',
      seen: 'You logged that day’s mood',
    },
    lateCaffeine: {
      evidence:
        'You had tea or coffee in the evening on {{days}}. Caffeine lasts for hours, so anise or chamomile may make sleep easier.',
      step: 'An evening without tea or coffee',
      seen: 'You logged an evening with neither',
    },
    earlyNight: {
      evidence:
        'On {{days}} you made entries after midnight. If your days allow it, one earlier night could feel good.',
      step: 'In bed before midnight',
      seen: 'You made no entry after midnight',
    },
    easyDay: {
      evidence:
        'You trained on {{days}}. On a day off, one of the short warm-ups in Workouts is an easy way to loosen up.',
      step: 'A gentle warm-up on a day off',
      seen: 'You did one',
    },
    dailyProtein: {
      evidence:
        'On days with three meals you logged about {{usual}} of protein, well under your goal. A pot of Greek yogurt adds {{others}}.',
      step: 'Yogurt, or other protein, once more a day',
      seen: 'You reached {{aim}} of protein',
    },
    breakfast: {
      evidence:
        'On {{days}} you logged lunch and dinner, but no breakfast. If mornings leave you hungry, something small would do, such as dates and milk.',
      step: 'A small breakfast',
      seen: 'You logged breakfast',
    },
    otherFruit: {
      evidence:
        'You had “{{name}}” {{times}}. Each fruit brings something of its own, so another kind could join it this week.',
      step: 'Another fruit, beside “{{name}}”',
      seen: 'You had another',
    },
    pulses: {
      evidence:
        'In the last four weeks you logged {{days}} of meals with few or no pulses. Lentils, chickpeas and beans bring both protein and fibre.',
      step: 'One meal with lentils, chickpeas or beans',
      seen: 'You had some',
    },
    bestWaterDay: {
      evidence:
        'On {{weekday}} you logged about {{usual}} of water, and on other days {{others}} on average. Whatever helped that day might help again.',
      step: 'Another day with {{aim}} of water',
      seen: 'You reached it',
    },
    noteWater: {
      evidence:
        'You kept your diary on {{days}}. Water can go in it too, at one tap a cup, and a few days are enough to see how much you drink.',
      step: 'Log the water you drink',
      seen: 'You logged water',
    },
    bestDay: {
      evidence:
        'On {{weekday}} you walked about {{usual}}, and on other days {{others}} on average. Whatever that day held, could it happen once more?',
      step: 'One day with {{aim}}',
      seen: 'You reached it',
    },
    moreSteps: {
      evidence:
        'You walked about {{usual}} a day. Ten more minutes on foot, on an errand or a call, would bring it to about {{aim}}.',
      step: 'Ten more minutes on foot',
      seen: 'You reached {{aim}}',
    },
    dinnerWalk: {
      evidence:
        'You logged dinner on {{days}}. A new habit settles best beside an old one, so a walk of {{aim}} could follow it.',
      step: 'A walk of {{aim}} after dinner',
      seen: 'You logged a walk that long',
    },
    newSport: {
      evidence:
        'You logged exercise {{times}} in four weeks. A change can keep it fresh, and “{{sport}}” wasn’t among them.',
      step: 'Try “{{sport}}” once',
      seen: 'You logged it',
    },
    goodDay: {
      evidence:
        'By the moods you logged, {{weekday}} was one of your best days. If you remember what made it good, could this week hold a little of the same?',
      step: 'A little of what made {{weekday}} good',
      seen: 'You felt good or great',
    },
    noteMood: {
      evidence:
        'You kept your diary on {{days}}. A moment each evening to log how you feel would show, in time, what does you good.',
      step: 'Pause in the evening, and log how you feel',
      seen: 'You logged your mood',
    },
  },
};
