// A browser shrinks the page for its keyboard.
export {Fragment as KeyboardProvider} from 'react';
export {KeyboardAvoidingView} from 'react-native';
