import type { Page } from '@rotalight/core/api/paging';
import { fullName } from '@rotalight/core/staff/user';
import { addMinutes, DAY_MS, toMs } from '@rotalight/core/time/dates';
import type {
  Timesheet,
  UnsignedShift,
} from '@rotalight/core/timesheets/schemas';
import { recordFrom, type Client } from '../testing/client';
import { approve, reject, signFor } from '../testing/timesheets';
import type { Cast } from './cast';

async function signAllButTheLast(worker: Client) {
  const { items } = await recordFrom<Page<UnsignedShift>>(
    worker.get('/timesheets/unsigned'),
  );
  return Promise.all(
    items.slice(0, -1).map(({ shift }) =>
      signFor(worker, shift, {
        at: addMinutes(shift.endAt, 10).toISOString(),
        breakMin: shift.breakMin,
        signedName: fullName(worker),
      }),
    ),
  );
}

function isFromThisWeek({ startAt }: Timesheet) {
  return toMs(startAt) > Date.now() - 6 * DAY_MS;
}

/** Each worker's last week has one rejected, one submitted and one unsigned. */
export async function seedTimesheets(cast: Cast) {
  for (const worker of [cast.employee, cast.subcontractor]) {
    const timesheets = await signAllButTheLast(worker);
    for (const timesheet of timesheets) {
      if (!isFromThisWeek(timesheet))
        await recordFrom(approve(cast, timesheet));
    }

    const disputed = timesheets.find(isFromThisWeek);
    const reason = 'The site recorded a 45-minute break. Please check yours.';
    if (disputed) await recordFrom(reject(cast, disputed, reason));
  }
}
