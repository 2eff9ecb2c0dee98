import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { deleteBlock } from './queries';

export async function removeBlock(
  { db, caller }: CallerContext,
  blockId: string,
) {
  if (!(await deleteBlock(db, caller.userId, blockId))) throw notFound('block');
}
