export const nutrient = (nutrientId, value, unitName = 'G') => ({
  nutrientId,
  value,
  unitName,
});

export const MACROS = [
  nutrient(1003, 1),
  nutrient(1005, 14),
  nutrient(1004, 2),
];

export const usdaHit = (fields = {}) => ({
  fdcId: 1,
  description: 'Apples, stewed',
  foodNutrients: [nutrient(1008, 52, 'KCAL'), ...MACROS],
  ...fields,
});
