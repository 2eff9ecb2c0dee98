import type { RotaShift } from '@rotalight/core/shifts/rota';
import type { Shift, ShiftChange } from '@rotalight/core/shifts/schemas';
import type { User } from '@rotalight/core/staff/user';
import type { CallerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { brokenRule, conflict, notFound, orNotFound } from '../refusals';
import { isSignedFor } from '../timesheets/queries';
import { explainShiftConstraints } from './constraints';
import { lockShift, lockHolders, selectShift, updateShift } from './queries';

// Every edit locks the shift and then its workers, so that no two deadlock.

type Holding = Pick<Shift, 'status' | 'assigneeId'> & { assignedAt: Date };

export const reopened = { status: 'open', assigneeId: null } as const;

/** Runs an edit in a transaction, on a shift that nobody else can change meanwhile. */
export function editShift<Result>(
  { db, caller }: CallerContext,
  shiftId: string,
  edit: (tx: Transaction, shift: RotaShift) => Promise<Result>,
) {
  return db.transaction(async tx => {
    await lockShift(tx, caller.agencyId, shiftId);
    const shift = await orNotFound(
      'shift',
      selectShift(tx, caller.agencyId, shiftId),
    );
    return edit(tx, shift);
  });
}

export function requireActiveHolder(
  { assigneeId }: Pick<Shift, 'assigneeId'>,
  statuses: Map<string, User['status']>,
) {
  if (!assigneeId) return;
  if (!statuses.has(assigneeId)) throw notFound('worker');
  if (statuses.get(assigneeId) === 'suspended') {
    throw brokenRule('worker_suspended', 'This worker is suspended.');
  }
}

/** Or the shift could be paid twice. */
async function requireUnsigned(tx: Transaction, { id, assigneeId }: Shift) {
  if (assigneeId && (await isSignedFor(tx, assigneeId, id))) {
    throw conflict(
      'shift_signed',
      'The worker has signed a timesheet for this shift, so it stays theirs unless that is rejected.',
    );
  }
}

/** Refuses a change that would give a worker two shifts at once. */
export async function saveShift(
  tx: Transaction,
  shift: Shift,
  change: ShiftChange & Partial<Holding>,
) {
  const changed = { ...shift, ...change };
  const statuses = await lockHolders(tx, shift.agencyId, [shift, changed]);
  if (changed.assigneeId !== shift.assigneeId) {
    requireActiveHolder(changed, statuses);
    await requireUnsigned(tx, shift);
  }
  return updateShift(tx, changed).catch(explainShiftConstraints);
}

export function requireUnfinished({ status }: Shift) {
  if (status === 'completed' || status === 'cancelled') {
    throw conflict('shift_closed', `This shift is already ${status}.`);
  }
}
