import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  amountWords,
  gramsOf,
  LIMITS,
  nutrientsFor,
  servingSchema,
  showDigits,
} from '../../src';
import {JOINTS, NUMBERS, SCALES, SIZES} from '../../src/foods/typed/grammar';
import {data, plateOf, search} from './shipped';

test.each([
  [
    'رغيفين عيش وطبق فول وشاي بلبن',
    'baladi-bread 180, ful-medames 230, tea-with-milk 240',
  ],
  ['2 eggs and a slice of toast', 'boiled-egg 100, white-toast-bread 28'],
  ['رز بلبن وورق عنب', 'rice-pudding 180, stuffed-vine-leaves 180'],
  ['mac and cheese', 'macaroni-and-cheese 230'],
  ['banana with bread', 'banana 118, arabic-bread 65'],
  ['3 dates with milk', 'dates 24, whole-milk 244'],
  ['رغيف ونص فرخة', 'arabic-bread 65, roast-chicken 320'],
  ['تفاحة ونص', 'apple 270'],
  ['1. eggs\n2. toast', 'boiled-egg 50, white-toast-bread 28'],
  ['rice 200, chicken (150g)', 'white-rice 200, roast-chicken 150'],
  ['3 egg omelette', 'omelette 172.5'],
  ['شوربة عدس وليمون', 'lentil-soup 300, lemon 60'],
  ['pancakes with banana', 'pancakes 150, banana 118'],
  ['banana pancakes', 'pancakes 150'],
  ['شاي اخضر بدون سكر', 'green-tea 240'],
  ['سندويشتين شاورما لحمة', 'beef-shawarma-wrap 440'],
  ['بيضتان مسلوقتان وتوستين', 'boiled-egg 100, white-toast-bread 56'],
  ['شريحتين خبز', 'white-toast-bread 56'],
  ['٥٠ جرام شوفان مع حليب', 'oats 50, whole-milk 244'],
  ['دجاجة كاملة', 'roast-chicken 640'],
  ['half a dozen dates and a splash of milk', 'dates 48, whole-milk 30'],
  ['3 strips of bacon', 'bacon 24'],
  ['برجر وبطاطس', 'hamburger 170, french-fries 120'],
  ['medium fries', 'french-fries 120'],
  ['ربع كباب', 'grilled-kofta 250'],
  ['رز وبسلة', 'white-rice 180, green-peas 80'],
  ['نصف كوب من الأرز المطبوخ', 'white-rice 79'],
  ['طبق مليان مكرونة', 'plain-pasta 220'],
  ['شريحة رفيعة جبنة شيدر', 'cheddar-cheese 21'],
  ['لقمتين فول ومانجاية', 'ful-medames 40, mango 200'],
  ['كبدة اسكندراني ٣ سندوتشات', 'liver-sandwich 390'],
  ['٢ منقوشة جبنة و١ زعتر', 'cheese-manakish 320, zaatar-manakish 125'],
  ['٢ ساندوتش فول و٢ بيض', 'ful-sandwich 276, boiled-egg 100'],
  ['الساعة ٨ بيضتين بعد التمرين', 'boiled-egg 100'],
  ['um I think at 8:30 am 2 eggs', 'boiled-egg 100'],
  ['reghifen 3esh w taba2 ful', 'arabic-bread 130, ful-medames 230'],
  ['roz ma3 rob3 far5a', 'white-rice 180, roast-chicken 160'],
  ['3aseer manga', 'mango-juice 250'],
  ['كورن فليكس ٣٠ جم بحليب خالي الدسم', 'corn-flakes 30, skimmed-milk 244'],
  ['eggs2', 'boiled-egg 100'],
  ['chicken rice broccoli', 'roast-chicken 160, white-rice 180, broccoli 90'],
  ['decaf latte with oat milk', 'latte 350'],
  ['2 cups of cornflakes', 'corn-flakes 56'],
  ['ربع مضغوط', 'madghoot 390'],
  ['نص مندي', 'chicken-mandi 760'],
  ['نص صحن مندي', 'chicken-mandi 220'],
  ['half a kabsa', 'chicken-kabsa 225'],
  ['حبتين بروستد', 'fried-chicken 220'],
  ['نص حبة بروستد', 'fried-chicken 440'],
  ['حبة شواية', 'roast-chicken 640'],
  ['ربع فرخة صدر', 'roast-chicken 160'],
  ['palm sized chicken breast', 'grilled-chicken-breast 100'],
  ['2 palm-sized pieces of salmon', 'salmon 200'],
  [
    'steak the size of my palm and a fist of rice',
    'beef-steak 100, white-rice 158',
  ],
  ['قطعتين لحمة قد كف اليد وسلطة', 'cooked-beef 200, green-salad 150'],
  ['a thumb of cheddar', 'cheddar-cheese 30'],
  ['اتغدينا نص بخاري', 'bukhari-rice 780'],
  ['٣ طماطمايات متقطعين', 'tomato 369'],
  ['معلقتين عيش وصحن لبن', 'white-rice 30, plain-yogurt 200'],
  ['ربع فروج وتوم وبطاطا', 'roast-chicken 160, toum 15, french-fries 120'],
  ['half a tin of chickpeas', 'chickpeas 120'],
  ['hearts of palm', 'hearts-of-palm 70'],
  ['رغيف كبدة', 'liver-sandwich 130'],
  ['رغيف جبنة قريش', 'arabic-bread 65, cottage-cheese 110'],
  ['صاموليتين بيض', 'egg-sandwich 260'],
  ['ملعقة نسكافيه', 'instant-coffee-powder 1'],
  ['an apple on June 3rd', 'apple 180'],
])('reads %j', (text, plate) => {
  expect([plateOf(text), search(text).unknown]).toEqual([plate, []]);
});

test.each([
  ['an apple and 2 blorfts', '2 blorfts'],
  ['تفاحة وطبق خنفشار', 'طبق خنفشار'],
  ['10 kg rice, apple', '10 kg rice'],
  ['1 kg of ghee + apple', '1 kg of ghee'],
  ['apple, 0 eggs', '0 eggs'],
  ['apple, 1.200 kg rice', '1.200 kg rice'],
  ['apple, 2-3 eggs', '2-3 eggs'],
  ['apple and 2 cups', '2 cups'],
  ['apple and a sandwich', 'a sandwich'],
  ['apple and 🍌', '🍌'],
])('shows what it cannot read in %j', (text, part) => {
  expect([plateOf(text), search(text).unknown]).toEqual(['apple 180', [part]]);
});

test.each([
  ['شاي بمعلقتين سكر', 2],
  ['شاي سكر معلقتين', 2],
  ['tea with milk and 3 sugars', 3],
  ['شاي بلبن من غير سكر', 0],
  ['tea without sugar', 0],
  ['قهوة سادة', 0],
  ['شاي بسكر', 2],
  ['tea', undefined],
])('the sugar of %j is part of the drink', (text, spoons) => {
  expect(search(text).plate.map(food => food.cooking)).toEqual([spoons]);
});

test('any foods with their weights are read back, in either language and script', () => {
  // Such a name as "دجاج مع أرز" is two foods side by side, and is read so.
  const dishes = data.foods.filter(food => !food.nameAr.includes(' مع '));
  const item = fc.tuple(
    fc.constantFrom<any>(...dishes),
    fc.integer({min: 101, max: 490}),
  );
  fc.assert(
    fc.property(fc.array(item, {minLength: 1, maxLength: 4}), items => {
      const wanted = items
        .map(([food, grams]) => `${food.id} ${grams}`)
        .join(', ');
      expect(
        plateOf(
          items
            .map(([food, grams]) => `${grams}g ${food.nameEn}`)
            .join(' and '),
        ),
      ).toBe(wanted);
      expect(
        plateOf(
          showDigits(
            items
              .map(([food, grams]) => `${food.nameAr} ${grams} جم`)
              .join('، '),
            'arabic',
          ),
        ),
      ).toBe(wanted);
    }),
    {numRuns: 300},
  );
});

test('an amount reads back as the app words it', () => {
  const count = fc.integer({min: 1, max: 48}).map(quarters => quarters / 4);
  const food = fc.constantFrom(
    ['cup', 'milk'],
    ['tbsp', 'honey'],
    ['slice', 'toast'],
    ['loaf', 'pita'],
    ['ladle', 'molokhia'],
  );
  fc.assert(
    fc.property(
      count,
      food,
      fc.constantFrom('en', 'ar'),
      (count, [unit, name], locale) => {
        const words = amountWords({count, unit}, locale, 'arabic');
        expect(search(`${words} ${name}`).plate).toMatchObject([
          {amount: {count, unit}},
        ]);
      },
    ),
  );
});

test('any text gives a plate or its unknown parts, quickly, and nothing that a meal could not hold', () => {
  const grammar = [...NUMBERS, ...SCALES, ...SIZES, ...JOINTS].flatMap(row =>
    String(row.at(-1)).split(' '),
  );
  const word = fc.oneof(
    fc.constantFrom(...grammar, 'sugar', 'بدون', 'x', 'sandwich', '1/0', '½'),
    fc.constantFrom(...data.units.flatMap(unit => unit.typed ?? [])),
    fc.constantFrom(...data.foods.flatMap(food => [food.nameEn, food.nameAr])),
    fc.nat(6000),
    fc.double(),
    fc.string({unit: 'binary', maxLength: 4}),
  );
  const text = fc.oneof(
    fc
      .array(fc.tuple(word, fc.constantFrom(' ', ' ', ' و', ' ب', '', ', ')), {
        maxLength: 60,
        size: 'max',
      })
      .map(words => words.flat().join('')),
    fc
      .tuple(word, fc.constantFrom('', ' '))
      .map(pair => pair.join('').repeat(300)),
    fc.string({unit: 'binary', maxLength: 300, size: 'max'}),
  );
  fc.assert(
    fc.property(text, long => {
      const typed = long.slice(0, LIMITS.queryLength);
      const start = process.cpuUsage();
      const {plate, unknown} = search(typed);
      expect(process.cpuUsage(start).user).toBeLessThan(1_000_000);
      expect(plate.length + unknown.length > 0).toBe(typed.trim() !== '');
      for (const part of unknown)
        expect(part && typed.includes(part)).toBe(true);
      for (const food of plate) {
        servingSchema.parse({
          ...food,
          ...nutrientsFor(food.per100g, food.grams),
          source: 'search',
        });
        expect(gramsOf(food, food.amount)).toBe(food.grams);
      }
    }),
    {numRuns: 600},
  );
});
