import type { NewPasskey } from '@rotalight/core/passkeys/schemas';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  isoBase64URL,
  isoUint8Array,
} from '@simplewebauthn/server/helpers';
import type { Settings } from '../../config/settings';
import type { CallerContext } from '../../context';
import { explainConstraints } from '../../database/database';
import { requireRecentSignIn } from '../auth/requireRecentSignIn';
import { warnByMail } from '../notifications/warnByMail';
import { brokenRule } from '../refusals';
import { selectAddressee } from '../staff/queries';
import {
  CHALLENGE_LIFETIME_MS,
  keepChallenge,
  spendChallenge,
} from './challenges';
import { insertPasskey, selectCredentialIds } from './queries';
import { passkeyDomain, passkeyOrigins } from './relyingParty';

function refused(message = 'This passkey could not be added.') {
  return brokenRule('passkey_refused', message);
}

export async function beginAddingPasskey(context: CallerContext) {
  const { db, settings, caller } = context;
  // Or a new passkey would be a way round the sign-in that a bank change needs.
  requireRecentSignIn(context);

  const { email, agencyName } = await selectAddressee(db, caller.userId);
  // An address can have an account, and so a passkey, at several agencies.
  const accountName = `${email} (${agencyName})`;
  const options = await generateRegistrationOptions({
    rpName: 'Rotalight',
    rpID: passkeyDomain(settings),
    userID: isoUint8Array.fromUTF8String(caller.userId),
    userName: accountName,
    userDisplayName: accountName,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: await selectCredentialIds(db, caller.userId),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  await keepChallenge(context, options.challenge, caller.userId);
  return options;
}

/** None is asked for, and checking one would fetch the addresses that it names. */
function hasCertificate({ response }: NewPasskey): boolean {
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(response.attestationObject),
  );
  return (
    !['none', 'packed'].includes(attestation.get('fmt')) ||
    attestation.get('attStmt').get('x5c') !== undefined
  );
}

async function verify(
  settings: Settings,
  passkey: NewPasskey,
  challenge: string,
) {
  if (hasCertificate(passkey)) throw new Error('Send no attestation.');
  return verifyRegistrationResponse({
    response: passkey,
    expectedChallenge: challenge,
    expectedOrigin: passkeyOrigins(settings),
    expectedRPID: passkeyDomain(settings),
  });
}

export async function addPasskey(context: CallerContext, passkey: NewPasskey) {
  const { db, clock, settings, caller } = context;
  const challenge = await spendChallenge(
    context,
    passkey.response,
    caller.userId,
  );
  if (!challenge) throw refused('Answer a challenge that is still open.');

  const { registrationInfo } = await verify(settings, passkey, challenge).catch(
    (error: Error) => {
      throw refused(error.message);
    },
  );
  if (!registrationInfo) throw refused();

  return db
    .transaction(async tx => {
      await warnByMail(context, tx, {
        subject: 'A passkey was added to your account',
        text: 'A new passkey can now sign in to Rotalight as you. You can remove it from your profile in the app.',
      });
      const { credential } = registrationInfo;
      return insertPasskey(tx, caller.userId, credential, clock.now());
    })
    .catch(
      explainConstraints({
        one_passkey_a_credential: refused,
        credential_id_fits: refused,
      }),
    );
}
