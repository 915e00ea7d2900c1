import {Pressable, type PressableProps} from 'react-native';

/** Anything that can be tapped: thumb-sized, announced as a button, and dimmed while pressed. */
export function Touchable({className = '', ...rest}: PressableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      className={`min-h-11 active:opacity-70 ${className}`}
    />
  );
}
