import { promisify } from 'node:util';
import { ApiError } from '@rotalight/core/api/ApiError';
import { raw, type Request, type Response } from 'express';

const readBytes = promisify(raw({ type: 'text/csv', limit: '10mb' }));

export async function receiveCsv(
  request: Request,
  response: Response,
): Promise<string> {
  await readBytes(request, response);
  if (Buffer.isBuffer(request.body)) return request.body.toString();

  const message = 'Send the file as text/csv.';
  throw new ApiError(415, { code: 'wrong_file_type', message });
}
