import type {Ref} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {contraryDirection} from '#/i18n/ownDirection';
import type {Tone} from '#/themes';
import {setApart, textDirection} from './direction';
import {useLook} from './Surface';

const WEIGHTS = {
  regular: 'font-rubik',
  medium: 'font-rubik-medium',
  semibold: 'font-rubik-semibold',
};

// Arabic needs taller lines, and its digits are too small in Rubik below 14.
const VARIANTS = {
  display: {
    ltr: 'text-40 leading-[3rem]',
    rtl: 'text-40 leading-[3.5rem]',
    weight: 'semibold',
  },
  title: {
    ltr: 'text-24 leading-[1.875rem]',
    rtl: 'text-24 leading-9',
    weight: 'semibold',
  },
  heading: {
    ltr: 'text-21 leading-7',
    rtl: 'text-21 leading-8',
    weight: 'medium',
  },
  subheading: {
    ltr: 'text-17 leading-6',
    rtl: 'text-17 leading-7',
    weight: 'medium',
  },
  body: {
    ltr: 'text-16 leading-[1.375rem]',
    rtl: 'text-16 leading-[1.625rem]',
    weight: 'regular',
  },
  label: {
    ltr: 'text-14 leading-5',
    rtl: 'text-14 leading-[1.375rem]',
    weight: 'regular',
  },
  caption: {
    ltr: 'text-12 leading-4',
    rtl: 'text-14 leading-[1.375rem]',
    weight: 'regular',
  },
} as const;

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHTS;
  tone?: Tone;
  center?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  weight,
  tone = 'ink',
  center,
  className = '',
  children,
  ...rest
}: Props) {
  const {colors, direction} = useLook();
  const {style, ...directionProps} = textDirection(direction);
  const type = VARIANTS[variant];
  const contrary =
    typeof children === 'string' && contraryDirection(children, direction);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...directionProps}
      {...rest}
      className={`${type[direction]} ${WEIGHTS[weight ?? type.weight]} ${className}`}
      style={{
        ...style,
        color: colors[tone],
        ...(center && {textAlign: 'center'}),
      }}>
      {contrary ? setApart(children, contrary) : children}
    </NativeText>
  );
}

/** A card's or section's title. */
export function Heading(props: Props) {
  return <Text variant="subheading" role="heading" {...props} />;
}
