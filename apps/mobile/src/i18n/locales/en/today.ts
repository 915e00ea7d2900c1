export const today = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  backToToday: 'Back to today',
  openDay: 'Open another day',
  sync: {
    offline: 'Offline. You can keep logging.',
    waiting_one: '{{count}} change waiting to sync',
    waiting_other: '{{count}} changes waiting to sync',
    setAside:
      'The server could not accept the following. Please enter it again.',
    kinds: {
      meal: 'A meal',
      water: 'A cup of water',
      mood: 'A mood',
      profile: 'A profile change',
      workoutProgress: 'Workout progress',
      workoutCompletion: 'A workout',
      other: 'A setting',
    },
  },
};
