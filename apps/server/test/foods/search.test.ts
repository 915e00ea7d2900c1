import fc from 'fast-check';
import {expect, test} from 'vitest';
import {scoreSearch} from '../../../../tools/foods/scoreSearch';
import {loadFoodCatalogue} from '../../src/foods/catalogue';
import {searchCatalogue} from '../../src/foods/search';
import {packagePath} from '../../src/paths';

const foods = loadFoodCatalogue();
const first = query => searchCatalogue(query, 1)[0]?.id;

test.each([
  ['white-rice', ['أرز', 'ارز', 'رز', 'الأَرُزّ', 'ﺍﺭﺯ', '\u200fرز ', 'RICE']],
  ['boiled-egg', ['egg', 'eggs', 'بيضة', 'بـيـض', 'بیض', 'بيضتين', '٢ بيض']],
  ['cooked-beef', ['لحمه', 'لحمة', 'اللحوم']],
  ['rice-pudding', ['رز بلبن', 'أرز بالحليب', 'رز بلحليب', 'pudding rice']],
  ['tabbouleh', ['tabouli', 'taboula', 'tabb']],
  ['tomato', ['tomatoe', 'tomatoes', 'tmoato', 'بندورة', 'tamatem']],
  ['luqaimat', ['lgeimat', 'lugaimat']],
  ['rice-with-vermicelli', ['رز بشعرية']],
  ['almond-milk', ['حليبا للوز', 'حليب اللز', 'almon dmilk']],
  ['vanilla-ice-cream', ['icecream', 'ايسكريم']],
  ['grilled-chicken-breast', ['grilled chicken breast with herbs']],
])('%s comes first however it is written', (id, queries) => {
  expect(queries.filter(query => first(query) !== id)).toEqual([]);
});

test.each(['', '  ', '?!', '🍽️', 'laptop', 'grilled xyzzy', 'constructor'])(
  'finds nothing for %j',
  query => expect(searchCatalogue(query, 5)).toEqual([]),
);

test.each([
  ['قهوه بدون حليب', 'Black coffee'],
  ['coffee no milk', 'Black coffee'],
  ['burger without cheese', 'Hamburger'],
  ['تونه بدون زيت', 'Tuna in water'],
  ['حليب بدون دسم', 'Skimmed milk'],
  ['milk without lactose', 'Lactose-free milk'],
])('"%s" does not find what it rules out', (query, name) => {
  expect(searchCatalogue(query, 1)[0].nameEn).toBe(name);
});

test.each([
  ['Milk, Chocolate', 'chocolate-milk'],
  ['Sauce, Pesto, Ready-to-Serve', 'pesto'],
  ['Olive Garden, Breadstick', 'breadsticks'],
  ['Cracker Barrel, Extra Sharp Cheddar', 'cheddar-cheese'],
  ["Amy's, Bean & Cheese Burrito", 'burrito'],
  ['Larabar, Apple Pie', 'granola-bar'],
  ['Pesto Sauce', 'pesto'],
  ['ميلك شيك اوريو', 'milkshake'],
  ['نادك لبنة', 'labneh'],
  ['ابو كاس ارز بسمتي', 'white-rice'],
  ['عدس مطبوخ', 'lentils'],
])('the diary name "%s" is %s', (query, id) => {
  expect(first(query)).toBe(id);
});

test('a query that names two foods offers both in the first three', () => {
  expect(searchCatalogue('rice and saloona', 3).map(food => food.id)).toEqual(
    expect.arrayContaining(['white-rice', 'saloona']),
  );
});

test('a search leaves nothing behind for the next', () => {
  const name = fc.constantFrom(...foods.map(food => food.nameEn));
  fc.assert(
    fc.property(name, name, (query, other) => {
      const before = searchCatalogue(query, 20);
      searchCatalogue(other, 20);
      expect(searchCatalogue(query, 20)).toEqual(before);
    }),
  );
});

test('each name finds its food first, and each alias in the first three', () => {
  const lost = foods.flatMap(food => [
    ...[food.nameEn, food.nameAr].filter(name => first(name) !== food.id),
    ...food.aliases.filter(alias => !searchCatalogue(alias, 3).includes(food)),
  ]);
  expect(lost).toEqual([]);
});

test('each tuning query has a right food in the first three', () => {
  const results = scoreSearch(packagePath('tools/foods/queries/tuning.csv'));
  expect(results.filter(result => result.rank === 0)).toEqual([]);
});

test.each([
  ['typed-meals', 0],
  ['diary-names', 3],
  ['everyday', 1],
  ['blind-typed-meals', 7],
  ['blind-diary-names', 10],
  ['blind-everyday', 8],
  ['colloquial-typed-meals', 2],
  ['colloquial-everyday', 2],
])('the %s tuning lines keep their score', (set, misses) => {
  const results = scoreSearch(
    packagePath(`tools/foods/queries/${set}-tuning.tsv`),
  );
  expect(results.length).toBeGreaterThanOrEqual(100);
  expect(results.filter(result => result.rank !== 1).slice(misses)).toEqual([]);
});

test('vowel marks, tatweel and casual spelling change no result', () => {
  const mark = fc.constantFrom('\u064e', '\u0650', '\u0651', '\u0640');
  fc.assert(
    fc.property(fc.constantFrom(...foods), mark, ({nameAr}, extra) => {
      const casual = nameAr
        .replace(/[أإآ]/g, 'ا')
        .replaceAll('ة', 'ه')
        .replace(/\p{L}/gu, letter => letter + extra);
      expect(searchCatalogue(casual, 5)).toEqual(searchCatalogue(nameAr, 5));
    }),
  );
});

test('any text gives distinct foods within the limit', () => {
  const text = fc.oneof(fc.string(), fc.string({unit: 'binary'}));
  fc.assert(
    fc.property(text, fc.nat(20), (query, limit) => {
      const found = searchCatalogue(query, limit);
      expect(found.length).toBeLessThanOrEqual(limit);
      expect(new Set(found).size).toBe(found.length);
    }),
  );
});
