import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {Icon, Text} from '#/components';

interface Props {
  icon: LucideIcon;
  title: string;
  children: string;
}

export function Fact({icon, title, children}: Props) {
  return (
    <View className="flex-row gap-3 py-0.5">
      <Icon of={icon} />
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        <Text variant="label" tone="quiet">
          {children}
        </Text>
      </View>
    </View>
  );
}
