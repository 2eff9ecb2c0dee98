import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { toMs } from '@rotalight/core/time/dates';
import type {
  Timesheet,
  UnsignedShift,
  WorkedShift,
} from '@rotalight/core/timesheets/schemas';
import type { Write } from '../outbox/writeKinds';

/** A shift that has begun, and where its timesheet stands. */
export type Entry = {
  /** The shift's. */
  id: string;
  shift: WorkedShift;
  /** What the server has. */
  timesheet: Timesheet | null;
  /** What the outbox has. */
  write: Write<'timesheet'> | null;
};

type Sources = {
  sent: Timesheet[];
  hasEarlierSent: boolean;
  unsigned: UnsignedShift[];
  myShifts: ShiftDetail[];
  writes: Write<'timesheet'>[];
};

export function hasBegun(shift: ShiftDetail, now: Date): boolean {
  const isDue = shift.status === 'assigned' && toMs(shift.startAt) <= toMs(now);
  return isDue || shift.attendance !== null;
}

/** Submitted or approved, and so no longer the worker's to change. */
export function isWithAgency(timesheet: Timesheet | null): boolean {
  return timesheet !== null && timesheet.status !== 'rejected';
}

export function isSigned({ timesheet, write }: Entry): boolean {
  return isWithAgency(timesheet) || (write !== null && !write.refusal);
}

/** Unsigned, and either over or sent back. */
export function isToSign(entry: Entry, now: Date): boolean {
  const { shift, timesheet, write } = entry;
  const isOver = shift.attendance?.checkOutAt || toMs(shift.endAt) <= toMs(now);
  return !isSigned(entry) && Boolean(isOver || timesheet || write);
}

/**
 * The server's lists, with the shifts that have begun since they were fetched,
 * so that a shift worked with no signal can be signed. Latest first.
 */
export function gatherEntries(
  { sent, hasEarlierSent, unsigned, myShifts, writes }: Sources,
  now: Date,
): Entry[] {
  const known = new Map<string, Pick<Entry, 'shift' | 'timesheet'>>();
  for (const { shift, rejected } of unsigned) {
    known.set(shift.id, { shift, timesheet: rejected });
  }
  for (const timesheet of sent) {
    known.set(timesheet.shiftId, { shift: timesheet.shift, timesheet });
  }

  // An earlier shift may have its timesheet on a page that isn't fetched yet.
  const fetchedFrom = (hasEarlierSent && sent.at(-1)?.startAt) || '';
  for (const shift of myShifts) {
    const listed = known.get(shift.id);
    if (listed || (hasBegun(shift, now) && shift.startAt > fetchedFrom)) {
      known.set(shift.id, { shift, timesheet: listed?.timesheet ?? null });
    }
  }

  const latestWrites = new Map(writes.map(each => [each.body.shiftId, each]));
  return [...known]
    .map(([id, each]) => ({ id, ...each, write: latestWrites.get(id) ?? null }))
    .sort((one, other) => toMs(other.shift.startAt) - toMs(one.shift.startAt));
}
