import { Passkey, type PasskeyError } from 'react-native-passkey';
import type { Passkeys } from '../types';

/** The library rejects with plain objects, which have no stack to report. */
function nullIfCancelled({ error, message }: PasskeyError) {
  if (error === 'UserCancelled') return null;
  throw new Error(`${error}: ${message}`);
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: options => Passkey.create(options).catch(nullIfCancelled),
  get: options => Passkey.get(options).catch(nullIfCancelled),
};
