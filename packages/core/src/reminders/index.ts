export * from './plan';
export * from './settings';
