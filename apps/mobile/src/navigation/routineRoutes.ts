export type RoutineRoutes = {Routine: undefined; Fasting: undefined};

export const routineScreens = {};
