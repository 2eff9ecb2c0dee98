import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { ApiError } from '@rotalight/core/api/ApiError';
import type { NewShift } from '@rotalight/core/shifts/schemas';
import type { CallerContext } from '../../context';
import { selectAgency } from '../agency/queries';
import { explainShiftConstraints, overlapsShift } from './constraints';
import { requireActiveHolder } from './editShift';
import { notifyHolders } from './notifyHolders';
import { insertShifts, lockHolders } from './queries';
import { rateIn } from './rateIn';

/** Says which of the new shifts overlap, so that an import can name its rows. */
export class OverlappingShifts extends ApiError {
  constructor(readonly indexes: number[]) {
    const { status, body } = overlapsShift();
    super(status, body);
  }
}

/** Adds all of them or none, in a fixed number of statements. */
export async function createShifts(context: CallerContext, terms: NewShift[]) {
  const { db, clock, caller } = context;
  const { currency } = await selectAgency(db, caller.agencyId);
  const wanted = terms.map(shift => ({
    ...shift,
    id: randomUUID(),
    payRate: rateIn(currency, shift.payRate),
  }));

  return db.transaction(async tx => {
    const statuses = await lockHolders(tx, caller.agencyId, wanted);
    for (const shift of wanted) requireActiveHolder(shift, statuses);
    const added = await insertShifts(
      tx,
      caller.agencyId,
      wanted,
      clock.now(),
    ).catch(explainShiftConstraints);

    if (added.length < wanted.length) {
      const addedIds = new Set(added.map(shift => shift.id));
      throw new OverlappingShifts(
        wanted.flatMap((shift, index) => (addedIds.has(shift.id) ? [] : index)),
      );
    }
    await notifyHolders(context, tx, added, { kind: 'shift_assigned' });
    return added;
  });
}

export async function createShift(context: CallerContext, terms: NewShift) {
  const [shift] = await createShifts(context, [terms]);
  assert(shift);
  return shift;
}
