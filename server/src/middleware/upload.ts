import { promisify } from 'node:util';
import { ApiError } from '@rotalight/core/api/ApiError';
import { MOST_FILE_BYTES } from '@rotalight/core/files/rules';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { FileStore } from '../config/fileStore';
import { invalidFields } from '../services/refusals';

function explain(error: unknown): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const message = 'A file may be 15 MB at most.';
    throw new ApiError(413, { code: 'too_large', message });
  }
  // Our disk failed, so the phone has to keep the file and try again.
  if (error instanceof Error && 'syscall' in error) throw error;

  const message = 'Send multipart/form-data with an id, then one file.';
  throw new ApiError(400, { code: 'bad_request', message });
}

/** Streams a request's `file` to the store's incoming folder. */
export async function receiveUpload(
  files: FileStore,
  request: Request,
  response: Response,
) {
  const readForm = multer({
    storage: multer.diskStorage({
      destination: files.incomingFolder,
      filename: (_request, _file, named) => named(null, files.incomingName()),
    }),
    limits: { fileSize: MOST_FILE_BYTES, fields: 5, fieldSize: 1000 },
  }).single('file');
  await promisify(readForm)(request, response).catch(explain);

  if (!request.file) throw invalidFields({ file: 'Attach a file.' });
  return { path: request.file.path, fields: request.body as unknown };
}
