import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import fc from 'fast-check';
import {afterAll, expect, test} from 'vitest';
import {readFoodCatalogue} from '../../src/foods/catalogue';

const folder = mkdtempSync(join(tmpdir(), 'foods-'));
afterAll(() => rmSync(folder, {recursive: true}));
mkdirSync(join(folder, 'groups'));
writeFileSync(join(folder, 'units.csv'), 'id,english,arabic\ncup,cup,كوب\n');
writeFileSync(
  join(folder, 'nutrients.csv'),
  'fdc_id,kcal,protein_g,carbs_g,fat_g\n1,360,7,80,1\n2,900,0,0,100\n',
);

const STAPLES = `id,english,arabic,aliases,region,source,portions,looks
rice,Rice,أرز,رز | roz,,1,cup 185,
oil,Oil,زيت,,,2,cup 218,-
`;
const pilaf = (source, portions = 'cup 160') =>
  `pilaf,Pilaf,بيلاف,,iraq,${source},${portions},"rice, glossy"\n`;

function read(content) {
  writeFileSync(join(folder, 'groups/dish.csv'), content);
  return readFoodCatalogue(folder);
}

test('a recipe spreads its ingredients over its cooked weight', () => {
  const foods = read(STAPLES + pilaf('rice 100 + oil 10 = 300'));
  expect(foods[2]).toMatchObject({
    fdcId: null,
    region: 'iraq',
    per100g: {kcal: 150, proteinG: 2.3, carbsG: 26.7, fatG: 3.7},
  });
  expect(foods.map(food => food.looks)).toEqual(['', null, 'rice, glossy']);
  expect(foods[0].aliases).toEqual(['رز', 'roz']);
});

test('water changes the weight of a dish and not its calories', () => {
  const grams = fc.integer({min: 1, max: 500});
  fc.assert(
    fc.property(grams, grams, grams, (rice, oil, water) => {
      const cooked = rice + oil + water;
      const foods = read(
        STAPLES + pilaf(`rice ${rice} + oil ${oil} = ${cooked}`),
      );
      const exact = (rice * 360 + oil * 900) / cooked;
      expect(Math.abs(foods[2].per100g.kcal - exact)).toBeLessThanOrEqual(0.5);
    }),
  );
});

test('a file saved by a spreadsheet reads the same', () => {
  const saved = '\ufeff' + (STAPLES + ',,,\n\n').replaceAll('\n', ',\r\n');
  expect(read(saved)).toEqual(read(STAPLES));
});

test.each([
  [pilaf('3'), 'fdcId 3 is not in nutrients.csv'],
  [pilaf('rice 100'), 'source: give an fdcId, or a recipe'],
  [pilaf('ghee 5 = 5'), 'no food has the id "ghee"'],
  [pilaf('pilaf 5 = 5'), 'the recipe "pilaf" contains itself'],
  [pilaf('rice 100 = 30'), 'a cooked weight of 30 g is less than'],
  [pilaf('rice 100 = 0'), 'source: a weight must be above 0'],
  [pilaf('1', 'mug 200'), '"mug" is not in units.csv'],
  [pilaf('1', 'cup lots'), 'portions: "lots" is not a number'],
  [pilaf('1', ''), 'portions: give at least one'],
  ['oil,Oil,زيت,,,2,cup 218,', '"oil" is already in'],
  ['ghee,Ghee,???,,,2,cup 205,', 'arabic: needs a name in Arabic letters'],
  ['ghee,Ghee,سمن,,,2,cup 205,soft, yellow', 'too many cells'],
])('names the file, line and cause for %j', (line, cause) => {
  expect(() => read(STAPLES + line)).toThrow(`dish.csv, line 4: ${cause}`);
});

test('refuses other separators and encodings by name', () => {
  expect(() => read(STAPLES.replaceAll(',', ';'))).toThrow('comma-separated');
  expect(() => read(Buffer.from('\ufeff' + STAPLES, 'utf16le'))).toThrow(
    'UTF-8',
  );
});
