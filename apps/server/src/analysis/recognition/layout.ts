import {indexOfMax, predict, type Linear} from '../model/vectors';
import {isDrink} from './foodKinds';
import {solid, union, WHOLE_GRID, without, type Region} from './grid';
import type {Sight} from './sight';

/** What lies where. */
export interface Layout {
  /** What the plate fit takes for food. It has never seen a cup or a glass. */
  plated: Region;
  /** The same with any drinks. */
  food: Region;
  /** Bare plate. */
  plate: Region;
}

const LEAST_FOOD_AROUND = 0.4;
const DRINK = {lead: 1, leastAround: 0.5, fewestPatches: 4};

function findDrinks({patches, labels}: Sight): Region {
  const marked = WHOLE_GRID.filter(patch => {
    const {foods, foodLead} = patches[patch]!;
    return (
      foodLead > DRINK.lead && isDrink(labels.foods[indexOfMax(foods)]!.food)
    );
  });
  const drinks = solid(marked, DRINK.leastAround);
  return drinks.length >= DRINK.fewestPatches ? drinks : [];
}

export function findLayout(sight: Sight, foodPatch: Linear): Layout {
  const plated = solid(
    WHOLE_GRID.filter(patch => predict(foodPatch, sight.tokens[patch]!) > 0),
    LEAST_FOOD_AROUND,
  );
  return {
    plated,
    food: union(plated, findDrinks(sight)),
    plate: without(WHOLE_GRID, plated).filter(
      patch => sight.patches[patch]!.isPlate,
    ),
  };
}
