import type { Page } from '@rotalight/core/api/paging';
import type { Shift } from '@rotalight/core/shifts/schemas';
import { recordFrom, type Client } from '../testing/client';

/** One of a worker's completed shifts: 1 is their last, 2 the one before it. */
export async function workedShift(worker: Client, shiftsAgo: number) {
  const { items } = await recordFrom<Page<Shift>>(worker.get('/shifts'));
  const shift = items
    .filter(each => each.status === 'completed')
    .at(-shiftsAgo);
  if (!shift)
    throw new Error(`${worker.email} has not worked ${shiftsAgo} shifts.`);
  return shift;
}
