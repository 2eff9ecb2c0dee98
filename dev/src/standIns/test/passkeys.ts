import type { PasskeyCredential, Passkeys } from '@rotalight/app/device/types';
import { createCell } from '../common/cell';
import { createAuthenticator } from './authenticator';

export function createPasskeys() {
  const { register, authenticate } = createAuthenticator();
  const supported = createCell(false);
  const result = createCell<'approved' | 'cancelled' | 'failed'>('approved');
  const origin = createCell<string | null>(null);

  const originOf = (rpId: string) => origin.get() ?? `https://${rpId}`;

  function prompt(approve: () => PasskeyCredential) {
    return new Promise<PasskeyCredential | null>(resolve => {
      if (result.get() === 'failed') throw new Error('The passkey failed.');
      resolve(result.get() === 'cancelled' ? null : approve());
    });
  }

  const passkeys: Passkeys = {
    isSupported: supported.get,
    create: options => prompt(() => register(options, originOf(options.rp.id))),
    get: options => prompt(() => authenticate(options, originOf(options.rpId))),
  };

  const controls = {
    /** Off at first, so that no other test meets the offer of a passkey. */
    setPasskeysSupported: supported.set,
    setPasskeyResult: result.set,
    /** Unset, the phone signs for `https://<rp id>`, as an iPhone does. */
    setPasskeyOrigin: origin.set,
  };

  return { passkeys, controls };
}
