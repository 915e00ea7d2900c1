import type {Day, Food, Meal} from '@wellness/core';
import {EditMealScreen} from '../screens/meals/EditMealScreen';
import {FoodSearchScreen} from '../screens/meals/FoodSearchScreen';
import {NewMealScreen} from '../screens/meals/NewMealScreen';
import {PhotoMealScreen} from '../screens/meals/PhotoMealScreen';
import {PrivacyScreen} from '../screens/privacy/PrivacyScreen';

export type MealRoutes = {
  PhotoMeal: {day: Day};
  FoodSearch: {day: Day};
  /** Without a food it is Manual, which can start from a name. */
  NewMeal: {day: Day; food?: Food; name?: string};
  EditMeal: {meal: Meal};
  Privacy: undefined;
};

export const mealScreens = {
  PhotoMeal: PhotoMealScreen,
  FoodSearch: FoodSearchScreen,
  NewMeal: NewMealScreen,
  EditMeal: EditMealScreen,
  Privacy: PrivacyScreen,
};
