import Animated, {useAnimatedProps, withTiming} from 'react-native-reanimated';
import {Circle, type CircleProps} from 'react-native-svg';
import {MOTION_MS} from './motion';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A circle whose drawn part grows to its new length. Reanimated honours reduced motion by itself. */
export function Arc({
  strokeDashoffset,
  ...circle
}: CircleProps & {strokeDashoffset: number}) {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(strokeDashoffset, {duration: MOTION_MS}),
  }));
  return <AnimatedCircle {...circle} animatedProps={animatedProps} />;
}
