import { SECOND_MS } from '@rotalight/core/time/dates';
import type { Caller, Context } from '../../context';
import type { Db } from '../../database/database';
import { suspended, unauthorized } from '../refusals';
import { selectSessionUser } from './queries';
import { readToken } from './tokens';

/** Asked on every call, so that a suspension or a sign-out bites at once. */
export async function requireActiveSession(db: Db, sessionId: string) {
  const user = await selectSessionUser(db, sessionId);
  if (!user) throw unauthorized();
  if (user.status === 'suspended') throw suspended();
  return user;
}

export async function authenticate(
  context: Context,
  accessToken: unknown,
): Promise<Caller> {
  const { sessionId, exp } = readToken(context, accessToken, 'access');
  const user = await requireActiveSession(context.db, sessionId);
  return { ...user, sessionId, tokenExpiresAt: new Date(exp * SECOND_MS) };
}
