import { ApiError } from '@rotalight/core/api/ApiError';
import type { PasskeyProof } from '@rotalight/core/passkeys/schemas';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import type { Context } from '../../context';
import { startSession } from '../auth/startSession';
import { suspended } from '../refusals';
import {
  CHALLENGE_LIFETIME_MS,
  keepChallenge,
  spendChallenge,
} from './challenges';
import { recordUse, selectCredential } from './queries';
import { passkeyDomain, passkeyOrigins } from './relyingParty';

function wrongPasskey(message = 'That passkey was not accepted.') {
  return new ApiError(401, { code: 'wrong_passkey', message });
}

/** It takes no address and names no passkey, so nobody learns who works here. */
export async function beginPasskeySignIn(context: Context) {
  const options = await generateAuthenticationOptions({
    rpID: passkeyDomain(context.settings),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  await keepChallenge(context, options.challenge, null);
  return options;
}

export async function signInByPasskey(context: Context, proof: PasskeyProof) {
  const { db, clock, settings } = context;
  const challenge = await spendChallenge(context, proof.response, null);
  const stored = await selectCredential(db, proof.id);
  if (!challenge || !stored) throw wrongPasskey();

  const { publicKey, signCount, ...user } = stored;
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: proof,
    credential: {
      id: proof.id,
      publicKey: new Uint8Array(publicKey),
      counter: Number(signCount),
    },
    expectedChallenge: challenge,
    expectedOrigin: passkeyOrigins(settings),
    expectedRPID: passkeyDomain(settings),
  }).catch((error: Error) => {
    throw wrongPasskey(error.message);
  });
  if (!verified) throw wrongPasskey();
  if (user.status === 'suspended') throw suspended();

  await recordUse(db, proof.id, authenticationInfo.newCounter, clock.now());
  return startSession(context, user);
}
