import {FoodCatalogue} from '@wellness/core';
import {readCatalogueFile} from '#/lib/catalogueFile';

// Babel rewrites Unicode patterns for phones, which core's own tests would not notice.
test("the phone's build reads a typed meal from its own copy of the catalogue", async () => {
  const finder = new FoodCatalogue(await readCatalogueFile()).finder({
    locale: 'en',
  });
  expect(finder.search('٣ بَيضات و½ cup of Rice + 🍌')).toMatchObject({
    plate: [
      {id: 'boiled-egg', grams: 150},
      {id: 'white-rice', grams: 79},
    ],
    unknown: ['🍌'],
  });
});
