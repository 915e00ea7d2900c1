import type {CatalogueFood} from '../../foods/catalogue';
import {MOST_ALTERNATIVES} from '../analyser';
import type {Guess} from './items';

const GUESSES_WEIGHED = 30;
const REPEAT_DISCOUNT = 0.4;

/** "Chicken kabsa" and "Lamb kabsa" are kinds of one dish. */
const kindOf = ({nameEn}: CatalogueFood) =>
  nameEn
    .toLowerCase()
    .split(/ (?:with|without|in) /)[0]!
    .split(' ')
    .at(-1);

/**
 * The next likeliest foods, without letting the kinds of one dish fill the list.
 * The last is one that no photo could rule out, such as sugar in the tea.
 */
export function findAlternatives(
  guesses: Guess[],
  taken: CatalogueFood[],
  unseen: CatalogueFood[],
): CatalogueFood[] {
  const likely = guesses.slice(0, GUESSES_WEIGHED);
  const kinds = likely.map(guess => kindOf(guess.food));
  const {group} = likely[0]!.food;
  const twins = unseen
    .filter(
      food =>
        food.group === group && kindOf(food) === kinds[0] && kinds[0] !== group,
    )
    .slice(0, 1);
  return likely
    .map(({food, chance}, at) => {
      const repeats = kinds.slice(0, at).filter(kind => kind === kinds[at]);
      return {food, worth: chance * REPEAT_DISCOUNT ** repeats.length};
    })
    .sort((a, b) => b.worth - a.worth)
    .map(({food}) => food)
    .filter(food => !taken.includes(food))
    .slice(0, MOST_ALTERNATIVES - twins.length)
    .concat(twins);
}
