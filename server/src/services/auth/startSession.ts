import type { SignIn } from '@rotalight/core/auth/schemas';
import type { User } from '@rotalight/core/staff/user';
import { addMinutes } from '@rotalight/core/time/dates';
import type { Context } from '../../context';
import { deleteIdleSessions, insertSession } from './queries';
import { LIFETIME_MIN, signTokens } from './tokens';

/** Signs in an active user who has just proved who they are. */
export async function startSession(
  context: Pick<Context, 'db' | 'settings' | 'clock'>,
  user: User,
): Promise<SignIn> {
  const now = context.clock.now();
  await deleteIdleSessions(
    context.db,
    user.id,
    addMinutes(now, -LIFETIME_MIN.refresh),
  );
  const session = await insertSession(context.db, user.id, now);
  return { ...signTokens(context, session), user };
}
