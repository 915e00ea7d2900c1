export * from './estimateReply';
export * from './favourites';
export * from './jpeg';
export * from './mealTime';
export * from './photoFile';
export * from './plate';
export * from './plateItem';
export * from './quickMeals';
