import type {LucideIcon} from 'lucide-react-native';
import {Icon, Text, Touchable, type Action} from '#/components';

interface Props extends Action {
  icon?: LucideIcon;
  testID?: string;
}

/** A quiet action that takes a line's height in the layout, and a thumb's on the screen. */
export function TextButton({label, icon, ...rest}: Props) {
  return (
    <Touchable
      {...rest}
      className="-my-2.5 min-w-11 shrink flex-row items-center gap-1.5">
      {icon && <Icon of={icon} size={18} />}
      <Text variant="label" weight="medium" tone="clay" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
