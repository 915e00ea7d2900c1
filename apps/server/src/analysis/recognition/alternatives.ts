import type {CatalogueFood} from '../../foods/catalogue';
import {MOST_ALTERNATIVES} from '../analyser';
import type {Find} from './finds';
import {isDrink, kindOf} from './foodKinds';
import type {Labels} from './labels';

const GUESSES_WEIGHED = 30;
const REPEAT_DISCOUNT = 0.4;
/** Below this, a guess such as a latte for a pizza is noise. */
const LEAST_ODD_CHANCE = 0.05;

/**
 * The next likeliest foods, without letting the kinds of one dish fill the list.
 * The last is one that no photo could rule out, such as sugar in the tea.
 */
export function findAlternatives(
  find: Find,
  taken: CatalogueFood[],
  {foods, unseen}: Labels,
): {food: CatalogueFood; chance?: number}[] {
  const likely = foods
    .map(({food}, label) => ({food, chance: find.chances[label]!}))
    .filter(
      ({food, chance}) =>
        isDrink(food) === isDrink(find.food) || chance > LEAST_ODD_CHANCE,
    )
    .sort((a, b) => b.chance - a.chance)
    .slice(0, GUESSES_WEIGHED);
  const kinds = likely.map(guess => kindOf(guess.food));
  const {group} = find.food;
  const kind = kindOf(find.food);
  const twins = unseen
    .filter(
      food => food.group === group && kindOf(food) === kind && kind !== group,
    )
    .slice(0, 1);
  const others = likely
    .map((guess, at) => {
      const repeats = kinds.slice(0, at).filter(each => each === kinds[at]);
      return {guess, worth: guess.chance * REPEAT_DISCOUNT ** repeats.length};
    })
    .sort((a, b) => b.worth - a.worth)
    .map(({guess}) => guess)
    .filter(({food}) => !taken.includes(food))
    .slice(0, MOST_ALTERNATIVES - twins.length);
  return [...others, ...twins.map(food => ({food}))];
}
