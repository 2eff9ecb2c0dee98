import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { CallerContext } from '../../context';
import type { Db } from '../../database/database';
import { storeFile } from './storeFile';

/** Stores a file that the server made, as the caller's. */
export async function storeBytes(
  context: CallerContext,
  db: Db,
  bytes: Buffer,
) {
  const { incomingFolder, incomingName } = context.files;
  const incomingPath = path.join(incomingFolder, incomingName());
  await writeFile(incomingPath, bytes);
  return storeFile(context, db, randomUUID(), incomingPath);
}
