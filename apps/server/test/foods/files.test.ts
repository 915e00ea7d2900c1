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
  [pilaf('1', '"cup 1,200"'), 'portions: "1,200" is not a number'],
  [
    pilaf('1', 'cup 1.200'),
    'portions: "1.200" is ambiguous; write 1.2 or 1200',
  ],
  [pilaf('rice 100 = 1.200'), 'source: "1.200" is ambiguous'],
  [pilaf('1', ''), 'portions: give at least one'],
  ['oil,Oil,زيت,,,2,cup 218,', '"oil" is already in'],
  ['ghee,Ghee,???,,,2,cup 205,', 'arabic: needs a name in Arabic letters'],
  ['ghee,Ghee,سمن,,,2,cup 205,soft, yellow', 'too many cells'],
])('names the file, line and cause for %j', (line, cause) => {
  expect(() => read(STAPLES + line)).toThrow(`dish.csv, line 4: ${cause}`);
});

test.each([';', '\t'])('reads %j as a separator, with decimal commas', mark => {
  const row = pilaf('rice 100 + oil 2.5 = 300');
  const saved = (STAPLES + row)
    .replace(/,(?! )/g, mark)
    .replaceAll('"', '')
    .replace('2.5', '2,5');
  expect(read(saved)).toEqual(read(STAPLES + row));
});

test.each(['sep=,\n', 'Our dishes\n\n', 'Our dishes; revised,,,,,,,\r\n'])(
  'skips %j above the header, and still counts its lines',
  title => {
    expect(read(title + STAPLES)).toEqual(read(STAPLES));
    expect(() => read(title + STAPLES + pilaf('3'))).toThrow(
      `line ${3 + title.split('\n').length}:`,
    );
  },
);

test('a food above the header is refused, and not taken for a title', () => {
  expect(() => read(pilaf('1') + STAPLES)).toThrow(
    'line 1: the first row must name',
  );
});

test.each(['1.0', '١', '"1,0"'])('reads %s as an fdcId', id => {
  expect(read(STAPLES + pilaf(id))[2].fdcId).toBe(1);
});

test('reads Arabic digits in a weight', () => {
  expect(read(STAPLES + pilaf('1', 'cup ١٢٫٥'))[2].portions[0].grams).toBe(
    12.5,
  );
});

test('names the first line that is not UTF-8', () => {
  const windowsArabic = Buffer.from([0xd3, 0xe3, 0xe4]);
  expect(() =>
    read(Buffer.concat([Buffer.from(STAPLES), windowsArabic])),
  ).toThrow('dish.csv, line 4: this is not UTF-8');
  expect(() => read(Buffer.from('\ufeff' + STAPLES, 'utf16le'))).toThrow(
    'dish.csv, line 1: this is not UTF-8',
  );
});

test('names a repeated column, and the row before an unclosed quote', () => {
  expect(() => read(STAPLES.replace('looks', 'looks,source'))).toThrow(
    'line 1: the first row must name each of these columns once: source',
  );
  expect(() => read(STAPLES.replace('Rice', '"Rice'))).toThrow(
    'line 1: the next row is not valid CSV',
  );
});
