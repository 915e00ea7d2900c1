import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {View} from 'react-native';
import type {ChoiceProps} from './Chips';
import {Icon} from './Icon';
import {RowWords} from './Row';
import {Touchable} from './Touchable';

const MARKS = {
  radio: [Circle, CircleCheck],
  checkbox: [Square, SquareCheck],
} as const;

interface OptionProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

function Option({
  role,
  label,
  detail,
  checked,
  onChange,
}: OptionProps & {role: keyof typeof MARKS}) {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className={`flex-row items-center gap-3 rounded-control border px-3 py-2.5 ${checked ? 'border-clay bg-tint' : 'border-page bg-page'}`}>
      <Icon
        of={MARKS[role][checked ? 1 : 0]}
        tone={checked ? 'clay' : 'quiet'}
      />
      <RowWords label={label} detail={detail} />
    </Touchable>
  );
}

export function Checkbox(props: OptionProps) {
  return <Option role="checkbox" {...props} />;
}

/** One choice among options that each need a line of explanation. */
export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map(option => (
        <Option
          key={option.value}
          role="radio"
          label={option.label}
          detail={option.detail}
          checked={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
