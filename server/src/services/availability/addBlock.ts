import type { NewBlock } from '@rotalight/core/availability/schemas';
import type { Db } from '../../database/database';
import { idTaken } from '../refusals';
import { insertBlock, selectBlock } from './queries';

export async function addBlock(db: Db, userId: string, block: NewBlock) {
  const stored =
    (await insertBlock(db, userId, block)) ??
    (await selectBlock(db, userId, block.id));
  if (!stored) throw idTaken();
  return stored;
}
