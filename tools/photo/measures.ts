import {sum, type MealEstimate} from '@wellness/core';

export type Reply = MealEstimate | {seen: 'label'} | null;
/** The analyser gets a photo's bytes, never its name. */
export type Analyse = (image: Buffer) => Promise<Reply>;

export const mealOf = (reply: Reply) =>
  reply && 'items' in reply ? reply : undefined;
export const isLabel = (reply: Reply) => reply !== null && 'seen' in reply;

export const show = (measure: string, result: string) =>
  console.log(`${measure.padEnd(50)} ${result}`);

export const describeShare = (count: number, total: number) =>
  `${((100 * count) / total).toFixed(1)}% (${count} of ${total})`;

export const percentile = (values: number[], share: number) =>
  values.toSorted((a, b) => a - b)[Math.ceil(share * values.length) - 1] ?? NaN;

/** The mean absolute error as a share of the mean, beside that of always guessing the mean. */
export function describeError(truths: number[], estimates: number[]): string {
  const total = sum(truths);
  const describe = (guesses: number[]) => {
    const error = sum(
      truths.map((truth, at) => Math.abs(truth - guesses[at]!)),
    );
    return `${((100 * error) / total).toFixed(1)}%`;
  };
  const guessing = describe(truths.map(() => total / truths.length));
  return `${describe(estimates)} on ${truths.length} (guessing: ${guessing})`;
}

/** "rice|kabsa;salad" is two visible foods. */
export const visibleFoods = (patterns: string) =>
  patterns.split(';').map(pattern => new RegExp(pattern, 'i'));

export const countFound = (foods: RegExp[], names: string[]) =>
  foods.filter(food => names.some(name => food.test(name))).length;

/** An item is right if it matches a visible food that no other item has matched. */
export function countRight(
  foods: RegExp[],
  [name, ...others]: string[],
): number {
  if (name === undefined) return 0;
  return Math.max(
    countRight(foods, others),
    ...foods.flatMap((food, at) =>
      food.test(name) ? 1 + countRight(foods.toSpliced(at, 1), others) : [],
    ),
  );
}
