// The page's style sheet animates it.
export {Circle as Arc} from 'react-native-svg';
