import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ComponentType} from 'react';
import {useLook} from '#/components';
import {useEntryStage} from '#/hooks/account';
import {addressesOf} from './addresses';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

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
  const addresses = useMemo(
    () => addressesOf(Object.keys(ROUTES[stage])),
    [stage],
  );
  return (
    <NavigationContainer
      key={stage}
      linking={addresses}
      theme={theme}
      direction={direction}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(ROUTES[stage]).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={screen as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
