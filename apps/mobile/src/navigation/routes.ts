import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Day} from '@wellness/core';
import type {MealRoutes} from './mealRoutes';
import type {RoutineRoutes} from './routineRoutes';
import type {SideRoutes} from './sideRoutes';

export type TabRoutes = Record<
  'Today' | 'Workouts' | 'Progress' | 'Profile',
  undefined
>;

export type Routes = MealRoutes &
  RoutineRoutes &
  SideRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Meals: {day: Day};
    /** Without a day it follows today. */
    Water: {day?: Day} | undefined;
    Mood: undefined;
    Target: {day?: Day} | undefined;
    EditProfile: undefined;
    Weight: undefined;
    Sources: undefined;
    Player: {workoutId: string};
  };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
