import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { NewTimesheet } from '@rotalight/core/timesheets/schemas';
import type { CallerContext } from '../../context';
import { conflict, idTaken } from '../refusals';
import { requireEverHeld } from '../shifts/requireEverHeld';
import { selectOwnTimesheets } from './listQueries';
import { insertTimesheet, replaceRejected, selectTimesheet } from './queries';

export async function submitTimesheet(
  { db, clock, caller, clockAheadMs }: CallerContext,
  write: NewTimesheet,
) {
  const { userId, agencyId } = caller;
  const { shiftId } = write;
  await requireEverHeld(db, userId, shiftId);

  // Only the moment of signing is corrected, never the times signed for.
  const signed = correctDeviceTime(write.at, clockAheadMs, clock.now());

  return db.transaction(async tx => {
    await replaceRejected(tx, userId, write);
    const added = await insertTimesheet(tx, caller, write, signed);
    if (added) return added;

    const repeated = await selectTimesheet(tx, agencyId, write.id);
    if (repeated?.userId === userId) return repeated;

    const { items } = await selectOwnTimesheets(tx, userId, {
      shiftId,
      limit: 1,
    });
    throw items.some(({ status }) => status !== 'rejected')
      ? conflict('already_submitted', 'This shift already has a timesheet.')
      : idTaken();
  });
}
