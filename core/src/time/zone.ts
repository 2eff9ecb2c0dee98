import { dateFormat } from './dateFormat';
import { DAY_MS, MINUTE_MS, toMs, type Instant } from './dates';

// The phone's engine can format in a zone and no more, so this is all built
// on formatting.

type WallClock = { date: string; time: string };

export function isTimeZone(name: string): boolean {
  // PostgreSQL reads an offset such as +01:00 with the opposite sign.
  if (!/^[A-Za-z]+\/[\w/+-]+$|^UTC$/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** The `YYYY-MM-DD` date and `HH:mm` time that the zone's clocks show. */
export function wallClock(instant: Instant, timeZone: string): WallClock {
  const shown = dateFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).format(toMs(instant));
  const [month, day, year, hour, minute] = shown.split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function readAsUtc({ date, time }: WallClock): number {
  return toMs(`${date}T${time}:00Z`);
}

/** How far the zone's clocks are ahead of UTC. */
export function offsetMs(instant: Instant, timeZone: string): number {
  const minuteStart = Math.floor(toMs(instant) / MINUTE_MS) * MINUTE_MS;
  return readAsUtc(wallClock(instant, timeZone)) - minuteStart;
}

/**
 * When the zone's clocks show this. A time that they show twice is the first,
 * and one that they skip moves on with them.
 */
export function instantAt(clock: WallClock, timeZone: string): Date {
  const shownMs = readAsUtc(clock);
  const before = offsetMs(new Date(shownMs - DAY_MS), timeZone);
  const after = offsetMs(new Date(shownMs + DAY_MS), timeZone);
  if (before === after) return new Date(shownMs - before);

  const offset = [before, after].find(
    guess => offsetMs(new Date(shownMs - guess), timeZone) === guess,
  );
  return new Date(shownMs - (offset ?? before));
}
