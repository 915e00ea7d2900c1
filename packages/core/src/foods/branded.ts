import type {Brand, CatalogueFood} from './catalogueData';

export const brandedId = (brand: Brand, foodId: string) =>
  `${brand.id}:${foodId}`;

/** The id of the plain food that stands in for a brand's. */
export const plainFoodId = (id: string) => id.slice(id.indexOf(':') + 1);

/** A brand's range: plain foods, each at the size of its pack or order. */
export function brandedFoods(
  brand: Brand,
  foods: Map<string, CatalogueFood>,
): CatalogueFood[] {
  return brand.range.map(({id, unit, grams}) => {
    const plain = foods.get(id)!;
    return {
      ...plain,
      id: brandedId(brand, id),
      brand,
      portions: [
        {unit, grams},
        ...plain.portions.filter(portion => portion.unit !== unit),
      ],
    };
  });
}
