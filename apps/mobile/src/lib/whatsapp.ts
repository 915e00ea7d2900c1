import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';

/** Opens a chat with the message typed in. Without WhatsApp, it copies the message instead. */
export async function openWhatsApp(
  number: string,
  message: string,
): Promise<'opened' | 'copied'> {
  try {
    // A wa.me link would open a browser when the app is missing, and we would never know.
    await Linking.openURL(
      `whatsapp://send?phone=${number}&text=${encodeURIComponent(message)}`,
    );
    return 'opened';
  } catch {
    Clipboard.setString(message);
    return 'copied';
  }
}
