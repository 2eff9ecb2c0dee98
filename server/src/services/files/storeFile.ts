import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { ApiError } from '@rotalight/core/api/ApiError';
import { mimeOf, SIGNATURE_BYTES } from '@rotalight/core/files/rules';
import type { StoredFile } from '@rotalight/core/files/schemas';
import type { CallerContext } from '../../context';
import type { Db } from '../../database/database';
import { idTaken } from '../refusals';
import { insertFile, selectOwnFiles } from './queries';

/** Makes an incoming file the caller's. A repeated id gets the first file. */
export async function storeFile(
  { files, caller }: CallerContext,
  db: Db,
  id: string,
  incomingPath: string,
): Promise<StoredFile> {
  const mime = mimeOf(
    await buffer(createReadStream(incomingPath, { end: SIGNATURE_BYTES })),
  );
  if (!mime) {
    const message = 'A file has to be a JPEG, PNG, HEIC or PDF.';
    throw new ApiError(415, { code: 'wrong_file_type', message });
  }

  const file = { id, mime, sizeBytes: (await stat(incomingPath)).size };
  const storageKey = await files.adopt(incomingPath);
  if (await insertFile(db, caller, file, storageKey)) return file;

  await files.remove(storageKey);
  const [first] = await selectOwnFiles(db, caller.userId, [id]);
  if (!first) throw idTaken();
  return first;
}
