import { ApiError } from '@rotalight/core/api/ApiError';
import { addMinutes } from '@rotalight/core/time/dates';
import type { CallerContext } from '../../context';

const RECENT_MIN = 5;

/** For what somebody who picks up an unlocked phone mustn't be able to do. */
export function requireRecentSignIn({ clock, caller }: CallerContext) {
  if (clock.now() <= addMinutes(caller.signedInAt, RECENT_MIN)) return;
  const message = `This needs a sign-in from the last ${RECENT_MIN} minutes.`;
  throw new ApiError(403, { code: 'sign_in_again', message });
}
