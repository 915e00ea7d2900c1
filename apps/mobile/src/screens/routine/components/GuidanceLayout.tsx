import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text, Touchable, type Action} from '../../../components';

interface Props {
  title: string;
  note: string;
  testID: string;
  children: ReactNode;
}

/** Words beside two stacked buttons. With large text the buttons share a row underneath. */
export function GuidanceLayout({title, note, testID, children}: Props) {
  return (
    <View testID={testID} className="flex-row flex-wrap items-center gap-x-3">
      <View
        aria-live="polite"
        className="shrink grow-[99] basis-[11rem] gap-0.5 pb-2.5">
        <Text weight="medium">{title}</Text>
        <Text variant="label" tone="quiet">
          {note}
        </Text>
      </View>
      <View className="grow basis-[7rem] flex-row flex-wrap">{children}</View>
    </View>
  );
}

/** `about` tells a screen reader which suggestion the button answers. */
export function GuidanceButton({
  label,
  about,
  onPress,
  main,
  testID,
}: Action & {about: string; main?: boolean; testID: string}) {
  return (
    <Touchable
      testID={testID}
      aria-label={`${label}: ${about}`}
      onPress={() => onPress()}
      className={`grow basis-[5.5rem] justify-center rounded-control px-2 ${main ? 'bg-olive' : ''}`}>
      <Text
        variant="label"
        weight="medium"
        tone={main ? 'card' : 'quiet'}
        center>
        {label}
      </Text>
    </Touchable>
  );
}
