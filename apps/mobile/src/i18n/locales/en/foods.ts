export const foods = {
  search: {
    add: 'Add to the meal',
    swap: 'What was it?',
    label: 'Food or dish',
    placeholder: 'In English or Arabic',
    busy: 'Searching…',
    tooLong: 'Search with at most {{length}} characters.',
    none: 'Nothing found by that name',
    noneHint: 'Try fewer words or another name, or enter it manually.',
    offline:
      'You are offline, and search needs a connection. You can still enter the meal manually.',
    failed:
      'Search did not answer just now. You can still enter the meal manually.',
    withoutUsda:
      'USDA is not answering, so these results are from our own food list only.',
    examplesTitle: 'Everyday foods',
    examples: {
      egg: 'Egg',
      bread: 'Bread',
      rice: 'Rice',
      ful: 'Ful',
      chicken: 'Chicken',
      dates: 'Dates',
      salad: 'Salad',
      tea: 'Tea',
    },
    about:
      'Home dishes are here too, under the names you know them by. Figures come from USDA FoodData Central.',
  },
};
