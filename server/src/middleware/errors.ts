import { ApiError } from '@rotalight/core/api/ApiError';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { z } from 'zod';
import type { Logger } from '../config/logger';
import { isDatabaseOutage } from '../database/outage';
import { notFound } from '../services/refusals';

/** What Express and its body parsers throw at a request they can't read. */
const unreadableRequest = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

const headerProblems: Record<number, string> = {
  412: 'The file does not meet the request’s If- header.',
  415: 'The body’s charset or Content-Encoding is not supported.',
  416: 'The Range header lies outside the file.',
};

export function toApiError(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError) return error;

  const unreadable = unreadableRequest.safeParse(error).data;
  if (unreadable?.limit) {
    const message = `This body may be ${unreadable.limit / 2 ** 20} MB at most.`;
    return new ApiError(413, { code: 'too_large', message });
  }
  if (unreadable) {
    const message =
      headerProblems[unreadable.status] ??
      'The path or the JSON body could not be read.';
    return new ApiError(400, { code: 'bad_request', message });
  }

  log.error('A call failed', error);
  if (isDatabaseOutage(error)) {
    const message = 'The database is out of reach. Try again in a moment.';
    return new ApiError(503, { code: 'service_unavailable', message });
  }
  return new ApiError(500, {
    code: 'unknown',
    message: 'Something went wrong.',
  });
}

export const refuseUnknownPath: RequestHandler = () => {
  throw notFound('call');
};

export function handleErrors(log: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, body } = toApiError(error, log);
    // A download may already have set its own type.
    response.status(status).type('json').json(body);
  };
}
