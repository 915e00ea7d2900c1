import type {Meal} from '@wellness/core';

export type MealRoutes = {EditMeal: {meal: Meal}; Privacy: undefined};

export const mealScreens = {};
