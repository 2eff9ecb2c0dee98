import type { CallerContext } from '../../context';
import { orNotFound } from '../refusals';
import { selectCheckpoints, selectSite } from './queries';

/** A site's checkpoints always fit on one page. */
export async function listCheckpoints(
  { db, caller }: CallerContext,
  siteId: string,
) {
  await orNotFound('site', selectSite(db, caller.agencyId, siteId));
  return { items: await selectCheckpoints(db, siteId), nextCursor: null };
}
