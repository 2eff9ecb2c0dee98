import type { Context } from '../../context';
import { unauthorized } from '../refusals';
import { requireActiveSession } from './authenticate';
import { rotateSession } from './queries';
import { readToken, signTokens } from './tokens';

export async function refreshSession(context: Context, refreshToken: string) {
  const session = readToken(context, refreshToken, 'refresh');
  await requireActiveSession(context.db, session.sessionId);

  const next = await rotateSession(context.db, session, context.clock.now());
  if (!next) throw unauthorized();
  return signTokens(context, next);
}
