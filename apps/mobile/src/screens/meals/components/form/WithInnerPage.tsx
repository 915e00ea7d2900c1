import {usePreventRemove} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useCloseGuard} from '#/components';

interface Props {
  page: ReactNode;
  onBack: () => void;
  /** The form has changes, whose own guard rests while the page covers it. */
  unsaved: boolean;
  children: ReactNode;
}

/** Lays `page` over a form, which stays scrolled as it was. Every kind of Back returns to the form. */
export function WithInnerPage({page, onBack, unsaved, children}: Props) {
  const covered = Boolean(page);
  usePreventRemove(covered, onBack);
  useCloseGuard(covered && unsaved);
  return (
    <View className="flex-1">
      <View aria-hidden={covered} className="under-page flex-1">
        {children}
      </View>
      {covered && <View className="absolute inset-0">{page}</View>}
    </View>
  );
}
