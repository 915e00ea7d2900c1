export const today = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  backToToday: 'Back to today',
  openDay: 'Open another day',
  marks: {today: 'today', logged: 'has entries'},
  sync: {
    offline: 'Offline. You can keep logging.',
    waiting_one: '{{count}} change waiting to sync',
    waiting_other: '{{count}} changes waiting to sync',
    setAside:
      'The following could not be saved to your account. Please enter it again.',
    deletedElsewhere:
      'Your changes to the following were not kept, because it was deleted on another phone.',
    accountFull:
      'Your account is full, so new entries stay on this phone. Deleting old entries makes room for them.',
    kinds: {
      meal: 'A meal',
      water: 'A cup of water',
      mood: 'A mood',
      profile: 'A profile change',
      weighIn: 'A weigh-in',
      exercise: 'Exercise',
      workoutProgress: 'Workout progress',
      workoutCompletion: 'A workout',
      other: 'A setting',
    },
  },
};
