import type { NewShift } from '@rotalight/core/shifts/schemas';
import { toMs } from '@rotalight/core/time/dates';
import type { CallerContext } from '../../context';
import { notify } from '../notifications/notify';
import { notFound } from '../refusals';
import { explainShiftConstraints } from './constraints';
import { insertShift, lockWorker } from './queries';
import { summariseShift } from './summariseShift';

export function createShift(context: CallerContext, terms: NewShift) {
  const { agencyId } = context.caller;
  const { assigneeId } = terms;
  const now = context.clock.now();

  return context.db.transaction(async tx => {
    if (assigneeId && !(await lockWorker(tx, agencyId, assigneeId))) {
      throw notFound('worker');
    }
    const shift = await insertShift(tx, agencyId, terms, now).catch(
      explainShiftConstraints,
    );

    if (assigneeId && toMs(shift.endAt) > now.getTime()) {
      await notify(context, tx, [
        {
          kind: 'shift_assigned',
          userId: assigneeId,
          recordId: shift.id,
          summarise: summariseShift(shift),
        },
      ]);
    }
    return shift;
  });
}
