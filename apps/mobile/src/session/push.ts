import {onlineManager} from '@tanstack/react-query';
import {Platform} from 'react-native';
import {v4 as uuid} from 'uuid';
import {deletePushToken, putPushToken} from '#/api/pushToken';
import {storedValue} from '#/lib/storage';

interface PushRegistry {
  register(token: string): Promise<void>;
  /** Needs the sign-in and the phone's store, so await it before they are wiped. Never rejects. */
  unregister(): Promise<void>;
}

const storedToken = storedValue<string>('pushToken');

async function withdrawToken() {
  const token = await storedToken.read();
  await storedToken.remove();
  if (token && onlineManager.isOnline()) await deletePushToken(token);
}

/** The local version: it keeps the token for our own server, and no push vendor is involved. */
export const pushRegistry: PushRegistry = {
  async register(token) {
    await storedToken.write(token);
    await putPushToken(token, Platform.OS);
  },
  // A token left on the server reaches nobody, and goes with the account.
  unregister: () => withdrawToken().catch(() => {}),
};

/** With no vendor to issue a token, a random one stands for this installation. */
export async function registerThisPhone(): Promise<void> {
  await pushRegistry.register((await storedToken.read()) ?? `local:${uuid()}`);
}
