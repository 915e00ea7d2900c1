import {View} from 'react-native';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** Leave it out for a chip that acts instead of choosing. */
  selected?: boolean;
  /** It stands on the backdrop, where a tint would vanish. */
  onPage?: boolean;
}

export function Chip({
  label,
  selected,
  onPage,
  className = '',
  ...rest
}: ChipProps) {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      className={`min-w-11 max-w-full justify-center rounded-control px-2.5 py-1.5 ${selected ? 'bg-clay' : onPage ? 'bg-card' : 'bg-tint'} ${className}`}>
      <Text variant="label" tone={selected ? 'card' : 'ink'} center>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string; detail?: string}[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few short ones. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  onPage,
}: ChoiceProps<Value> & Pick<ChipProps, 'onPage'>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-1.5">
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          onPage={onPage}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          className="grow"
        />
      ))}
    </View>
  );
}
