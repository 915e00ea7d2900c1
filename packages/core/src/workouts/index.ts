export * from './spans';
export * from './workout';
