import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import type {ToastNote} from '#/lib/toast';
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

function Notes({props, isVisible}: ToastConfigParams<{notes: ToastNote[]}>) {
  // A hidden toast stays mounted. Newer notes go on top, so that none moves under a thumb.
  return (
    isVisible && (
      <View className="mx-4 flex-col-reverse gap-1.5 self-stretch">
        {props.notes.map(note => (
          <Note key={note.id} {...note} />
        ))}
      </View>
    )
  );
}

const config: ToastConfig = {notes: params => <Notes {...params} />};
const AT_ONCE = {type: 'timing', duration: 0} as const;

export function Toasts() {
  return (
    <Toast
      config={config}
      position="bottom"
      swipeable={false}
      animationConfig={AT_ONCE}
      bottomOffset={useSafeAreaInsets().bottom + TAB_BAR_SPACE}
    />
  );
}
