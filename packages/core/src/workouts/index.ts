export * from './spans';
export * from './unlocks';
export * from './watching';
export * from './workout';
