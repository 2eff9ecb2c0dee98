import { limits } from '@rotalight/core/api/limits';
import type { ItemDetails } from '@rotalight/core/profile/schemas';
import type { CallerContext } from '../../context';
import { requireOwnFiles } from '../files/requireOwnFiles';
import { brokenRule, orNotFound } from '../refusals';
import { lockWorker } from '../staff/queries';
import { countItems, upsertItem } from './queries';

/** A profile is sent whole, so it holds no more than a page does. */
const MOST_ITEMS = limits.pageRows;

export async function saveItem(
  { db, caller }: CallerContext,
  itemId: string,
  details: ItemDetails,
) {
  if (details.fileId)
    await requireOwnFiles(db, caller.userId, [details.fileId]);

  return db.transaction(async tx => {
    await lockWorker(tx, caller.userId);
    const item = await orNotFound(
      'profile item',
      upsertItem(tx, caller, itemId, details),
    );
    if ((await countItems(tx, caller.userId)) > MOST_ITEMS) {
      const message = `A profile holds ${MOST_ITEMS} items at most.`;
      throw brokenRule('too_many_items', message);
    }
    return item;
  });
}
