export * from './aroundFasts';
export * from './plan';
export * from './settings';
