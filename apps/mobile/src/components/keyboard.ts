// React Native's own view ignores a keyboard that was already open when it mounted.
export {
  KeyboardAvoidingView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
