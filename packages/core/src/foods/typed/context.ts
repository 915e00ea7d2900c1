import {roundTo} from '../../numbers';
import {SUGAR_SPOONS} from '../cooking';
import type {FoodCatalogue} from '../FoodCatalogue';
import {TEASPOON_GRAMS} from '../homeCooking';
import {withoutArticle} from '../matching/spelling';
import {isArabic, plainWords} from '../names';
import {
  EGG,
  FILLED,
  POTATO,
  SANDWICH,
  SOLD_BY_THE_KILO,
  SUGAR,
  UNSWEETENED,
  WHOLE,
  WITHOUT,
} from './grammar';
import type {Item} from './items';
import {hasUnit, inCatalogue, type Pantry} from './Pantry';
import {weigh} from './weigh';

const SPLASH_OF_MILK = {count: 3, unit: 'tbsp'};
const MADE_OF_MILK = /latte|cappuccino|mocha|frappe|hot-chocolate/;
const CUT_OF_CHICKEN = /chicken-(breast|thigh|drumstick)$/;
const WITH_TOUM = /chicken|shawarma|tawook/;
/** A word's other meaning, when it comes in one of these units. */
const BY_THE_PLATE = [
  {word: 'عيش', id: 'white-rice', units: ['plate', 'bowl', 'ladle', 'spoon']},
  {word: 'لبن', id: 'plain-yogurt', units: ['plate', 'bowl']},
];
const WITH_FRIES =
  /toum|burger|big-mac|whopper|sandwich|wrap|shawarma|pizza|fried-chicken|breaded|nuggets|strips/;
const WITH_CHIPS =
  /burger|steak$|chicken$|fish$|cod|egg$|sausage$|nuggets|kebab/;

const says = ({words}: Item, listed: string[]) =>
  words.some(word => listed.includes(withoutArticle(word)));
const isBareCount = ({quantity}: Item) =>
  quantity?.count !== undefined && !quantity.unit;

/** Reads each item of a meal in the light of its wording and its neighbours. */
export class Context {
  constructor(
    private readonly catalogue: FoodCatalogue,
    private readonly pantry: Pantry,
  ) {}

  read(all: Item[]): Item[] {
    const items: Item[] = [];
    const said = all.filter(
      (item, at) => !this.countSandwichesOf(all[at - 1], item),
    );
    said.forEach((item, at) => {
      this.repeatOrder(said[at - 1], item);
      this.makeSandwich(item, said[at - 1], said[at + 1]);
    });
    for (const item of said) this.heedServing(item, said);
    for (const item of said) {
      this.heedWording(item);
      this.fryPotatoes(item, said);
      const drink = this.drinkBefore(item, items);
      if (drink && this.sweeten(drink, item)) continue;
      if (
        item.joint === 'with' &&
        !item.quantity &&
        item.food?.id.endsWith('-milk')
      ) {
        // The milk of "latte with oat milk" is the latte's own.
        const before = items.at(-1);
        if (before?.food && MADE_OF_MILK.test(before.food.id)) {
          before.end = item.end;
          continue;
        }
        if (drink) item.quantity = SPLASH_OF_MILK;
      }
      if (!this.countEggsIn(items.at(-1), item)) items.push(item);
    }
    return items;
  }

  private heedWording(item: Item) {
    this.quarterChicken(item);
    const {food, words} = item;
    const entry = inCatalogue(food);
    const size = words
      .map(word => this.catalogue.lexicon.size(word))
      .find(Boolean);
    if (size && !this.pantry.isWholeName(words))
      item.quantity = {...item.quantity, size: item.quantity?.size ?? size};
    if (!entry) return;

    // تمر is dates, and تمرة is one.
    const isOne =
      hasUnit(entry, 'one', 'egg') &&
      words.includes(`${plainWords(entry.nameAr)[0]}ه`);
    if (isOne) item.quantity ??= {count: 1};
    const isChicken = hasUnit(entry, 'half-chicken');
    if (says(item, WHOLE) && (isChicken || hasUnit(entry, 'large'))) {
      const {unit = 'one'} = item.quantity ?? {};
      item.quantity = {
        count: 1,
        ...item.quantity,
        unit: isChicken && unit === 'one' ? 'chicken' : unit,
      };
    }
    const {count = 1} = item.quantity ?? {};
    // "ربع مضغوط" is ordered by its chicken, and comes with its rice.
    const isOrdered = isArabic(words[0]!) || says(item, ['chicken']);
    if (isChicken && isOrdered && isBareCount(item) && count < 1)
      item.quantity = {...item.quantity, unit: 'chicken'};
    if (isBareCount(item) && count < 1 && SOLD_BY_THE_KILO.includes(words[0]!))
      item.quantity = {exact: {scale: 'grams', value: 1000 * count}};
    // "An omelette" is not an omelette of one egg.
    if (
      isBareCount(item) &&
      entry.portions[0]!.unit !== 'egg' &&
      hasUnit(entry, 'egg', 'two-eggs') &&
      !says(item, EGG)
    ) {
      item.quantity = {...item.quantity, unit: 'serving'};
    }
    const usual =
      entry.group === 'drink'
        ? this.catalogue.variation(entry)?.usual
        : undefined;
    const namesSugar = words.some(word =>
      SUGAR.includes(withoutArticle(word).replace(/^ب/, '')),
    );
    const refusesSugar =
      says(item, UNSWEETENED) ||
      (says(item, WITHOUT) && SUGAR.includes(words.at(-1)!));
    if (refusesSugar && usual !== undefined) item.spoons = 0;
    else if (namesSugar && usual) item.spoons = 'usual';
  }

  /** A plate of عيش is rice, and the garlic beside a chicken is toum. */
  private heedServing(item: Item, items: Item[]) {
    const {food, words, quantity} = item;
    if (words.length !== 1 || !inCatalogue(food)) return;
    const isToum =
      food?.id === 'garlic' &&
      isArabic(words[0]!) &&
      !quantity &&
      !words[0]!.startsWith('ب') &&
      items.some(each => WITH_TOUM.test(each.food?.id ?? ''));
    const meant = isToum
      ? 'toum'
      : BY_THE_PLATE.find(
          ({word, units}) =>
            says(item, [word]) && units.includes(quantity?.unit ?? ''),
        )?.id;
    if (meant) item.food = this.catalogue.entry(meant) ?? food;
  }

  /** "ربع فرخة صدر" says which quarter of a chicken, and is not a quarter of a breast. */
  private quarterChicken(item: Item) {
    if (
      isBareCount(item) &&
      item.quantity!.count === 1 / 4 &&
      CUT_OF_CHICKEN.test(item.food?.id ?? '') &&
      this.pantry.means(item.words[0]!, ['دجاج', 'chicken'])
    )
      item.food = this.catalogue.entry('roast-chicken') ?? item.food;
  }

  private isBareSandwich({food, words: [word = '', ...more]}: Item): boolean {
    return !food && more.length === 0 && this.pantry.means(word, SANDWICH);
  }

  /** The sandwiches of "كبدة ٣ سندوتشات" are liver sandwiches. */
  private countSandwichesOf(filling: Item | undefined, item: Item): boolean {
    if (!filling?.food || item.joint || !this.isBareSandwich(item))
      return false;
    const filledWith = (words: string[]) =>
      this.pantry.identify([...item.words, ...words])?.food;
    const sandwich = [
      filling.food,
      filledWith(filling.words),
      filledWith(filling.words.slice(0, 1)),
    ].find(food => food && hasUnit(food, 'sandwich'));
    if (!sandwich || (filling.quantity && item.quantity)) return false;
    filling.food = sandwich;
    filling.quantity ??= item.quantity;
    filling.end = item.end;
    return true;
  }

  /** The second item of "٢ منقوشة جبنة و١ زعتر" is a منقوشة too. */
  private repeatOrder(before: Item | undefined, item: Item) {
    if (!before || item.joint !== 'and' || says(item, EGG)) return;
    if (!isBareCount(before) || !isBareCount(item)) return;
    const [kind = ''] = before.words;
    if (!inCatalogue(item.food) || !this.pantry.means(kind, FILLED)) return;
    const words = [kind, ...item.words];
    const {food, name} = this.pantry.identify(words) ?? {};
    if (name && inCatalogue(item.food)?.group !== 'fruit')
      Object.assign(item, {food, words});
  }

  /** A sandwich that the catalogue lacks is its bread and its filling. */
  private makeSandwich(item: Item, before?: Item, after?: Item) {
    if (!this.isBareSandwich(item)) return;
    const word = item.words[0]!;
    const filling =
      !item.joint && before?.food
        ? before
        : (after?.joint ?? 'with') === 'with'
          ? after
          : undefined;
    if (!filling?.food) return;
    const count =
      item.quantity?.count ??
      (isBareCount(filling) ? filling.quantity!.count! : 1);
    if (!filling.quantity || isBareCount(filling))
      filling.quantity = {count, unit: 'serving'};
    item.food = this.catalogue.entry(
      isArabic(word) ? 'arabic-bread' : 'white-toast-bread',
    );
    item.quantity = {count: isArabic(word) ? count : 2 * count};
    item.isImplied = true;
  }

  /** Beside a burger, بطاطس is fries. So are chips beside a steak, though not beside a sandwich. */
  private fryPotatoes(item: Item, items: Item[]) {
    const words = item.words.filter(word => !this.pantry.isChatter(word));
    if (
      words.length !== 1 ||
      !inCatalogue(item.food) ||
      ['bag', 'pack', 'one'].includes(item.quantity?.unit ?? '')
    )
      return;
    const mains = says(item, POTATO)
      ? WITH_FRIES
      : says(item, ['chips']) && WITH_CHIPS;
    if (mains && items.some(({food}) => food && mains.test(food.id))) {
      item.food = this.catalogue.entry('french-fries') ?? item.food;
    }
  }

  /** The drink that an item may have been stirred into, as both are in "tea with milk and sugar". */
  private drinkBefore(item: Item, items: Item[]): Item | undefined {
    const drink = items.findLast(
      (each, at) =>
        at === 0 ||
        each.joint !== 'with' ||
        inCatalogue(each.food)?.group === 'drink',
    );
    const entry = inCatalogue(drink?.food);
    return item.food &&
      entry?.group === 'drink' &&
      this.catalogue.variation(entry)
      ? drink
      : undefined;
  }

  private sweeten(drink: Item, {food, quantity}: Item): boolean {
    if (food?.id !== 'sugar' || drink.spoons) return false;
    const {count, unitGrams} = weigh(food, quantity);
    const spoons = roundTo((count * unitGrams) / TEASPOON_GRAMS.sugar, 1);
    if (!(spoons <= SUGAR_SPOONS.max)) return false;
    drink.spoons = spoons;
    return true;
  }

  /** The eggs of "omelette with 3 eggs" are the omelette. */
  private countEggsIn(dish: Item | undefined, eggs: Item): boolean {
    const isOfEggs =
      dish?.food &&
      hasUnit(dish.food, 'two-eggs') &&
      (dish.quantity?.count ?? 1) === 1 &&
      !dish.quantity?.exact;
    if (
      !isOfEggs ||
      (eggs.joint ?? 'with') !== 'with' ||
      !isBareCount(eggs) ||
      eggs.words.length > 1 ||
      !says(eggs, EGG)
    )
      return false;
    dish.quantity = {...eggs.quantity, unit: 'egg'};
    dish.end = eggs.end;
    return true;
  }
}
