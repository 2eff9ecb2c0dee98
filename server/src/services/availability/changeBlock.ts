import { stillSkipped } from '@rotalight/core/availability/days';
import type { BlockTerms } from '@rotalight/core/availability/schemas';
import type { CallerContext } from '../../context';
import { orNotFound } from '../refusals';
import { lockBlock, updateBlock } from './queries';

export function changeBlock(
  { db, caller }: CallerContext,
  blockId: string,
  terms: BlockTerms,
) {
  return db.transaction(async tx => {
    const block = await orNotFound(
      'block',
      lockBlock(tx, caller.userId, blockId),
    );
    return updateBlock(tx, blockId, terms, stillSkipped(block, terms));
  });
}
