export const routine = {};
