import { addMinutes, MINUTE_MS } from '@rotalight/core/time/dates';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { z } from 'zod';
import type { Context } from '../../context';
import {
  deleteChallenge,
  deleteExpiredChallenges,
  insertChallenge,
} from './queries';

// `userId` is who is adding a passkey. A sign-in's challenge is for nobody.

const LIFETIME_MIN = 5;
export const CHALLENGE_LIFETIME_MS = LIFETIME_MIN * MINUTE_MS;

export async function keepChallenge(
  { db, clock }: Context,
  challenge: string,
  userId: string | null,
) {
  const now = clock.now();
  await deleteExpiredChallenges(db, now);
  await insertChallenge(db, challenge, userId, addMinutes(now, LIFETIME_MIN));
}

/** Null when the client's data can't be read. */
function challengeIn(clientDataJSON: string) {
  try {
    return z.base64url().parse(decodeClientDataJSON(clientDataJSON).challenge);
  } catch {
    return null;
  }
}

/** Uses up the challenge that a phone answered. Null unless it was still open. */
export async function spendChallenge(
  { db, clock }: Context,
  answer: { clientDataJSON: string },
  userId: string | null,
) {
  const challenge = challengeIn(answer.clientDataJSON);
  if (!challenge) return null;
  const spent = await deleteChallenge(db, challenge, userId, clock.now());
  return spent > 0 ? challenge : null;
}
