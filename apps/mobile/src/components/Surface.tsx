import {vars} from 'nativewind';
import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {useDirection} from '#/hooks/language';
import {usePalette} from '#/themes';
import wordWidths from '#/themes/wordWidths.json';
import {viewDirection, type Direction} from './direction';
import {ECHO_SHIELD} from './input';
import {useTextScale} from './textScale';

type Look = ReturnType<typeof usePalette> & {
  direction: Direction;
  textScale: number;
};

const LookContext = createContext<Look | null>(null);

/** The colours, direction and text size of the nearest surface. */
export const useLook = () => useContext(LookContext)!;

interface Props {
  className?: string;
  children: ReactNode;
}

/** Sets colours and direction. A modal inherits neither, so each one starts a new surface. */
export function Surface({className, children}: Props) {
  const palette = usePalette();
  const direction = useDirection();
  const textScale = Math.min(2, Math.max(1, useTextScale()));
  const look = useMemo<Look>(
    () => ({...palette, direction, textScale}),
    [palette, direction, textScale],
  );
  const variables = useMemo(() => {
    const widths = wordWidths.map(
      px => [`words-${px}`, `${px * textScale}px`] as const,
    );
    return vars({...palette.colors, ...Object.fromEntries(widths)});
  }, [palette, textScale]);
  const {style, ...directionProps} = viewDirection(direction);
  return (
    <LookContext value={look}>
      <View
        {...directionProps}
        {...ECHO_SHIELD}
        className={className}
        style={[variables, style]}>
        {children}
      </View>
    </LookContext>
  );
}
