import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useVisitedDay} from '#/hooks/visit';
import type {TabRoutes} from '#/navigation/Tabs';

/** The Today tab always leads back to today. */
export function useOpenedDay() {
  const [day, open] = useVisitedDay();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  useEffect(
    () => navigation.addListener('tabPress', () => open()),
    [navigation, open],
  );
  return [day, open] as const;
}
