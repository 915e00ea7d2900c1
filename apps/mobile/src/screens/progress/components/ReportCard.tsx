import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card, Icon, Text} from '#/components';
import type {Tone} from '#/themes';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  name: string;
  figure?: string;
  note: string;
  testID: string;
  children?: ReactNode;
}

export function ReportCard({
  icon,
  tone,
  name,
  figure,
  note,
  testID,
  children,
}: Props) {
  return (
    <Card testID={testID}>
      <View accessible className="gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Icon of={icon} tone={tone} size={20} />
          <Text className="shrink grow basis-words-96">{name}</Text>
          {figure !== undefined && <Text variant="subheading">{figure}</Text>}
        </View>
        <Text variant="caption" tone="quiet">
          {note}
        </Text>
      </View>
      {children}
    </Card>
  );
}
