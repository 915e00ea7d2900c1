import {ActivityScreen} from '../screens/activity/ActivityScreen';
import {RemindersScreen} from '../screens/reminders/RemindersScreen';
import {ShopScreen} from '../screens/shop/ShopScreen';

export type SideRoutes = {
  Activity: undefined;
  Reminders: undefined;
  Shop: undefined;
};

export const sideScreens = {
  Activity: ActivityScreen,
  Reminders: RemindersScreen,
  Shop: ShopScreen,
};
