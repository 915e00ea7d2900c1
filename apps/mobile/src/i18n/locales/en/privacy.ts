export const privacy = {
  title: 'Privacy',
  ask: {
    title: {
      unasked: 'Before your first photo',
      revoked: 'Turn photo analysis back on?',
      outdated: 'Before your next photo',
    },
    why: 'An AI model estimates the calories. You check the result before anything is saved.',
    whyAgain:
      'Who receives photos, or how long they are kept, has changed since you agreed. So we are asking again.',
    withdraw: 'You can revoke this any time in Profile.',
    agree: 'I agree',
  },
  facts: {
    title: 'When you send a meal photo',
    sent: 'What is sent',
    sentDetail: 'One compressed photo and your app language. Nothing else.',
    recipient: 'Who sees it',
    retention: 'How long it is kept',
    removed: 'What is removed first',
    removedDetail: 'Location and camera details.',
    unread: 'We could not load how photos are handled.',
  },
  standing: {
    on: 'Photo analysis is on',
    off: 'Photo analysis is off',
    unasked: 'No photo is sent unless you agree first.',
    granted: 'You agreed on {{date}}.',
    outdated:
      'How photos are handled has changed since you agreed on {{date}}.',
    revoked: 'You revoked consent on {{date}}.',
    unsent:
      'This phone has stopped sending photos. Your other phones will follow once it is back online.',
    revoke: 'Revoke AI consent',
    give: 'Read and give consent',
  },
  data: {
    title: 'The rest of your data',
    phone: 'Stays on this phone',
    phoneDetail:
      'Your steps. They are read from your phone’s health app, never changed and never sent.',
    synced: 'Syncs to your account',
    syncedDetail:
      'Your e-mail, profile and weigh-ins, meals without their photos, water, mood, workouts, achievements, your routine, reminder and fasting settings (with the city chosen for fasting times), and the model of each signed-in phone.',
    search: 'Your search words',
    notToUsda: 'They go to this app’s server only, and not to USDA.',
    toUsda:
      'This app’s server passes them on to USDA FoodData Central, with nothing that says who you are.',
    yours:
      'In Profile you can export everything, sign out to erase this phone’s copy, or delete your account.',
  },
  sent: {
    title: 'What was sent',
    pixels: {name: 'This photo', value: '{{width}} × {{height}} pixels'},
    bytes: {name: 'Its size', value: '{{bytes}} bytes'},
    locale: {name: 'App language', value: 'English ({{code}})'},
    nothingElse:
      'Nothing else, apart from the sign-in check that every request has. Location and camera details were removed first. The app forgets this photo when you close the form.',
  },
};
