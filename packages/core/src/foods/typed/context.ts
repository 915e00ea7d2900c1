import {roundTo} from '../../numbers';
import {SUGAR_SPOONS} from '../cooking';
import type {FoodCatalogue} from '../FoodCatalogue';
import {TEASPOON_GRAMS} from '../homeCooking';
import {withoutArticle} from '../matching/spelling';
import {isArabic, plainWords} from '../names';
import {EGG, POTATO, SANDWICH, SUGAR, UNSWEETENED, WITHOUT} from './grammar';
import type {Item} from './items';
import {hasUnit, inCatalogue, type Pantry} from './Pantry';
import {weigh} from './weigh';

const SPLASH_OF_MILK = {count: 3, unit: 'tbsp'};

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

  read(said: Item[]): Item[] {
    const items: Item[] = [];
    said.forEach((item, at) => {
      this.makeSandwich(item, said[at - 1], said[at + 1]);
    });
    for (const item of said) {
      this.heedWording(item);
      this.fryPotatoes(item, said);
      const drink = this.drinkBefore(item, items);
      if (drink && this.sweeten(drink, item)) continue;
      if (drink && item.joint === 'with' && item.food?.id.endsWith('-milk'))
        item.quantity ??= SPLASH_OF_MILK;
      if (!this.countEggsIn(items.at(-1), item)) items.push(item);
    }
    return items;
  }

  private heedWording(item: Item) {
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
      words.includes(`${plainWords(entry.nameAr)[0]}ه`) &&
      hasUnit(entry, 'one', 'egg');
    if (isOne) item.quantity ??= {count: 1};
    // "An omelette" is not an omelette of one egg.
    if (
      isBareCount(item) &&
      entry.portions[0]!.unit !== 'egg' &&
      hasUnit(entry, 'egg', 'two-eggs') &&
      !says(item, EGG)
    ) {
      item.quantity = {...item.quantity, unit: 'serving'};
    }
    const refusesSugar =
      says(item, UNSWEETENED) ||
      (says(item, WITHOUT) && SUGAR.includes(words.at(-1)!));
    if (
      refusesSugar &&
      entry.group === 'drink' &&
      this.catalogue.variation(entry)?.usual
    )
      item.spoons = 0;
  }

  /** A sandwich that the catalogue lacks is its bread and its filling. */
  private makeSandwich(item: Item, before?: Item, after?: Item) {
    const [word = '', ...more] = item.words;
    if (item.food || more.length > 0 || !this.pantry.means(word, SANDWICH))
      return;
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
  }

  /** Beside a burger, بطاطس is fries. */
  private fryPotatoes(item: Item, items: Item[]) {
    const words = item.words.filter(word => !this.pantry.isChatter(word));
    if (words.length !== 1 || !says(item, POTATO) || !inCatalogue(item.food))
      return;
    if (
      items.some(
        ({food}) =>
          food &&
          (hasUnit(food, 'sandwich') ||
            /fried-chicken|nuggets|strips|pizza|breaded/.test(food.id)),
      )
    ) {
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
