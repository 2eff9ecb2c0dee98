import { ApiError } from '@rotalight/core/api/ApiError';
import { MINUTE_MS } from '@rotalight/core/time/dates';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

const WINDOW_MIN = 15;

export function limitByNetworkAddress(calls: number): RequestHandler {
  const message = `A network address may call this ${calls} times in ${WINDOW_MIN} minutes.`;
  return rateLimit({
    windowMs: WINDOW_MIN * MINUTE_MS,
    limit: calls,
    handler: (_request, _response, next) =>
      next(new ApiError(429, { code: 'too_many_requests', message })),
  });
}
