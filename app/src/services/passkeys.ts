import type { SignIn } from '@rotalight/core/auth/schemas';
import type { LabelKey } from '@rotalight/core/labels/defaults';
import type { Passkey } from '@rotalight/core/passkeys/schemas';
import type {
  Device,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '../device/types';
import type { Api } from './api';
import { Problem } from './problem';

/** Reported too, as a domain that doesn't vouch for the app shows nowhere else. */
function explainFailure({ crashReporter }: Device, label: LabelKey) {
  return (cause: unknown): never => {
    crashReporter.report(cause);
    throw new Problem(label, cause);
  };
}

/** Null when the worker cancels. */
export async function addPasskey(api: Api, device: Device) {
  const options = await api.post<PasskeyCreationOptions>(
    '/profile/passkeys/options',
  );
  const made = await device.passkeys
    .create(options)
    .catch(explainFailure(device, 'error.passkey_not_made'));
  return made && api.post<Passkey>('/profile/passkeys', made);
}

/** Null when the worker cancels. */
export async function signInByPasskey(publicApi: Api, device: Device) {
  const options = await publicApi.post<PasskeyRequestOptions>(
    '/auth/passkey/options',
  );
  const proof = await device.passkeys
    .get(options)
    .catch(explainFailure(device, 'error.passkey_not_found'));
  return proof && publicApi.post<SignIn>('/auth/passkey', proof);
}
