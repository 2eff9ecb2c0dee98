import { randomBytes } from 'node:crypto';
import type { NewCheckpoint } from '@rotalight/core/sites/schemas';
import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { insertCheckpoint, selectSite } from './queries';

export async function addCheckpoint(
  { db, caller }: CallerContext,
  siteId: string,
  checkpoint: NewCheckpoint,
) {
  if (!(await selectSite(db, caller.agencyId, siteId))) throw notFound('site');
  // Long enough that the hash on a phone can't be worked back to it.
  const code = randomBytes(16).toString('base64url');
  return insertCheckpoint(db, { ...checkpoint, siteId, code });
}
