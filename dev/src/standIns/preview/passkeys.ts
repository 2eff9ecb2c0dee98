import type { Passkeys } from '@rotalight/app/device/types';
import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';

function nullIfCancelled(error: unknown) {
  if (error instanceof Error && error.name === 'NotAllowedError') return null;
  throw error;
}

export const browserPasskeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  create: optionsJSON =>
    startRegistration({ optionsJSON }).catch(nullIfCancelled),
  get: optionsJSON =>
    startAuthentication({ optionsJSON }).catch(nullIfCancelled),
};
