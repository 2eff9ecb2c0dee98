import { overlapFinder } from '@rotalight/core/availability/overlap';
import type { Shift } from '@rotalight/core/shifts/schemas';
import type { Db } from '../../database/database';
import type { BlockTiming } from '../availability/queries';
import { findBlocksAround } from '../availability/unavailability';
import { brokenRule } from '../refusals';

function isTakeable(shift: Shift) {
  return shift.status === 'open' && !shift.blockedReason;
}

/** Blocks each open shift that the worker could take but for being unavailable. */
export function applyBlocks(blocks: BlockTiming[], shifts: Shift[]) {
  if (blocks.length === 0) return;
  const blocksOver = overlapFinder(blocks);
  for (const shift of shifts.filter(isTakeable)) {
    if (blocksOver(shift).length > 0) shift.blockedReason = 'unavailable';
  }
}

export async function markUnavailable(db: Db, userId: string, shifts: Shift[]) {
  const blocks = await findBlocksAround(db, userId, shifts.filter(isTakeable));
  applyBlocks(blocks, shifts);
}

export async function requireAvailable(db: Db, shift: Shift) {
  if (!shift.assigneeId) return;
  const blocks = await findBlocksAround(db, shift.assigneeId, [shift]);
  if (overlapFinder(blocks)(shift).length > 0) {
    throw brokenRule('unavailable', 'The worker is unavailable at this time.');
  }
}
