import type { WelfareCheck } from '@rotalight/core/safety/schemas';
import { addMinutes } from '@rotalight/core/time/dates';
import type { Write } from '../outbox/writeKinds';

const ACKNOWLEDGED_SHOWN_MIN = 60;

export type HelpProgress = 'unsent' | 'received' | 'acknowledged';

/** How far the worker's calls for help have got: as far as the least advanced. */
export function helpProgress(
  stored: WelfareCheck[],
  writes: Write[],
  now: Date,
): HelpProgress | null {
  if (writes.some(write => write.kind === 'help')) return 'unsent';

  const calls = stored.filter(check => check.response === 'help');
  if (calls.some(call => !call.acknowledgedAt)) return 'received';

  const isRecent = calls.some(
    ({ acknowledgedAt }) =>
      acknowledgedAt &&
      addMinutes(acknowledgedAt, ACKNOWLEDGED_SHOWN_MIN) > now,
  );
  return isRecent ? 'acknowledged' : null;
}
