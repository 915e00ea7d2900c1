export * from './activeWeek';
export * from './average';
export * from './report';
