import {usePreventRemove} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

interface Props {
  page: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

/** Lays `page` over a form, which stays scrolled as it was. Every kind of Back returns to the form. */
export function WithInnerPage({page, onBack, children}: Props) {
  const covered = Boolean(page);
  usePreventRemove(covered, onBack);
  return (
    <View className="flex-1">
      <View aria-hidden={covered} className="flex-1">
        {children}
      </View>
      {covered && <View className="absolute inset-0">{page}</View>}
    </View>
  );
}
