export const common = {
  appName: 'Rifq',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  earlierMonth: 'Earlier month',
  laterMonth: 'Later month',
  loading: 'One moment…',
  notNow: 'Not now',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  saveFailed:
    'That was not saved. Check that your phone has free space, then try again.',
  readFailed:
    'Your diary could not be read from this phone. Nothing has been erased.',
  tabs: {
    Today: 'Today',
    Workouts: 'Workouts',
    Progress: 'Progress',
    Profile: 'Profile',
  },
  units: {
    kcal: '{{value}} kcal',
    g: '{{value}} g',
    ml: '{{value}} ml',
    kg: '{{value}} kg',
  },
  macros: {proteinG: 'Protein', carbsG: 'Carbs', fatG: 'Fat'},
  mealTypes: {
    breakfast: 'Breakfast',
    lunch: 'Lunch',
    dinner: 'Dinner',
    snack: 'Snack',
  },
  moods: {'1': 'Very low', '2': 'Low', '3': 'Okay', '4': 'Good', '5': 'Great'},
  leave: {
    title: 'Leave without saving?',
    message: 'What you entered here has not been saved yet.',
    stay: 'Keep editing',
    discard: 'Leave',
  },
  otherTab: {title: 'Rifq is open in another tab', useHere: 'Use it here'},
  rules: {
    required: 'Please fill this in.',
    not_chosen: 'Please choose one.',
    not_a_number: 'Enter a number from {{min}} to {{max}}, in digits only.',
    ambiguous_number:
      'That point could mean thousands or a fraction. Leave it out, or use fewer decimals.',
    out_of_range: 'Enter a number from {{min}} to {{max}}.',
    not_whole: 'Enter a whole number from {{min}} to {{max}}.',
    name_too_long: 'Use at most {{length}} characters.',
    invalid_text: 'This has a character that cannot be saved.',
    invalid_email: 'Enter an e-mail address such as name@example.com.',
    not_six_digits: 'The code has six digits.',
    invalid_date:
      'That date is not on the calendar. Check the day and the month.',
    year_not_full: 'Enter the year with all four digits.',
    age_out_of_range: 'Rifq is for ages {{min}} to {{max}}.',
  },
  errors: {
    offline: 'No connection right now. This part needs one.',
    internal: 'Something went wrong on our side. Please try again.',
    invalid_email: 'That e-mail address does not look right.',
    invalid_code:
      'That code is wrong or has expired. A code lasts {{minutes}} minutes.',
    too_many_codes:
      'Several codes were sent to this address already. Use the latest, or try again in an hour.',
    too_many_tries: 'Too many wrong codes. Please ask for a new one later.',
    mail_unavailable:
      'The e-mail could not be sent. Please try again in a little while.',
    rate_limited: 'Too many requests. Please try again in a little while.',
    database_unavailable:
      'The server is not ready. Please try again in a little while.',
    disclosure_changed:
      'How photos are handled has just changed. Please read it again.',
  },
};
