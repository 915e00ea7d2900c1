import {useLook} from '#/components';

/** The player then keeps to few words and stacks them, to leave room for the picture. */
export const useLargeText = () => useLook().textScale > 1.3;
