import type {Locale} from '../../account';
import {roundTo} from '../../numbers';
import {AMOUNT_COUNTS, measuresOf} from '../amount';
import {nameWhenCooked} from '../cookingOffer';
import type {FoodMatches, TypedFood} from '../food';
import type {FoodCatalogue} from '../FoodCatalogue';
import {nutrientsFor, SERVING_RANGES} from '../nutrients';
import {Context} from './context';
import {readItems, type Item} from './items';
import type {Pantry} from './Pantry';
import {readPhrases} from './phrases';
import type {Piece} from './pieces';
import {weigh} from './weigh';

function fitsInAMeal({per100g, grams, amount}: TypedFood): boolean {
  const {kcal, ...macros} = nutrientsFor(per100g, grams);
  return (
    grams >= SERVING_RANGES.grams.min &&
    grams <= SERVING_RANGES.grams.max &&
    kcal <= SERVING_RANGES.kcal.max &&
    Math.max(...Object.values(macros)) <= SERVING_RANGES.macro.max &&
    amount.count <= AMOUNT_COUNTS.max
  );
}

/** Undefined for what is no food, or is more or less of one than a meal can hold. */
function serve(
  {food, quantity, spoons}: Item,
  typed: string,
  catalogue: FoodCatalogue,
  locale: Locale,
): TypedFood | undefined {
  if (!food) return undefined;
  const {count, unit, unitGrams} = weigh(food, quantity);
  const served: TypedFood = Object.assign(
    'group' in food ? catalogue.present(food, locale) : {...food},
    {
      grams: roundTo(count * unitGrams, 1),
      amount: {count, unit},
      typed,
      stated: quantity !== undefined,
    },
  );
  if (!measuresOf(served).some(measure => measure.unit === unit)) {
    served.portions = [
      ...served.portions,
      catalogue.namePortion({unit, grams: unitGrams}, locale),
    ];
  }
  if (spoons !== undefined && 'group' in food) {
    const variation = catalogue.variation(
      food,
      quantity?.exact ? served.grams : unitGrams,
    )!;
    served.cooking = spoons === 'usual' ? variation.usual : spoons;
    served.stated ||= served.cooking !== variation.usual;
    served.name = nameWhenCooked(served.name, served.cooking, variation);
    served.per100g = variation.per100g(served.cooking);
  }
  return fitsInAMeal(served) ? served : undefined;
}

export function readPlate(
  text: string,
  pieces: Piece[],
  pantry: Pantry,
  catalogue: FoodCatalogue,
  locale: Locale,
) {
  const items = new Context(catalogue, pantry).read(
    readItems(readPhrases(pieces, pantry)),
  );
  const meal: Omit<FoodMatches, 'foods'> = {plate: [], unknown: []};
  for (const item of items) {
    const typed = text.slice(item.start, item.end);
    const served = serve(item, typed, catalogue, locale);
    if (served) meal.plate.push(served);
    else meal.unknown.push(typed);
  }
  if (items.length === 0 && text.trim()) meal.unknown.push(text.trim());
  return {
    ...meal,
    /** The ids of the foods that were named in so many words. */
    named: items.flatMap(({food, isImplied}) =>
      food && !isImplied ? [food.id] : [],
    ),
    /** Every word was understood, and something stands between each food and the next. */
    isClear:
      meal.unknown.length === 0 &&
      items.every(item => item.joint ?? item.quantity),
  };
}
