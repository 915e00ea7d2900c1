export const meals = {
  ways: {
    retry: 'Try again',
    retake: 'Use another photo',
    search: 'Search for the food',
    manual: 'Enter manually',
    review: 'Read what changed',
  },
  camera: {
    title: 'Photograph your meal',
    starting: 'Opening the camera…',
    hint: 'Fit the whole plate in the circle, from above.',
    shoot: 'Take photo',
    gallery: 'Gallery',
    refused: {
      title: 'The camera needs your permission',
      message:
        'It is used only on this screen. You can also choose a photo from your gallery.',
      action: 'Allow the camera',
    },
    blocked: {
      title: 'The camera is off for Rifq',
      message:
        'Allow it in your phone’s settings, or choose a photo from your gallery.',
      action: 'Open settings',
    },
    blockedInBrowser: {
      title: 'The camera is off for this site',
      message:
        'Allow it in your browser’s site settings, or choose a photo from your gallery.',
      action: 'Try again',
    },
    unavailable: {
      title: 'No camera is available',
      message:
        'There may be none, or another app may be using it. You can choose a photo from your gallery.',
      action: 'Try again',
    },
  },
  unreadable: {
    heic_image:
      'That photo is in HEIC format, which cannot be opened here. Save it as a JPEG, or take a new one.',
    unsupported_image:
      'That image format cannot be opened here. Choose a JPEG, PNG or WebP photo.',
    broken_image: 'That photo is damaged or incomplete. Please choose another.',
    not_an_image: 'That file is not a photo. Please choose another.',
    no_photo: 'The photo did not come through. Please try again.',
  },
  photo: {
    alt: 'Your meal photo',
    analysing: 'Analysing…',
    offline:
      'You are offline, and photo analysis needs a connection. The photo waits here while this screen is open.',
  },
  failures: {
    no_food: {
      title: 'No food recognised, enter manually',
      message: 'A closer photo in good light may also help.',
    },
    timeout: {
      title: 'This is taking too long',
      message: 'Try the same photo again, or enter the meal yourself.',
    },
    model_loading: {
      title: 'Photo analysis is getting ready',
      message: 'This can take a few minutes the first time.',
    },
    model_unavailable: {
      title: 'Photo analysis is not available',
      message: 'Search and manual entry work as usual.',
    },
    analyser_busy: {
      title: 'Many photos are waiting',
      message: 'Try again in a moment. There is no need to retake it.',
    },
    analysis_failed: {
      title: 'The analysis did not finish',
      message:
        'Something went wrong on our side. You can try the same photo again.',
    },
    too_many_analyses: {
      title: 'That is all the photos for this hour',
      message:
        'Photos will work again within the hour. Search and manual entry work as usual.',
    },
    consent_required: {
      title: 'How photos are handled has changed',
      message:
        'This photo was not analysed. Read the new details, then decide.',
    },
    consent_revoked: {
      title: 'You revoked photo consent',
      message:
        'The analysis was stopped. You can give consent again in Profile.',
    },
    image_too_large: {
      title: 'That photo is too large',
      message: 'A smaller one should work.',
    },
    not_an_image: {
      title: 'That did not arrive as a photo',
      message: 'Please take or choose another.',
    },
    unsupported_image: {
      title: 'We cannot read that format',
      message: 'A JPEG, PNG or WebP photo will work.',
    },
    broken_image: {
      title: 'That photo arrived damaged',
      message: 'Please take or choose it again.',
    },
  },
  result: {
    about: 'About {{value}} kcal',
    likely: 'Likely {{min}}–{{max}}',
    byAi: 'AI estimate',
    maybe: 'Also there?',
    plus: '+ {{name}}',
    add: 'Add {{name}}',
  },
  shared: {
    question: 'This looks like more than one person’s. How much did you eat?',
    serving: 'One serving',
    quarter: 'A quarter',
    half: 'Half',
    all: 'All',
  },
  form: {
    check: 'Check your meal',
    manual: 'Enter a meal',
    edit: 'Edit meal',
    food: 'Edit food',
    name: 'Name',
    namePlaceholder: 'What did you have?',
    mealType: 'Meal type',
    save: 'Save meal',
    saveKcal: 'Save {{kcal}} kcal',
  },
  gone: {
    title: 'This meal is no longer here',
    message: 'It was deleted, or moved to another day.',
  },
  day: {
    title: 'Which day was it?',
    change: '{{day}}: change the day',
    today: 'Today',
    yesterday: 'Yesterday',
  },
  fields: {
    kcal: 'Calories (kcal)',
    grams: 'Weight (g)',
    proteinG: 'Protein (g)',
    carbsG: 'Carbs (g)',
    fatG: 'Fat (g)',
  },
  figures: {
    kcal: 'Calories',
    proteinG: 'Protein (g)',
    carbsG: 'Carbs (g)',
    fatG: 'Fat (g)',
  },
  own: {
    stays: 'Figures that you typed stay as they are when the amount changes.',
    scaleTo: 'Make it {{kcal}} kcal for this amount',
    scale: 'Scale my figures to this amount',
    reset: 'Use the food’s figures',
  },
  origin: {
    usda: 'From USDA FoodData Central, food {{id}}.',
    recipe: 'From a recipe of USDA FoodData Central ingredients.',
    approximate: 'Approximate: the nearest plain food to {{brand}}.',
    manual: 'Only the name and the calories are needed.',
  },
  amount: {
    title: 'How much did you eat?',
    count: 'How many',
    units: 'Unit',
    type: 'Lets you type the amount',
    less: 'Less',
    more: 'More',
    lessOf: 'Less {{name}}',
    moreOf: 'More {{name}}',
  },
  cooking: {
    title: 'How was it cooked?',
    usual: 'Usual',
    little: {
      oil: 'Little oil',
      ghee: 'Little ghee',
      butter: 'Little butter',
      sugar: 'Little sugar',
    },
    rich: {oil: 'Rich', ghee: 'Rich', butter: 'Rich', sugar: 'Extra sweet'},
    sugar: 'Spoons of sugar',
    noSugar: 'None',
    makeMine: 'Make it my recipe',
  },
  label: {
    title: 'Nutrition label',
    seen: 'This looks like a nutrition label. Copy its figures just as they are printed.',
    alt: 'Your photo of the label',
    enlarge: 'Enlarge the photo',
    shrink: 'Shrink the photo',
    namePlaceholder: 'What is it called?',
    tooMuch:
      'One food can have at most {{kcal}} kcal, and {{grams}} g of fat, carbs or protein.',
    per: 'The figures are',
    bases: {'100g': 'Per 100 g or ml', serving: 'Per serving'},
    servingGrams: {
      '100g': 'Serving size, if it gives one (g or ml)',
      serving: 'Serving size (g or ml)',
    },
    energy: {kcal: 'Energy (kcal)', kJ: 'Energy (kJ)'},
    energyUnit: 'Unit of energy',
    units: {kcal: 'kcal', kJ: 'kJ'},
  },
  plate: {
    add: 'Add a food or drink',
    replace: 'What was it?',
    change: 'Change food',
    open: 'Opens its name, amount and figures',
    doubtful: '{{name}}?',
    between: ' · ',
    approximate: 'approximate',
    other: 'Other…',
    find: 'Search…',
    notThere: 'Not there',
    remove: 'Remove',
    removeMarked: 'Remove {{number}}, {{name}}',
    putBack: 'Put back',
    usual: 'Your usual: {{amount}}',
    usualIn: 'Your usual: {{amount}} ({{weight}})',
    unnamed: 'Unnamed food',
    unknown: 'We did not understand this. Search for it, or remove it.',
    unfinished: 'Some details are needed. Tap to add them.',
    empty: 'Add a food, or put one back, before you save.',
  },
};
