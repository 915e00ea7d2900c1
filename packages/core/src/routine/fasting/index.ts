export * from './choices';
export * from './cities';
export * from './fastDays';
export * from './fastNow';
export * from './hours';
export * from './ramadanDates';
