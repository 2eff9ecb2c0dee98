import { dayNumber } from '@rotalight/core/availability/days';
import type { NewBlock } from '@rotalight/core/availability/schemas';
import { spanReader } from '@rotalight/core/availability/spans';
import type { Db } from '../../database/database';
import { idTaken } from '../refusals';
import { insertBlock, selectBlock } from './queries';

export async function addBlock(db: Db, userId: string, block: NewBlock) {
  const stored =
    (await insertBlock(db, userId, block)) ??
    (await selectBlock(db, userId, block.id));
  if (!stored) throw idTaken();

  const spanOn = spanReader()(stored);
  return {
    ...stored,
    userId,
    startAt: new Date(spanOn(dayNumber(stored.fromDate)).startMs).toISOString(),
    endAt: new Date(spanOn(dayNumber(stored.toDate)).endMs).toISOString(),
  };
}
