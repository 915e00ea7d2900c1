import type {DayLog} from '../../diary';
import type {FoodCatalogue} from '../../foods';
import {sum} from '../../numbers';

/** Each is a group of the catalogue. `elsewhere` matches the ids of its foods that are filed under other groups. */
const FAMILIES = {
  vegetable: {
    helpingGrams: 60,
    elsewhere: /-leaves|vegetable-(?!oil)|ratatouille|coleslaw|cabbage|caprese/,
  },
  fruit: {helpingGrams: 20, elsewhere: null},
  fish: {
    helpingGrams: 30,
    elsewhere:
      /fish-(?!sauce)|tuna|herring|seafood|sashimi|ceviche|paella|crab|lobster|clam/,
  },
  legume: {
    helpingGrams: 20,
    elsewhere:
      /lentil|chickpea|(fava|white|and)-beans|bean-salad|eyed-peas|^dal$|con-carne/,
  },
  meat: {helpingGrams: 30, elsewhere: /chicken|beef/},
};
export type FoodFamily = keyof typeof FAMILIES;

/** The catalogue files these under vegetables. */
const STARCHY = /potato|fries|hash-browns|cassava|taro/;
const MIXED_GROUPS = ['dish', 'soup', 'salad'];

/** NaN where the catalogue cannot tell. Any dish with no recipe may hold vegetables. */
function shareOf(
  id: string,
  family: FoodFamily,
  foods?: FoodCatalogue,
): number {
  const food = foods?.entry(id);
  if (!food) return NaN;
  const {group, recipe} = food;
  if (group === family) return Number(!STARCHY.test(id));
  if (recipe) {
    const grams = recipe.parts.map(
      part => part.grams * (shareOf(part.id, family, foods) || 0),
    );
    return sum(grams) / recipe.cookedGrams;
  }
  if (FAMILIES[family].elsewhere?.test(id)) return 1;
  return family === 'vegetable' && MIXED_GROUPS.includes(group) ? NaN : 0;
}

/** Whether a day's meals hold a helping. Null when a food that is not known might. */
export function hasHelping(
  {meals}: DayLog,
  family: FoodFamily,
  foods?: FoodCatalogue,
): boolean | null {
  const grams = meals.map(
    meal => (meal.grams ?? NaN) * shareOf(meal.foodId ?? '', family, foods),
  );
  if (sum(grams.filter(Boolean)) >= FAMILIES[family].helpingGrams) return true;
  return grams.some(Number.isNaN) ? null : false;
}
