export * from './fasting';
export * from './reminderFit';
