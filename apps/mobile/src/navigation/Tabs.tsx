import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import {useAchievementAwards} from '#/hooks/achievements';
import {useRemovalUpkeep} from '#/hooks/diary';
import {useReminderUpkeep} from '#/hooks/reminders';
import {useStepUpkeep} from '#/hooks/steps';
import {ProfileScreen} from '#/screens/profile/ProfileScreen';
import {ProgressScreen} from '#/screens/progress/ProgressScreen';
import {TodayScreen} from '#/screens/today/TodayScreen';
import {WorkoutsScreen} from '#/screens/workouts/WorkoutsScreen';
import {PillBar} from './PillBar';

export const TABS = {
  Today: TodayScreen,
  Workouts: WorkoutsScreen,
  Progress: ProgressScreen,
  Profile: ProfileScreen,
};
export type TabRoutes = Record<keyof typeof TABS, undefined>;
export type TabParams = NavigatorScreenParams<TabRoutes> | undefined;

const Tab = createBottomTabNavigator<TabRoutes>();

/** Work that goes on whichever screen is open. Kept apart so that it renders no screen again. */
function Upkeep() {
  useAchievementAwards();
  useReminderUpkeep();
  useRemovalUpkeep();
  useStepUpkeep();
  return null;
}

export function Tabs() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{headerShown: false, freezeOnBlur: true}}
        tabBar={props => <PillBar {...props} />}>
        {Object.entries(TABS).map(([name, screen]) => (
          <Tab.Screen
            key={name}
            name={name as keyof TabRoutes}
            component={screen}
          />
        ))}
      </Tab.Navigator>
      <Upkeep />
    </>
  );
}
