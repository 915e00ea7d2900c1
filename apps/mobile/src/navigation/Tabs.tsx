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

export type TabRoutes = Record<
  'Today' | 'Workouts' | 'Progress' | 'Profile',
  undefined
>;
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
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Workouts" component={WorkoutsScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <Upkeep />
    </>
  );
}
