import { draftFor } from '@rotalight/core/timesheets/form';
import type { SignedWork, Timesheet } from '@rotalight/core/timesheets/schemas';
import { isWithAgency, type Entry } from './entries';

export type Signed = SignedWork &
  Pick<Timesheet, 'payRate' | 'rateUnit' | 'submittedAt'>;

/** What the worker has signed for, queued or sent. Null while it is to sign. */
export function signedWorkOf({
  shift,
  timesheet,
  write,
}: Entry): Signed | null {
  if (isWithAgency(timesheet)) return timesheet;
  if (!write || write.refusal) return null;

  const { at, notes } = write.body;
  const { payRate, rateUnit } = shift;
  return {
    ...write.body,
    notes: notes ?? '',
    submittedAt: at,
    payRate,
    rateUnit,
  };
}

/** What the form opens with. A rejected timesheet has to be signed afresh. */
export function draftOf({ shift, timesheet, write }: Entry): SignedWork {
  if (write) return { ...write.body, notes: write.body.notes ?? '' };
  return timesheet ? { ...timesheet, signedName: '' } : draftFor(shift);
}
