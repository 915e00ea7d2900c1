import {expect, test} from 'vitest';
import {catalogue, data, found, plateOf, search} from './shipped';

const ownFood = (id, name) => ({
  id,
  name,
  fdcId: null,
  per100g: {kcal: 200, proteinG: 5, carbsG: 20, fatG: 10},
  portions: [{unit: 'serving', name: 'serving', grams: 150}],
});
const eaten = (...ids) => ids.map(id => catalogue.food(id, 'en'));

test('units are not foods', () => {
  expect(found('رز 100 جم')).toEqual(found('رز'));
  expect(found('Tuna in Water, 210 Cal')).toEqual(found('Tuna in Water'));
  expect(found('can')).toContain('cantaloupe');
});

test.each([
  [{}, 'whole-milk'],
  [{region: 'EG'}, 'whole-milk'],
  [{region: 'SA'}, 'laban-drink'],
  [{region: 'JO'}, 'plain-yogurt'],
  [
    {region: 'GB', recent: eaten('tea-with-milk', 'laban-drink', 'whole-milk')},
    'laban-drink',
  ],
  [{region: 'EG', recent: eaten('laban-drink')}, 'whole-milk'],
])('لبن goes by the region, then by the diary (%#)', (searcher, id) => {
  expect(search('كوباية لبن', searcher).plate).toMatchObject([{id}]);
});

test.each([
  ['مولتو', 'Chocolate croissant', 'Molto', 55],
  ['تودو', 'Chocolate snack cake', 'Todo', 45],
  ['فريسكا', 'Wafer', 'Freska', 25],
  ['هرفي', 'Hamburger', 'Herfy', 200],
  ['mcchicken', 'Chicken burger', 'McChicken', 170],
  ['مولتو بالجبنة', 'Cheese croissant', 'Molto', 55],
  ['لبن المراعي', 'Laban drink', 'Almarai', 185],
  ['ميرندا برتقال', 'Fruit soda', 'Mirinda', 340],
])(
  '%s is the nearest plain food at its pack size, and says so',
  (text, name, approximates, grams) => {
    const {foods, plate} = search(text, {region: 'EG'});
    expect(plate).toMatchObject([{name, approximates, grams}]);
    expect(foods[0]).toEqual(catalogue.food(plate[0].id, 'en'));
  },
);

test("each of a brand's names finds it first", () => {
  const lost = data.brands.flatMap(({id, nameEn, nameAr, aliases}) =>
    [nameEn, nameAr, ...aliases].filter(
      name => !found(name)[0]?.startsWith(`${id}:`),
    ),
  );
  expect(lost).toEqual([]);
});

test.each([
  ['مسحب', 'chicken-strips'],
  ['فريك', 'freekeh'],
  ['بيتي فور', 'butter-biscuits'],
  ['tiger prawns', 'shrimp'],
])('%s is %s', (text, id) => expect(found(text)[0]).toBe(id));

test.each([
  ['Penne, with Carbonara Sauce', 'spaghetti-carbonara'],
  ['Bowtie Pasta, Cooked in Salted Water', 'plain-pasta'],
  ['Blorft, Good Morning Sun, Crackers', 'crackers'],
  ['Blorft Tuna, Flakes in Oil', 'tuna-in-oil'],
  ['Goose Breast', 'roast-goose'],
  ['Blorft Cinnamon Powder', 'cinnamon'],
  ['Pretzel Coated Cashews', 'cashews'],
  ['Larabar Cherry Pie', 'larabar:granola-bar'],
  ['سفن اب زيرو سكر', 'seven-up:diet-fruit-soda'],
  ['سندوتش قرنبيط', 'cauliflower'],
  ['oat milk latte', 'latte'],
  ['ستيك مشوي', 'beef-steak'],
  ['قهوة باللبن', 'coffee-with-milk'],
  ['سنيكرز ايس كريم', 'vanilla-ice-cream'],
  ['دونات سكر', 'doughnut'],
  ['Brie Cheese', 'brie'],
  ['Granola from Bread Corner', 'granola'],
  ['موزاريلا مبشورة كاملة الدسم', 'mozzarella'],
])('the name %j is read for its main food', (text, id) =>
  expect(found(text)[0]).toBe(id),
);

test('what a name leaves out does not find it', () => {
  expect(search('خبز شاورما').plate[0].id).not.toBe('chicken-shawarma-meat');
  expect(found('شاورما دجاج بدون خبز')[0]).toBe('chicken-shawarma-meat');
});

const isRestricted = id =>
  /pork|^(ham|bacon|beer|spirits|cocktail|chorizo|blt-.*|croque-.*|.*-wine)$/.test(
    id,
  );

test('pork and alcohol are never a loose match', () => {
  const loose =
    'مسحب|لحم|ribs|sausage|sandwich|por|bee|ha|white|win|beef bacon|root beer|wine vinegar|shrimp cocktail|fruit cocktail|كوكتيل|بيرة بدون كحول|hamm|سجق|pizza without ham';
  expect(
    loose.split('|').filter(text => found(text).some(isRestricted)),
  ).toEqual([]);
});

test.each([
  'pork',
  'ham',
  'bacon',
  'beer',
  'red wine',
  'لحم خنزير',
  'بيرة',
  'vodka',
])('%s is found by name', text =>
  expect(found(text)[0]).toSatisfy(isRestricted),
);

test('own and recent foods come first, in either language and dialect', () => {
  const searcher = {
    own: [ownFood('pie', 'Family pie'), ownFood('rice', 'أرز ماما')],
    recent: eaten('brown-rice', 'tea-with-milk'),
  };
  expect(found('fam', searcher)[0]).toBe('pie');
  expect(found('رز', searcher).slice(0, 3).sort()).toEqual([
    'brown-rice',
    'rice',
    'white-rice',
  ]);
  expect(found('رز', searcher)[2]).toBe('white-rice');
  expect(found('milk', searcher)[0]).toBe('whole-milk');
});

test('a typed meal finds own foods whole, and they do not take over plain words', () => {
  const own = [
    ownFood('ful', 'فول البيت'),
    ownFood('mix', 'Fruit and nut mix 2'),
    ownFood('cake', 'Zorblax cake'),
  ];
  expect(plateOf('رغيفين وفول البيت', {own})).toBe('arabic-bread 130, ful 150');
  expect(plateOf('40g fruit and nut mix 2 and a banana', {own})).toBe(
    'mix 40, banana 118',
  );
  expect(plateOf('half a zorblax', {own})).toBe('cake 75');
  expect(plateOf('فول', {own})).toBe('ful-medames 230');
});

test('a meal saved without an id finds its food by name or by fdcId', () => {
  expect([
    catalogue.idNamed('موز'),
    catalogue.idNamed('My banana', 173944),
    catalogue.idNamed('My soup', null),
  ]).toEqual(['banana', 'banana', undefined]);
});
