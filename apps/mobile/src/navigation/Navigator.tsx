import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ComponentType} from 'react';
import {useLook} from '../components';
import {useEntryStage} from '../hooks/account';
import {MealsScreen} from '../screens/diary/MealsScreen';
import {MoodScreen} from '../screens/diary/MoodScreen';
import {WaterScreen} from '../screens/diary/WaterScreen';
import {EditProfileScreen} from '../screens/target/EditProfileScreen';
import {PaceScreen} from '../screens/routine/PaceScreen';
import {DisclaimerScreen} from '../screens/signIn/DisclaimerScreen';
import {FetchingScreen} from '../screens/signIn/FetchingScreen';
import {SourcesScreen} from '../screens/signIn/SourcesScreen';
import {WelcomeScreen} from '../screens/signIn/WelcomeScreen';
import {SetupScreen} from '../screens/target/SetupScreen';
import {TargetScreen} from '../screens/target/TargetScreen';
import {WeightScreen} from '../screens/target/WeightScreen';
import {PlayerScreen} from '../screens/workouts/PlayerScreen';
import {mealScreens} from './mealRoutes';
import {routineScreens} from './routineRoutes';
import {sideScreens} from './sideRoutes';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator();

/** Each stage opens on its first screen. */
const SCREENS = {
  welcome: {Welcome: WelcomeScreen},
  disclaimer: {Disclaimer: DisclaimerScreen},
  fetching: {Fetching: FetchingScreen},
  setup: {Setup: SetupScreen, Sources: SourcesScreen},
  pace: {Pace: PaceScreen},
  home: {
    Tabs,
    Meals: MealsScreen,
    Water: WaterScreen,
    Mood: MoodScreen,
    Target: TargetScreen,
    EditProfile: EditProfileScreen,
    Weight: WeightScreen,
    Sources: SourcesScreen,
    Player: PlayerScreen,
    ...mealScreens,
    ...routineScreens,
    ...sideScreens,
  },
};

export function Navigator() {
  const stage = useEntryStage();
  const {colors, direction} = useLook();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: colors.page},
    }),
    [colors],
  );
  return (
    <NavigationContainer
      key={stage}
      theme={theme}
      direction={direction}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(SCREENS[stage]).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
