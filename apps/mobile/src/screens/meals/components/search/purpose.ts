/** What is being looked for: what was eaten, a recipe's ingredients, or a dish to start a recipe from. */
export type Purpose = 'meal' | 'recipe' | 'dish';
