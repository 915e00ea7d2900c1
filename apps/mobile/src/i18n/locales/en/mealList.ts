export const mealList = {
  addMeal: 'Add a meal',
  empty: 'No meals on this day yet',
  emptyHint: 'Add one by photo, by search or by hand.',
  editHint: 'Opens it for editing',
  remove: 'Delete {{name}}',
  removed: 'Deleted {{name}}',
  weekAverage: 'Week’s average: {{value}} kcal',
  overDays_one: 'From {{count}} logged day, against a target of {{target}}',
  overDays_other: 'From {{count}} logged days, against a target of {{target}}',
  calories: {
    of: 'of {{target}} kcal',
    gramsOf: '{{eaten}} of {{target}} g',
    left: '{{value}} kcal left',
    above: '{{value}} kcal above target',
  },
  sheet: {
    title: 'Add a meal',
    photo: 'Photo',
    search: 'Search food',
    manual: 'Manual',
    offline:
      'You are offline, and photo analysis needs a connection. You can still enter the meal manually.',
    revoked: 'AI analysis is off. You can turn it on again in Profile.',
  },
  quick: {
    yesterday: 'Same as yesterday',
    dayBefore: 'Same as the day before',
    usual: 'Your usual',
    favourites: 'Favourites',
    showAll: 'Show all',
    added: '{{meal}}: added {{names}}',
  },
  favourites: {
    add: 'Add {{name}} to favourites',
    remove: 'Remove {{name}} from favourites',
    added: 'In your favourites, with this portion.',
    removed: '{{name}} is no longer a favourite.',
    empty:
      'Tap the star beside a meal. It will wait, with its portion, at the top when you next add a meal.',
  },
};
