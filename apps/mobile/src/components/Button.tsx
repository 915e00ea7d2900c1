import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';
import {Icon} from './Icon';
import {useLook} from './Surface';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {ground: 'bg-clay', tone: 'card'},
  soft: {ground: 'bg-tint', tone: 'clay'},
  plain: {ground: 'bg-transparent', tone: 'clay'},
  quiet: {ground: 'bg-transparent', tone: 'quiet'},
  neutral: {ground: 'bg-page', tone: 'ink'},
  olive: {ground: 'bg-olive', tone: 'card'},
  water: {ground: 'bg-water', tone: 'card'},
  danger: {ground: 'bg-danger', tone: 'card'},
} as const;

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface Props extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  mirror?: boolean;
  disabled?: boolean;
  repeats?: boolean;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  mirror,
  disabled,
  repeats,
  busy,
  className = '',
  testID,
}: Props & {busy?: boolean}) {
  const {colors} = useLook();
  const {ground, tone} = VARIANTS[variant];
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      repeats={repeats}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${ground} ${disabled ? 'opacity-40' : ''} ${className}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon of={icon} tone={tone} size={20} mirror={mirror} />
      )}
      <Text weight="medium" tone={tone} center className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

/** Shows only its icon. The label is for screen readers. */
export function IconButton({
  label,
  onPress,
  variant = 'neutral',
  icon,
  mirror,
  filled,
  round,
  disabled,
  repeats,
  className = '',
  testID,
}: Props & {icon: LucideIcon; filled?: boolean; round?: boolean}) {
  const {ground, tone} = VARIANTS[variant];
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center ${round ? 'rounded-full' : 'rounded-control'} ${ground} ${disabled ? 'opacity-30' : ''} ${className}`}>
      <Icon of={icon} tone={tone} mirror={mirror} filled={filled} />
    </Touchable>
  );
}
