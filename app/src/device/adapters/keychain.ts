import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../types';

const service = 'com.rotalight.app.session';

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret) {
    // Readable on a locked phone, so that a welfare answer can still be sent.
    const stored = await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain refused the secret.');
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
