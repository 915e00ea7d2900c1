export * from './mealTime';
