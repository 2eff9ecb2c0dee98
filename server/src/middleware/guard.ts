import { ApiError } from '@rotalight/core/api/ApiError';
import { instant } from '@rotalight/core/api/fields';
import type { User } from '@rotalight/core/staff/user';
import { clockAheadBy } from '@rotalight/core/time/deviceTime';
import type { Request } from 'express';
import type { CallerContext, Context } from '../context';
import { authenticate } from '../services/auth/authenticate';

/** One that can't be read counts as none, or it could refuse a call for help. */
const deviceTime = instant.optional().catch(undefined);

/** Lets a call through when it comes from an active user in one of the roles. */
export async function guard(
  context: Context,
  request: Request,
  roles: User['role'][],
): Promise<CallerContext> {
  // Read before any waiting, or a slow database would look like a slow phone.
  const receivedAt = context.clock.now();

  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  const caller = await authenticate(context, token);
  if (!roles.includes(caller.role)) {
    const message = 'This call is not for your role.';
    throw new ApiError(403, { code: 'forbidden', message });
  }

  const sentAt = deviceTime.parse(request.headers['x-device-time']);
  const clockAheadMs = clockAheadBy(sentAt, receivedAt);
  return { ...context, caller, clockAheadMs };
}
