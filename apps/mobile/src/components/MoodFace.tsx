import type {Mood} from '@wellness/core';
import {memo} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useLook} from './Surface';

const EYES = 'M17 16v3M29 16v3';
const MOUTHS: Record<Mood, string> = {
  1: 'M14 32q9-11 18 0',
  2: 'M15 30q8-5 16 0',
  3: 'M15 29h16',
  4: 'M14 27q9 7 18 0',
  5: 'M13 26q10 14 20 0',
};

interface Props {
  mood: Mood;
  selected?: boolean;
  size?: number;
}

export const MoodFace = memo(function MoodFace({
  mood,
  selected,
  size = 46,
}: Props) {
  const {colors} = useLook();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 46 46">
      <Circle
        cx={23}
        cy={23}
        r={23}
        fill={selected ? colors.olive : colors.tint}
      />
      <Path
        d={EYES + MOUTHS[mood]}
        stroke={selected ? colors.card : colors.quiet}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
});
