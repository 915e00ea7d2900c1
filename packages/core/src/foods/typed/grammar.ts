/** The words that hold a typed meal together, in their plain spelling: no hamza, and ه for ة. */

export const NUMBERS: [number, string][] = [
  [1 / 8, 'eighth ثمن تمن'],
  [1 / 4, 'quarter quarters ربع ارباع تربع'],
  [1 / 3, 'third thirds ثلث تلت'],
  [1 / 2, 'half halves نص نصف nos noss'],
  [2 / 3, 'ثلثين ثلثي ثلثا تلتين'],
  [1, 'a an one single واحد واحده وحده'],
  [
    2,
    'two couple pair footlong اثنين اثنان اتنين اثنتين اثنتان ثنتين تنتين تنين ثنين',
  ],
  [3, 'three few ثلاث ثلاثه تلات تلاته تلاث كم كام'],
  [4, 'four اربع اربعه'],
  [5, 'five خمس خمسه'],
  [6, 'six ست سته'],
  [7, 'seven سبع سبعه'],
  [8, 'eight ثمان ثماني ثمانيه تمان تماني تمانيه'],
  [9, 'nine تسع تسعه'],
  [10, 'ten عشر عشره'],
  [11, 'eleven حداشر احداشر احدعش حدعش'],
  [12, 'twelve dozen اتناشر اطناشر اثنعش اطنعش طنعش دسته درزن دزينه'],
  [13, 'thirteen تلتاشر تلاتاشر ثلطعش'],
  [14, 'fourteen اربعتاشر اربعطعش'],
  [15, 'fifteen خمستاشر خمسطعش'],
  [16, 'sixteen ستاشر سطعش'],
  [17, 'seventeen سبعتاشر سبعطعش'],
  [18, 'eighteen تمنتاشر ثمنطعش'],
  [19, 'nineteen تسعتاشر تسعطعش'],
  [20, 'twenty عشرين عشرون'],
  [30, 'thirty ثلاثين ثلاثون تلاتين'],
  [40, 'forty اربعين اربعون'],
  [50, 'fifty خمسين خمسون'],
  [60, 'sixty ستين ستون'],
  [70, 'seventy سبعين سبعون'],
  [80, 'eighty ثمانين ثمانون تمانين'],
  [90, 'ninety تسعين تسعون'],
  [100, 'hundred ميه مايه ميت'],
  [200, 'ميتين مايتين ميتان ميتا ميتي متين'],
  [300, 'ثلاثميه ثلاثمايه تلتميه تلتميت تلاتميه'],
  [400, 'اربعميه اربعمايه ربعميه ربعميت'],
  [500, 'خمسميه خمسمايه خمسميت'],
];

/** Water and Iraqi rice, unless a weight follows. */
export const ALSO_FOODS = ['ميه', 'مايه', 'ميت', 'تمن'];
/** Before a plural, a third is three and an eighth is eight. */
export const BEFORE_PLURAL = new Map([
  ['تلت', 3],
  ['ثلث', 3],
  ['تمن', 8],
  ['ثمن', 8],
]);

export type Scale = 'grams' | 'ml' | 'kcal';

export const SCALES: [Scale, number, string][] = [
  [
    'grams',
    1,
    'g gm gms gr grm gram grams gramme grammes ج جم جرام جرامات غ غم غرام غرامات قرام',
  ],
  [
    'grams',
    1000,
    'kg kgs kilo kilos kilogram kilograms ك كجم كغ كغم كيلو كيلوجرام كيلوغرام',
  ],
  ['grams', 28.35, 'oz ounce ounces اونصه اونس اونصات'],
  ['grams', 453.6, 'lb lbs pound pounds رطل باوند'],
  // As the Levant's butchers weigh it.
  ['grams', 200, 'وقيه اوقيه'],
  [
    'ml',
    1,
    'ml mls cc millilitre millilitres milliliter milliliters مل ملل ملي مللي مليلتر ملليلتر',
  ],
  ['ml', 10, 'cl'],
  ['ml', 1000, 'l ltr litre litres liter liters لتر ليتر لترات'],
  ['ml', 29.57, 'fl floz fluid'],
  ['ml', 473, 'pint pints'],
  ['kcal', 1, 'cal cals kcal calorie calories سعره سعر سعرات كالوري'],
];

export type Size = 'small' | 'medium' | 'large';

export const SIZES: [Size, string][] = [
  ['small', 'small sm sml mini tiny صغير صغيره صغار زغير زغيره سمول ميني'],
  ['medium', 'medium med regular وسط متوسط متوسطه ميديم'],
  ['large', 'large lg lrg big huge كبير كبيره كبار لارج'],
];

export type Joint = 'stop' | 'and' | 'with';

export const JOINTS: [Joint, string][] = [
  ['stop', ', then also plus ثم بعدين بعدها بعده كمان زايد'],
  ['and', 'and w و'],
  [
    'with',
    'with on in over مع ويا معاه معاها معه معها ب علي ع عليه عليها فيه فيها جنب جنبه جنبها',
  ],
];

export const WITHOUT = ['without', 'no', 'بدون', 'بلا', 'دون'];
/** Other ways to say بدون. The first two follow من. */
export const WITHOUT_IN_DIALECT = ['غير', 'دون', 'منغير', 'بلاش', 'ولا'];
export const SUGAR = ['sugar', 'sugars', 'سكر'];
export const UNSWEETENED = ['unsweetened', 'ساده'];
export const EGG = ['egg', 'eggs', 'بيض', 'بيضه', 'بيضات'];
export const POTATO = ['بطاطس', 'بطاطا', 'بطاط'];
/** Butchers and grills sell these by the kilo, and leave the word out: "ربع كباب". */
export const SOLD_BY_THE_KILO =
  'لحم لحمه كباب كفته مشاوي مشويات ريش طرب سجق كبده لانشون بسطرمه جمبري روبيان سبيط'.split(
    ' ',
  );
/** An order names these once: "٢ ساندوتش فول و١ طعمية". */
export const FILLED = ['شطيره', 'منقوشه', 'فطيره'];
export const SLICES = 'شرايح';
export const WHOLE = ['whole', 'كامله'];
export const SANDWICH = ['sandwich', 'شطيره'];
/** What is served beside a dish, and is never in it. */
export const SIDES = [
  'rice',
  'bread',
  'fries',
  'salad',
  'ارز',
  'رز',
  'خبز',
  'عيش',
  'سلطه',
  'بطاطس',
];

export function byWord<Meaning>(
  rows: [Meaning, string][],
): Map<string, Meaning> {
  return new Map(
    rows.flatMap(([meaning, words]) =>
      words.split(' ').map(word => [word, meaning] as const),
    ),
  );
}
