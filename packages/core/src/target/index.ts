export * from './age';
export * from './calorieAverage';
export * from './calorieTarget';
export * from './macroSplit';
export * from './profileHistory';
export * from './typedBirthDate';
export * from './weightLossCare';
