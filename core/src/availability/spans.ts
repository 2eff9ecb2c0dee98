import { DAY_MS, toMs } from '../time/dates';
import { instantAt } from '../time/zone';
import { dateOfDay } from './days';
import type { Block } from './schemas';

export type Span = { startMs: number; endMs: number };
export type BlockTimes = Pick<Block, 'startTime' | 'endTime' | 'timeZone'>;

const MIDNIGHT = '00:00';

/** Touching ends don't overlap. */
export function overlaps(one: Span, other: Span): boolean {
  return (
    Math.max(one.startMs, other.startMs) < Math.min(one.endMs, other.endMs)
  );
}

export function runsPastMidnight({ startTime, endTime }: BlockTimes): boolean {
  if (!startTime || !endTime) return false;
  return endTime > MIDNIGHT && endTime < startTime;
}

/**
 * `instantAt`, for many times. Asking the zone is slow, so where a week or a
 * day has no clock change, its times are counted from its first midnight.
 */
function zoneClock(timeZone: string) {
  const midnights = new Map<number, number>();
  const ask = (day: number, time: string) =>
    instantAt({ date: dateOfDay(day), time }, timeZone).getTime();

  function midnight(day: number) {
    const ms = midnights.get(day) ?? ask(day, MIDNIGHT);
    midnights.set(day, ms);
    return ms;
  }

  const isSteady = (day: number, days: number) =>
    midnight(day + days) - midnight(day) === days * DAY_MS;

  return (time: string) => {
    const timeMs = toMs(`1970-01-01T${time}:00Z`);
    return (day: number) => {
      const week = Math.floor(day / 7) * 7;
      if (isSteady(week, 7)) {
        return midnight(week) + (day - week) * DAY_MS + timeMs;
      }
      return isSteady(day, 1) ? midnight(day) + timeMs : ask(day, time);
    };
  };
}

/** For each block, tells when its times fall on a numbered day. */
export function spanReader() {
  const clocks = new Map<string, ReturnType<typeof zoneClock>>();

  return ({ startTime, endTime, timeZone }: BlockTimes) => {
    const clock = clocks.get(timeZone) ?? zoneClock(timeZone);
    clocks.set(timeZone, clock);
    const start = startTime ?? MIDNIGHT;
    const end = endTime ?? MIDNIGHT;
    const startOn = clock(start);
    const endOn = clock(end);
    return (day: number): Span => ({
      startMs: startOn(day),
      endMs: endOn(end > start ? day : day + 1),
    });
  };
}
