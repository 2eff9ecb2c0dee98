import type { Shift } from '@rotalight/core/shifts/schemas';
import { toMs } from '@rotalight/core/time/dates';
import type { CallerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { notify, type Notice } from '../notifications/notify';
import { summariseShift } from './summariseShift';

type News = Pick<Notice, 'kind' | 'reason'> & { evenIfOver?: boolean };

/** Tells whoever holds each shift, unless it is over. */
export async function notifyHolders(
  context: CallerContext,
  tx: Transaction,
  shifts: Shift[],
  { evenIfOver, ...news }: News,
) {
  const nowMs = context.clock.now().getTime();
  const notices = shifts.flatMap(shift =>
    shift.assigneeId && (evenIfOver || toMs(shift.endAt) > nowMs)
      ? {
          ...news,
          userId: shift.assigneeId,
          recordId: shift.id,
          summarise: summariseShift(shift),
        }
      : [],
  );
  if (notices.length > 0) await notify(context, tx, notices);
}
