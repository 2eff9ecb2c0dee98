import { MINUTE_MS, toMs, type Instant } from './dates';

const TOLERANCE_MS = 2 * MINUTE_MS;

/** A phone that doesn't say its time counts as right. */
export function clockAheadBy(
  deviceTime: Instant | undefined,
  now: Date,
): number {
  return deviceTime ? toMs(deviceTime) - toMs(now) : 0;
}

/**
 * When a queued write was really made. `clockAheadMs` is how far the phone's
 * clock was ahead of the server's when the write was sent.
 */
export function correctDeviceTime(
  stampedAt: Instant,
  clockAheadMs: number,
  now: Date,
): { at: Date; isClockWrong: boolean } {
  const isSkewed = Math.abs(clockAheadMs) > TOLERANCE_MS;
  const correctedMs = toMs(stampedAt) - (isSkewed ? clockAheadMs : 0);
  return {
    at: new Date(Math.min(correctedMs, now.getTime())),
    isClockWrong: isSkewed || correctedMs > now.getTime() + TOLERANCE_MS,
  };
}
