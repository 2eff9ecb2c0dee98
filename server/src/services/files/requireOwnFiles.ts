import type { Db } from '../../database/database';
import { notFound } from '../refusals';
import { selectOwnFiles } from './queries';

/** A record may only carry files that its author uploaded. */
export async function requireOwnFiles(
  db: Db,
  ownerId: string,
  fileIds: string[],
) {
  const own = await selectOwnFiles(db, ownerId, fileIds);
  if (own.length < new Set(fileIds).size) throw notFound('file');
  return own;
}
