import {Linking} from 'react-native';
import type * as Native from './whatsapp';

// A browser cannot tell whether WhatsApp is installed. Its own page offers the app or the web version.
export const openWhatsApp: typeof Native.openWhatsApp = async (
  number,
  message,
) => {
  await Linking.openURL(
    `https://wa.me/${number}?text=${encodeURIComponent(message)}`,
  );
  return 'opened';
};
