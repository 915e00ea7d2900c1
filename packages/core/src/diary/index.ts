export * from './dayLog';
export * from './habitCalendar';
