import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable, useLook} from '#/components';
import type {TabRoutes} from './Tabs';

const ICONS = {
  Today: Sun,
  Workouts: Dumbbell,
  Progress: ChartColumns,
  Profile: UserRound,
};
const LARGEST_LABEL_SCALE = 1.35;

export function PillBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const {colors, textScale} = useLook();
  const labelsFit = textScale <= LARGEST_LABEL_SCALE;
  return (
    <View
      role="tablist"
      className="absolute end-4 start-4 h-16 flex-row rounded-[40px] border border-tint bg-card px-1"
      style={{
        bottom: insets.bottom + 16,
        boxShadow: `0 4px 14px -6px ${colors.scrim}`,
      }}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const tone = selected ? 'clay' : 'quiet';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={selected}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            className="flex-1 items-center justify-center">
            <Icon of={ICONS[name]} tone={tone} size={labelsFit ? 22 : 32} />
            {labelsFit && (
              <Text
                variant="caption"
                tone={tone}
                weight={selected ? 'medium' : 'regular'}>
                {t(`tabs.${name}`)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
