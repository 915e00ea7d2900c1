import Plus from 'lucide-react-native/icons/plus';
import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {Heading, Icon, Text, Touchable, type Action} from '#/components';

interface Props {
  title: string;
  /** Stands across from the title. */
  end?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** A card of rows, with a hairline between them. */
export function ListCard({title, end, children, testID}: Props) {
  return (
    <View testID={testID} className="rounded-card bg-card px-4 pb-1.5 pt-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading className="shrink">{title}</Heading>
        {end}
      </View>
      {Children.map(Children.toArray(children), (row, place) => (
        <View className={place > 0 ? 'border-t border-tint' : ''}>{row}</View>
      ))}
    </View>
  );
}

/** The last row of a list, which adds to it. */
export function AddRow({label, onPress, testID}: Action & {testID?: string}) {
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-1.5">
      <Icon of={Plus} size={18} />
      <Text variant="label" weight="medium" tone="clay" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
