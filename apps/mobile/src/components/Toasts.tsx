import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import type {ToastNote} from '#/lib/toast';
import {useFooterRoom} from './footerRoom';
import {TAB_BAR_SPACE} from './Screen';
import {Text} from './Text';
import {Touchable} from './Touchable';

function Note({text, action}: ToastNote) {
  return (
    <View
      testID="toast"
      role="status"
      className="min-h-12 flex-row items-center gap-3 rounded-control bg-ink px-4">
      <Text
        variant="label"
        tone="page"
        numberOfLines={4}
        className="flex-1 py-2">
        {text}
      </Text>
      {action && (
        <Touchable className="min-w-11 justify-center" onPress={action.onPress}>
          <Text weight="semibold" tone="page">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function Notes({notes}: {notes: ToastNote[]}) {
  // The library's offset is fixed when a toast appears, and a toast may outlast its screen.
  const marginBottom = Math.max(
    useSafeAreaInsets().bottom + TAB_BAR_SPACE,
    useFooterRoom(),
  );
  // Newer notes go on top, so that none moves under a thumb.
  return (
    <View
      className="mx-4 flex-col-reverse gap-1.5 self-stretch"
      style={{marginBottom}}>
      {notes.map(note => (
        <Note key={note.id} {...note} />
      ))}
    </View>
  );
}

const config: ToastConfig = {
  // A hidden toast stays mounted.
  notes: ({props, isVisible}: ToastConfigParams<{notes: ToastNote[]}>) =>
    isVisible && <Notes notes={props.notes} />,
};
const AT_ONCE = {type: 'timing', duration: 0} as const;

export function Toasts() {
  return (
    <Toast
      config={config}
      position="bottom"
      swipeable={false}
      animationConfig={AT_ONCE}
      bottomOffset={0}
    />
  );
}
