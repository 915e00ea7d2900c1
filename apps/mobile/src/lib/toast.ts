import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(text: string, action?: ToastAction): void {
  Toast.show({
    type: 'note',
    text1: text,
    props: {action},
    visibilityTime: action ? 7000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(text);
}
