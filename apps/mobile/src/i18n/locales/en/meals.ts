export const meals = {
  forDay: 'For {{day}}',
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
      message:
        'The server is still loading its model, which can take a few minutes the first time.',
    },
    model_unavailable: {
      title: 'Photo analysis is not available',
      message:
        'The server could not load its model. Search and manual entry work as usual.',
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
      title: 'You withdrew photo consent',
      message:
        'The analysis was stopped. You can give consent again in Profile.',
    },
    image_too_large: {
      title: 'That photo is too large',
      message: 'The server could not accept it. A smaller one should work.',
    },
    not_an_image: {
      title: 'That did not arrive as a photo',
      message: 'Please take or choose another.',
    },
    unsupported_image: {
      title: 'The server cannot read that format',
      message: 'A JPEG, PNG or WebP photo will work.',
    },
    broken_image: {
      title: 'That photo arrived damaged',
      message: 'Please take or choose it again.',
    },
  },
  unsure: {
    title: 'Which dish is it?',
    message: 'The AI is not sure. Pick the closest, then check the figures.',
    other: 'Something else',
  },
  form: {
    check: 'Check your meal',
    manual: 'Enter a meal',
    edit: 'Edit meal',
    name: 'Name',
    estimatedName: 'Name · AI estimate',
    namePlaceholder: 'What did you have?',
    orWasIt: 'Or was it',
    searchInstead: 'Search…',
    mealType: 'Meal type',
    mend: 'Check the marked fields above, then save.',
    save: 'Save meal',
  },
  fields: {
    kcal: 'Calories (kcal)',
    grams: 'Weight (g)',
    proteinG: 'Protein (g)',
    carbsG: 'Carbs (g)',
    fatG: 'Fat (g)',
  },
  origin: {
    usda: 'From USDA FoodData Central, food {{id}}.',
    recipe: 'From a recipe of USDA FoodData Central ingredients.',
    scaling: 'These figures scale when you change the amount.',
    manual: 'Only the name and the calories are needed.',
  },
  amount: {
    title: 'How much did you eat?',
    count: 'How many',
    units: 'Unit',
    type: 'Lets you type the amount',
    less: 'Less',
    lessOf: 'Less {{name}}',
    moreOf: 'More {{name}}',
    measures: 'Portion',
    measure: '{{name}} · {{grams}}\u00a0g',
    only: 'One portion: {{measure}}',
    photo: 'as pictured',
    logged: 'as logged',
    search: 'serving',
    quarter: '¼',
    half: '½',
    oneAndAHalf: '1½',
    fewer: 'One portion fewer',
    more: 'More',
  },
  label: {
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
    title: 'On the plate',
    choose: 'The food to edit',
    add: 'Add a side',
    remove: 'Remove {{name}}',
    putBack: 'Put back {{name}}',
    unnamed: 'Unnamed food',
    unfinished: 'Some details are needed',
  },
};
