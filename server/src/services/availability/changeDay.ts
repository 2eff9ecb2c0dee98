import { coversDate } from '@rotalight/core/availability/days';
import type { BlockDay, NewBlock } from '@rotalight/core/availability/schemas';
import type { CallerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { idTaken, notFound, orNotFound } from '../refusals';
import { addBlock } from './addBlock';
import { lockBlock, updateBlock } from './queries';

async function skipDay(
  tx: Transaction,
  userId: string,
  { id, date }: BlockDay,
) {
  const block = await orNotFound('block', lockBlock(tx, userId, id));
  if (block.skippedDates.includes(date)) return block;
  if (!block.repeat || !coversDate(block, date))
    throw notFound('day of a repeat');
  return updateBlock(tx, id, block, [...block.skippedDates, date]);
}

export function removeDay({ db, caller }: CallerContext, day: BlockDay) {
  return db.transaction(tx => skipDay(tx, caller.userId, day));
}

export function replaceDay(
  { db, caller }: CallerContext,
  day: BlockDay,
  replacement: NewBlock,
) {
  if (replacement.id === day.id) throw idTaken();
  return db.transaction(async tx => {
    await skipDay(tx, caller.userId, day);
    return addBlock(tx, caller.userId, replacement);
  });
}
