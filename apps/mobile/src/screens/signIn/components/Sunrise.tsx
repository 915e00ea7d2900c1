import Svg, {Circle, Path} from 'react-native-svg';
import {useLook} from '#/components';

/** A sprout in a clay bowl, under an arch with the morning sun. */
export function Sunrise() {
  const {colors} = useLook();
  return (
    <Svg aria-hidden width={176} height={198} viewBox="0 0 160 180">
      <Path
        d="M0 80a80 80 0 0 1 160 0v84a16 16 0 0 1-16 16H16a16 16 0 0 1-16-16z"
        fill={colors.card}
      />
      <Circle cx={108} cy={54} r={20} fill={colors.ochre} opacity={0.28} />
      <Path
        d="M0 132q40-28 84-6t76-8v46a16 16 0 0 1-16 16H16a16 16 0 0 1-16-16z"
        fill={colors.tint}
      />
      <Path
        d="M80 126V92"
        stroke={colors.olive}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M80 106q-32 2-34-28q32-2 34 28M80 96q-2-34 32-36q2 34-32 36"
        fill={colors.olive}
      />
      <Path
        d="M40 124h80a40 36 0 0 1-26 34v5H66v-5a40 36 0 0 1-26-34"
        fill={colors.clay}
      />
      <Path
        d="m54 138 6.5 5 6.5-5 6.5 5 6.5-5 6.5 5 6.5-5 6.5 5 6.5-5"
        stroke={colors.card}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
