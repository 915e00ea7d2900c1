import {useLook} from '../../../components';

/** A width that grows with the reader's text size, so that a row wraps. On phones `rem` does not grow. */
export function useTextWidth(pixels: number) {
  return {flexBasis: pixels * useLook().textScale};
}
