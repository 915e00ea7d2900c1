import type {Stage} from '@wellness/core';
import Svg, {Circle, Path} from 'react-native-svg';
import {useLook} from '#/components';

const leafToLeft = (y: number) => `M40 ${y}q-13 1-14-11q13-1 14 11`;
const leafToRight = (y: number) => `M40 ${y}q0-13 14-13q0 13-14 13`;

/** Where each leaf leaves the stem, from the lowest up. */
const LEAVES = {
  firstSteps: [49, 46],
  rhythm: [50, 46, 37, 33],
  routine: [51, 48, 39, 36, 27, 24],
};

/** The app's sprout in its clay bowl, growing with the stage. */
export function Plant({stage}: {stage: Stage}) {
  const {colors} = useLook();
  const heights = LEAVES[stage];
  const leaves = heights.map((y, index) =>
    index % 2 ? leafToRight(y) : leafToLeft(y),
  );
  return (
    <Svg aria-hidden width={80} height={80} viewBox="0 0 80 80">
      <Circle cx={40} cy={40} r={40} fill={colors.tint} />
      <Path
        d={`M40 57V${heights.at(-1)}`}
        stroke={colors.olive}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d={leaves.join('')} fill={colors.olive} />
      <Path
        d="M23 56h34a17 15 0 0 1-11 14v2H34v-2a17 15 0 0 1-11-14"
        fill={colors.clay}
      />
    </Svg>
  );
}
