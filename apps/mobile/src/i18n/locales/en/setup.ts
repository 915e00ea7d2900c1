export const setup = {
  step: 'Step {{step}} of {{total}}',
  start: 'Start my day',
  sections: {
    about: {
      title: 'A little about you',
      why: 'Age and sex change how much energy a body uses at rest.',
    },
    body: {
      title: 'Your height and weight',
      why: 'What a body needs depends on its height and weight. A close guess is fine, and you can change it any time.',
    },
    activity: {
      title: 'What is a usual week like?',
      why: 'Moving uses energy too. Between two answers, the quieter one is usually closer.',
    },
    goal: {
      title: 'What would you like for now?',
      why: 'This moves your target a little down or up.',
    },
    habits: {
      title: 'Water and steps',
      why: 'These are ready to use as they are.',
    },
  },
  sex: {label: 'Sex', female: 'Female', male: 'Male'},
  birth: {label: 'Date of birth', date: 'Day', month: 'Month', year: 'Year'},
  fields: {
    heightCm: 'Height (cm)',
    heightFt: 'Height (ft)',
    heightIn: 'Inches',
    heightUnit: 'Unit of height',
    feetRule: 'Enter whole feet, then the inches, from {{min}} to {{max}}.',
    weightKg: 'Weight (kg)',
    weightLb: 'Weight (lb)',
    weightUnit: 'Unit of weight',
    waterGoalMl: 'Water a day (ml)',
    cupMl: 'Cup size (ml)',
    stepGoal: 'Steps a day',
  },
  stepGoals: {
    label: 'Suggested step goals',
    gentle: 'Gentle start: {{value}}',
    usual: 'Usual: {{value}}',
  },
  activity: {
    sedentary: {
      name: 'Mostly sitting',
      example: 'A desk or home day, getting around by car',
    },
    light: {
      name: 'Light activity',
      example: 'Housework and errands, or a walk on a few days',
    },
    moderate: {
      name: 'Moderate activity',
      example: 'A brisk walk or exercise on most days',
    },
    active: {
      name: 'High activity',
      example: 'On your feet all day, or hard exercise nearly daily',
    },
    very: {
      name: 'Very high activity',
      example:
        'Heavy work such as building or farming, or training twice a day',
    },
  },
  goal: {
    lose: {
      name: 'Lose weight',
      effect: 'Slowly, with a little less than you use',
    },
    maintain: {name: 'Maintain weight', effect: 'About as much as you use'},
    gain: {
      name: 'Gain weight',
      effect: 'Slowly, with a little more than you use',
    },
  },
  care: {
    title: 'Let’s keep it steady',
    growing:
      'Under eighteen, your body is still growing and needs its energy. Your goal stays at maintaining your weight, unless a doctor or dietitian has advised you to lose weight.',
    underweight:
      'Your weight is already low for your height, and losing more could harm you. Your goal stays at maintaining your weight, unless a doctor or dietitian has advised otherwise.',
    maintain: 'Keep maintaining',
    advised: 'A doctor or dietitian advised it',
    pregnancy:
      'This figure is not meant for pregnancy or breastfeeding, when a body needs more. Your doctor can give you the right one.',
  },
};
