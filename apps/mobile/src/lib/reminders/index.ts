export * from './permission';
export * from './schedule';
export * from './taps';

export const CAN_REMIND: boolean = true;
