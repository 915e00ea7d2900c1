export type SideRoutes = {
  Activity: undefined;
  Reminders: undefined;
  Shop: undefined;
};

export const sideScreens = {};
