export * from './age';
export * from './calorieTarget';
export * from './macroSplit';
export * from './profileHistory';
export * from './weightLossCare';
