import type {LucideIcon} from 'lucide-react-native';
import {Icon, Text, Touchable, type Action} from '#/components';

interface Props extends Action {
  icon: LucideIcon;
  leading?: boolean;
  testID: string;
}

/** One of the ways to add a meal. */
export function WayTile({icon, label, leading, onPress, testID}: Props) {
  return (
    <Touchable
      testID={testID}
      onPress={() => onPress()}
      className={`grow basis-words-88 items-center justify-center gap-1.5 rounded-card px-1.5 py-4 ${leading ? 'bg-clay' : 'bg-tint'}`}>
      <Icon of={icon} tone={leading ? 'card' : 'clay'} size={28} />
      <Text
        variant="label"
        weight="medium"
        tone={leading ? 'card' : 'ink'}
        center>
        {label}
      </Text>
    </Touchable>
  );
}
