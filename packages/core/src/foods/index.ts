export * from './amount';
export * from './cooking';
export * from './food';
export * from './names';
export * from './nutrients';
