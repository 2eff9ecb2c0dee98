import { stillSkipped } from '@rotalight/core/availability/days';
import type { BlockTerms } from '@rotalight/core/availability/schemas';
import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { lockBlock, updateBlock } from './queries';

export function changeBlock(
  { db, caller }: CallerContext,
  blockId: string,
  terms: BlockTerms,
) {
  return db.transaction(async tx => {
    const block = await lockBlock(tx, caller.userId, blockId);
    if (!block) throw notFound('block');
    return updateBlock(tx, blockId, terms, stillSkipped(block, terms));
  });
}
