import {
  checkItem,
  FoodCatalogue,
  inGrams,
  pickedSpot,
  stepped,
  withAmount,
  withFigure,
  withTypedCount,
} from '../../src';
import packed from '../../src/foods/packed/catalogue.json';

export const catalogue = new FoodCatalogue(packed as any);
export const NO_HABITS = {recent: [], catalogue, country: 'GB'};

export const food = (id: string, kcal: number, portions: object) => ({
  id,
  name: id,
  fdcId: null,
  per100g: {kcal, proteinG: 0.77, carbsG: 10.17, fatG: 0.34},
  portions: Object.entries(portions).map(([unit, grams]) => ({
    unit,
    name: unit,
    grams,
  })),
});
export const egg = food('egg', 143, {egg: 50});

export const itemOf = (picked: any) => pickedSpot(picked, NO_HABITS).item;
export const saved = item => checkItem(item).serving!;
export const step = (item, direction: 1 | -1) =>
  withAmount(item, stepped(item.amount, direction) ?? item.amount);
export const typeGrams = (item, text: string) =>
  withAmount(item, withTypedCount(inGrams(100), text));
export const typeIn = (item, typed: Record<string, string>) =>
  Object.entries(typed).reduce(
    (edited, [figure, text]) => withFigure(edited, figure as any, text),
    item,
  );
