import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '#/themes';
import {Icon} from './Icon';
import {Bar} from './Meters';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  figure: string;
  note: string;
  share: number;
  onPress: () => void;
  /** A round button beside the figure. */
  button?: ReactNode;
  testID: string;
}

/** One of Home's half-width cards. With large text each takes a row of its own. */
export function MetricCard({
  icon,
  tone,
  title,
  figure,
  note,
  share,
  onPress,
  button,
  testID,
}: Props) {
  return (
    <View className="shrink grow basis-words-144">
      <Touchable
        testID={testID}
        onPress={onPress}
        className="grow gap-1 rounded-card bg-card p-4">
        <View className="flex-row items-center gap-2">
          <Icon of={icon} tone={tone} size={20} />
          <Text variant="label">{title}</Text>
        </View>
        <Text variant="heading" className={button ? 'me-11' : ''}>
          {figure}
        </Text>
        <Text variant="caption" tone="quiet" className="grow">
          {note}
        </Text>
        <Bar share={share} tone={tone} />
      </Touchable>
      {button ? <View className="absolute end-3 top-6">{button}</View> : null}
    </View>
  );
}
