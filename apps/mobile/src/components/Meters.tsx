import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import type {Tone} from '#/themes';
import {Arc} from './Arc';
import {MIRRORED} from './Icon';
import {useLook} from './Surface';

interface Props {
  /** From 0 to 1. More than 1 shows as full, in the same colour. */
  share: number;
  tone?: Tone;
}

const clamp = (share: number) => Math.min(1, Math.max(0, share));

/** Give a `label` only when no words beside the bar say the same. */
export function Bar({share, tone = 'clay', label}: Props & {label?: string}) {
  const percent = clamp(share) * 100;
  const spoken = {
    role: 'progressbar',
    accessible: true,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(percent),
  } as const;
  return (
    <View
      {...(label ? spoken : {'aria-hidden': true})}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-tint">
      <View
        className="rounded-full"
        style={{width: `${percent}%`, backgroundColor: useLook().colors[tone]}}
      />
    </View>
  );
}

// Arabic captions are larger, and would touch the ring.
const RING_SIDE = {ltr: 120, rtl: 132};

interface RingProps extends Props {
  /** In pixels. Without it the ring grows with the text inside. */
  size?: number;
  stroke?: number;
  children?: ReactNode;
}

export function Ring({
  share,
  tone = 'clay',
  size,
  stroke = 7,
  children,
}: RingProps) {
  const {colors, direction, textScale} = useLook();
  const side = size ?? RING_SIDE[direction] * textScale;
  const middle = side / 2;
  const circle = {
    cx: middle,
    cy: middle,
    r: middle - stroke / 2,
    strokeWidth: stroke,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      className="items-center justify-center"
      style={{width: side, height: side}}>
      <View
        aria-hidden
        className="absolute inset-0"
        style={direction === 'rtl' ? MIRRORED : undefined}>
        <Svg width={side} height={side}>
          <Circle {...circle} stroke={colors.tint} />
          <Arc
            {...circle}
            stroke={share > 0 ? colors[tone] : 'none'}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            strokeDashoffset={length * (1 - clamp(share))}
            transform={`rotate(-90 ${middle} ${middle})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
