import type { SocketError } from '@rotalight/core/live/events';
import type { Logger } from '../config/logger';
import { toApiError } from '../middleware/errors';

export function toSocketError(error: unknown, log: Logger): SocketError {
  const { status, body } = toApiError(error, log);
  return { status, ...body };
}
