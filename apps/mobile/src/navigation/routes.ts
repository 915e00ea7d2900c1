import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {ActivityScreen} from '#/screens/activity/ActivityScreen';
import {FastingScreen} from '#/screens/fasting/FastingScreen';
import {EditMealScreen} from '#/screens/meals/EditMealScreen';
import {FoodSearchScreen} from '#/screens/meals/FoodSearchScreen';
import {MealsScreen} from '#/screens/meals/MealsScreen';
import {MyFoodsScreen} from '#/screens/meals/MyFoodsScreen';
import {NewMealScreen} from '#/screens/meals/NewMealScreen';
import {OwnFoodScreen} from '#/screens/meals/OwnFoodScreen';
import {PhotoMealScreen} from '#/screens/meals/PhotoMealScreen';
import {RecipeScreen} from '#/screens/meals/RecipeScreen';
import {MoodScreen} from '#/screens/mood/MoodScreen';
import {PrivacyScreen} from '#/screens/privacy/PrivacyScreen';
import {PhonesScreen} from '#/screens/profile/PhonesScreen';
import {AchievementsScreen} from '#/screens/progress/AchievementsScreen';
import {LookBackScreen} from '#/screens/progress/LookBackScreen';
import {MonthsScreen} from '#/screens/progress/MonthsScreen';
import {StreaksScreen} from '#/screens/progress/StreaksScreen';
import {WeeklyReportScreen} from '#/screens/progress/WeeklyReportScreen';
import {RemindersScreen} from '#/screens/reminders/RemindersScreen';
import {PaceScreen} from '#/screens/routine/PaceScreen';
import {RoutineScreen} from '#/screens/routine/RoutineScreen';
import {EditProfileScreen} from '#/screens/setup/EditProfileScreen';
import {SetupScreen} from '#/screens/setup/SetupScreen';
import {ShopScreen} from '#/screens/shop/ShopScreen';
import {DisclaimerScreen} from '#/screens/signIn/DisclaimerScreen';
import {FetchingScreen} from '#/screens/signIn/FetchingScreen';
import {SourcesScreen} from '#/screens/signIn/SourcesScreen';
import {WelcomeScreen} from '#/screens/signIn/WelcomeScreen';
import {TargetScreen} from '#/screens/target/TargetScreen';
import {WeightScreen} from '#/screens/target/WeightScreen';
import {WaterScreen} from '#/screens/water/WaterScreen';
import {PlayerScreen} from '#/screens/workouts/PlayerScreen';
import {Tabs, type TabParams} from './Tabs';

/** Every screen, under the stage of sign-in that shows it. A stage opens on its first. */
export const ROUTES = {
  welcome: {Welcome: () => WelcomeScreen},
  disclaimer: {Disclaimer: () => DisclaimerScreen},
  fetching: {Fetching: () => FetchingScreen},
  setup: {Setup: () => SetupScreen, Sources: () => SourcesScreen},
  pace: {Pace: () => PaceScreen},
  home: {
    Tabs: () => Tabs,
    Meals: () => MealsScreen,
    PhotoMeal: () => PhotoMealScreen,
    FoodSearch: () => FoodSearchScreen,
    NewMeal: () => NewMealScreen,
    EditMeal: () => EditMealScreen,
    MyFoods: () => MyFoodsScreen,
    OwnFood: () => OwnFoodScreen,
    Recipe: () => RecipeScreen,
    Water: () => WaterScreen,
    Mood: () => MoodScreen,
    Activity: () => ActivityScreen,
    Player: () => PlayerScreen,
    LookBack: () => LookBackScreen,
    Streaks: () => StreaksScreen,
    Achievements: () => AchievementsScreen,
    WeeklyReport: () => WeeklyReportScreen,
    Months: () => MonthsScreen,
    Target: () => TargetScreen,
    Weight: () => WeightScreen,
    EditProfile: () => EditProfileScreen,
    Routine: () => RoutineScreen,
    Fasting: () => FastingScreen,
    Reminders: () => RemindersScreen,
    Privacy: () => PrivacyScreen,
    Phones: () => PhonesScreen,
    Sources: () => SourcesScreen,
    Shop: () => ShopScreen,
  },
};

/** A screen names its own params. They are ids and days, never objects. */
export interface ScreenProps<
  Params extends Partial<Record<string, string>> | undefined = undefined,
> {
  route: {params: Params};
  navigation: NativeStackNavigationProp<Routes>;
}

type Home = typeof ROUTES.home;
type ParamsOf<Props> = Props extends [{route: {params: infer Params}}]
  ? Params
  : undefined;

export type Routes = {
  [Name in keyof Home]: Name extends 'Tabs'
    ? TabParams
    : ParamsOf<Parameters<ReturnType<Home[Name]>>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
