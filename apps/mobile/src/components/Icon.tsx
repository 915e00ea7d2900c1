import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {View} from 'react-native';
import type {Tone} from '#/themes';
import {useLook} from './Surface';

export const MIRRORED = {transform: [{scaleX: -1}]};

interface Props {
  of: LucideIcon;
  tone?: Tone;
  size?: number;
  /** For arrows and other icons that point along the text. */
  mirror?: boolean;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  of: Glyph,
  tone = 'clay',
  size = 22,
  mirror,
  filled,
}: Props) {
  const {colors, direction} = useLook();
  return (
    <View
      aria-hidden
      style={mirror && direction === 'rtl' ? MIRRORED : undefined}>
      <Glyph
        size={size}
        color={colors[tone]}
        fill={filled ? colors[tone] : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
});
