import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '#/themes';
import {Icon} from './Icon';
import {Heading, Text} from './Text';
import {Touchable} from './Touchable';

const ROW = 'min-h-12 flex-row items-center gap-3 py-1.5';

interface WordsProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  /** The icon's colour. `danger` colours the label too. */
  tone?: Tone;
}

export function RowWords({label, detail, icon, tone}: WordsProps) {
  return (
    <>
      {icon && <Icon of={icon} tone={tone} />}
      <View className="flex-1">
        <Text tone={tone === 'danger' ? tone : 'ink'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="label" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

interface RowProps extends WordsProps {
  /** Makes the whole row a button, with an arrow. */
  onPress?: () => unknown;
  /** Shown at the row's end. */
  children?: ReactNode;
  testID?: string;
}

export function Row({onPress, children, testID, ...words}: RowProps) {
  // With large text, what stands at the end drops under the words.
  const content = (
    <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
      <View className="shrink grow basis-words-112 flex-row items-center gap-3">
        <RowWords {...words} />
      </View>
      {children}
    </View>
  );
  return onPress ? (
    <Touchable testID={testID} onPress={onPress} className={ROW}>
      {content}
      <Icon of={ChevronRight} tone="quiet" size={18} mirror />
    </Touchable>
  ) : (
    <View testID={testID} className={ROW}>
      {content}
    </View>
  );
}

// Drawn here because the platforms' switches mirror by the phone's language, not the app's.
export function SwitchRow({
  on,
  onChange,
  ...words
}: WordsProps & {on: boolean; onChange: (on: boolean) => unknown}) {
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      className={ROW}>
      <RowWords {...words} />
      <View
        className={`w-12 rounded-full border p-1 ${on ? 'items-end border-olive bg-olive' : 'items-start border-quiet bg-page'}`}>
        <View
          className={`h-5 w-5 rounded-full ${on ? 'bg-card' : 'bg-quiet'}`}
        />
      </View>
    </Touchable>
  );
}

/** Rows gathered on one card. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  return (
    <View className="rounded-card bg-card px-4 py-2">
      {title !== undefined && <Heading className="pb-1 pt-2">{title}</Heading>}
      {children}
    </View>
  );
}
