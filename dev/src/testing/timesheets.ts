import type { NewShift, Shift } from '@rotalight/core/shifts/schemas';
import type {
  NewTimesheet,
  Timesheet,
} from '@rotalight/core/timesheets/schemas';
import { anAssignedShift, aWrite, type TestAgency } from './builders';
import { recordFrom, type Client } from './client';
import type { TestServer } from './TestServer';

type Rostered = Pick<Shift, 'id' | 'startAt' | 'endAt'>;

/** 09:00 to 17:00 on a day in winter, when London keeps UTC. */
export function workingDay(date: string) {
  return { startAt: `${date}T09:00:00.000Z`, endAt: `${date}T17:00:00.000Z` };
}

/** A new agency whose one worker held a shift yesterday, and never checked in. */
export function aPastShift(server: TestServer, terms?: Partial<NewShift>) {
  return anAssignedShift(server, { ...workingDay('2027-02-28'), ...terms });
}

/** The write that signs for a shift's rostered times. */
export function aTimesheet(
  { id: shiftId, startAt, endAt }: Rostered,
  details?: Partial<NewTimesheet>,
) {
  const work = { startAt, endAt, breakMin: 0, signedName: 'Ana Silva' };
  return aWrite({ shiftId, ...work, ...details });
}

export function signFor(
  worker: Client,
  shift: Rostered,
  details?: Partial<NewTimesheet>,
) {
  return recordFrom<Timesheet>(
    worker.post('/timesheets', aTimesheet(shift, details)),
  );
}

export function approve(
  { coordinator }: Pick<TestAgency, 'coordinator'>,
  { id }: { id: string },
) {
  return coordinator.post(`/admin/timesheets/${id}/review`, {
    decision: 'approved',
  });
}

export function reject(
  { coordinator }: Pick<TestAgency, 'coordinator'>,
  { id }: { id: string },
  reason = 'The break is missing.',
) {
  return coordinator.post(`/admin/timesheets/${id}/review`, {
    decision: 'rejected',
    reason,
  });
}
