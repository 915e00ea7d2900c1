import type {CatalogueFood} from '../../foods/catalogue';
import {inGroup, kindOf, usualServing} from './foodKinds';

export const PACK_LABELS = [
  'a nutrition facts label',
  'a nutrition table on food packaging',
  'an ingredients list on a package',
  'the back of a food packet with small print and a barcode',
];

/** How a food looks when it is set out for several people, and when for one. */
interface Spread {
  suits(food: CatalogueFood): boolean;
  forMany: string[];
  forOne: string[];
  /** By how much `forMany` must lead, in log-odds. */
  lead: number;
  /** A photo has no scale for so much, so this is the usual size. */
  servings: number;
}

const SPREADS: Spread[] = [
  {
    suits: food => kindOf(food) === 'pizza',
    forMany: ['a whole round pizza'],
    forOne: ['a slice of pizza on a plate', 'a close-up of a slice of pizza'],
    lead: 0,
    servings: 3,
  },
  {
    suits: food => food.id === 'roast-chicken',
    forMany: ['a whole roast chicken'],
    forOne: [
      'a quarter of roast chicken with browned skin',
      'a roasted chicken leg',
    ],
    lead: 1,
    servings: 4,
  },
  {
    suits: food =>
      food.group === 'dish' &&
      ['plate', 'piece'].includes(usualServing(food).unit),
    forMany: [
      'a huge communal tray of rice and meat for a whole family',
      'a large serving platter of food for many people',
      'a whole baking dish of food',
    ],
    forOne: [
      'a single portion of rice and meat on a dinner plate',
      "one person's plate of food",
      'a small bowl of food',
    ],
    lead: 1,
    servings: 4,
  },
  {
    suits: food => kindOf(food) === 'dates',
    forMany: ['a bowl heaped with many dates'],
    forOne: ['a few dates on a plate'],
    lead: -3.5,
    servings: 10,
  },
  {
    suits: inGroup('sweet', 'bakery'),
    forMany: [
      'a whole uncut cake',
      'a whole large tray of dessert',
      'a big platter piled with many pastries',
    ],
    forOne: [
      'a slice of cake on a plate',
      'one piece of dessert on a small plate',
      'a few pastries on a plate',
      'one scoop or small bowl of dessert',
      'a single pastry',
    ],
    lead: 1,
    servings: 8,
  },
];

export const SCENES = [
  ...PACK_LABELS,
  ...SPREADS.flatMap(({forMany, forOne}) => [...forMany, ...forOne]),
];

/** The weight of all of it, when the photo shows this food set out for several people. */
export function sharedGrams(
  food: CatalogueFood,
  bestOf: (scenes: string[]) => number,
): number | undefined {
  const spread = SPREADS.find(each => each.suits(food));
  return spread && bestOf(spread.forMany) - bestOf(spread.forOne) > spread.lead
    ? spread.servings * usualServing(food).grams
    : undefined;
}
