import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text, Touchable, useAnnouncement, type Action} from '#/components';

interface Props {
  title: string;
  note: string;
  testID: string;
  children: ReactNode;
}

/** Words beside two stacked buttons. With large text the buttons share a row underneath. */
export function GuidanceLayout({title, note, testID, children}: Props) {
  useAnnouncement(title, {changesOnly: true});
  return (
    <View
      testID={testID}
      className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View role="status" className="basis-words-176 shrink grow-[99] gap-0.5">
        <Text weight="medium">{title}</Text>
        <Text variant="label" tone="quiet">
          {note}
        </Text>
      </View>
      <View className="basis-words-112 grow flex-row flex-wrap">
        {children}
      </View>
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
      className={`basis-words-88 grow justify-center rounded-control px-2 ${main ? 'bg-olive' : '-mb-2.5 self-start'}`}>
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
