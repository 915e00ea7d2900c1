import type {Tokens} from '@wellness/core';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenVault} from './contract';

const service = 'app.rifq.tracker.tokens';

export const tokenVault: TokenVault = {
  async read() {
    const item = await getGenericPassword({service});
    return item ? (JSON.parse(item.password) as Tokens) : null;
  },
  write: tokens =>
    setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  remove: () => resetGenericPassword({service}),
};
