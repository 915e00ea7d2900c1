import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import type {ToastAction} from '#/lib/toast';
import {TAB_BAR_SPACE} from './Screen';
import {Text} from './Text';
import {Touchable} from './Touchable';

function Note({
  text1,
  props: {action},
  isVisible,
  hide,
}: ToastConfigParams<{action?: ToastAction}>) {
  // A hidden toast stays mounted, where its Undo could still be pressed a second time.
  if (!isVisible) return null;
  return (
    <View
      testID="toast"
      role="status"
      className="mx-4 min-h-12 flex-row items-center gap-3 self-stretch rounded-control bg-ink px-4">
      <Text
        variant="label"
        tone="page"
        numberOfLines={4}
        className="flex-1 py-2">
        {text1}
      </Text>
      {action && (
        <Touchable
          className="min-w-11 justify-center"
          onPress={() => {
            hide();
            action.onPress();
          }}>
          <Text weight="semibold" tone="page">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const config: ToastConfig = {note: params => <Note {...params} />};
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
