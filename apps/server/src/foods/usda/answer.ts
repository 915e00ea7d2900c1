import {LIMITS, type Food, type Nutrients, type Portion} from '@wellness/core';
import {z} from 'zod';

const text = z.string().trim().catch('');
const amount = z.number().optional().catch(undefined);

const hitSchema = z.object({
  fdcId: z.number().int().positive(),
  description: z.string().trim().min(1),
  brandName: text,
  brandOwner: text,
  servingSize: amount,
  servingSizeUnit: text,
  foodNutrients: z.array(
    z.object({
      nutrientId: amount,
      nutrientName: text,
      unitName: text,
      value: amount,
    }),
  ),
  foodMeasures: z
    .array(
      z.object({disseminationText: text, gramWeight: amount, rank: amount}),
    )
    .catch([]),
});
type Hit = z.output<typeof hitSchema>;

const answerSchema = z.object({
  foods: z.array(hitSchema.nullable().catch(null)),
});

// Carbohydrate is found by subtraction, so it can come out just under zero.
const macro = z
  .number()
  .min(-1)
  .max(101)
  .transform(grams => Math.max(0, grams));
const per100gSchema = z.object({
  kcal: z.number().min(0).max(950),
  proteinG: macro,
  carbsG: macro,
  fatG: macro,
});

/** Undefined when a figure is missing or impossible: unreported never means zero. */
function readNutrients({foodNutrients}: Hit): Nutrients | undefined {
  const rows = foodNutrients.filter(
    row => row.value !== undefined && row.unitName.toLowerCase() !== 'kj',
  );
  const pick = (name: string, ...ids: number[]) =>
    [
      ...ids.flatMap(id => rows.filter(row => row.nutrientId === id)),
      ...rows.filter(row => !row.nutrientId && row.nutrientName === name),
    ][0]?.value;
  return per100gSchema.safeParse({
    // Plain energy, then Atwater's specific factors, then his general ones.
    kcal: pick('Energy', 1008, 2048, 2047),
    proteinG: pick('Protein', 1003),
    carbsG: pick('Carbohydrate, by difference', 1005),
    fatG: pick('Total lipid (fat)', 1004),
  }).data;
}

function readPortions(hit: Hit): Portion[] {
  const measures = hit.foodMeasures
    .filter(({disseminationText}) => /^\d/.test(disseminationText))
    .sort((a, b) => (a.rank ?? 0) - (b.rank ?? 0))
    .map(measure => ({
      name: measure.disseminationText.replace(/^1 (?!\d)/, ''),
      grams: measure.gramWeight ?? 0,
    }));
  // A drink's figures are per 100 ml, so counting millilitres as grams keeps its serving right.
  const labelled = /^(g|grm|gm|ml|mlt)$/i.test(hit.servingSizeUnit)
    ? [{name: 'serving', grams: hit.servingSize ?? 0}]
    : [];
  return [...labelled, ...measures]
    .filter(portion => portion.grams > 0)
    .map(portion => ({...portion, unit: portion.name}));
}

/** Branded foods are listed in capitals. */
function unshout(name: string): string {
  return name === name.toUpperCase()
    ? name.slice(0, 1) + name.slice(1).toLowerCase()
    : name;
}

function readName(hit: Hit): string {
  const brand = unshout(hit.brandName || hit.brandOwner);
  const name = unshout(hit.description) + (brand && ` (${brand})`);
  return name.slice(0, LIMITS.nameLength);
}

/** The usable foods of a FoodData Central search answer, in English. Throws on any other body. */
export function readUsdaAnswer(body: unknown): Food[] {
  return answerSchema.parse(body).foods.flatMap(hit => {
    const per100g = hit && readNutrients(hit);
    if (!per100g) return [];
    return {
      id: `usda-${hit.fdcId}`,
      name: readName(hit),
      fdcId: hit.fdcId,
      per100g,
      portions: readPortions(hit),
    };
  });
}
