import { v5 as uuidV5 } from 'uuid';
import type { Attendance } from '../attendance/schemas';
import { addMinutes, toMs, type Instant } from '../time/dates';
import { safetyTimings } from './timings';

/** What phone and server both derive a shift's welfare checks from. */
export type Watch = Pick<
  Attendance,
  'shiftId' | 'userId' | 'checkInAt' | 'expectedEndAt' | 'welfareIntervalMin'
>;

export type PlannedCheck = {
  id: string;
  shiftId: string;
  userId: string;
  dueAt: string;
};

export function checkId(shiftId: string, userId: string, n: number): string {
  return uuidV5(`${userId}:${n}`, shiftId);
}

function dueTimes({ checkInAt, expectedEndAt, welfareIntervalMin }: Watch) {
  const times: { n: number; dueAt: Date }[] = [];
  if (welfareIntervalMin === null) return times;

  const stopAt = addMinutes(expectedEndAt, safetyTimings.checksStopAfterMin);
  for (let n = 1; ; n++) {
    const dueAt = addMinutes(checkInAt, n * welfareIntervalMin);
    if (dueAt > stopAt) return times;
    times.push({ n, dueAt });
  }
}

/** Oldest first. Both bounds are included. */
export function plannedChecks(
  watch: Watch,
  { from, until }: { from?: Instant; until?: Instant } = {},
): PlannedCheck[] {
  const { shiftId, userId } = watch;
  const fromMs = from ? toMs(from) : -Infinity;
  const untilMs = until ? toMs(until) : Infinity;
  return dueTimes(watch)
    .filter(({ dueAt }) => toMs(dueAt) >= fromMs && toMs(dueAt) <= untilMs)
    .map(({ n, dueAt }) => ({
      id: checkId(shiftId, userId, n),
      shiftId,
      userId,
      dueAt: dueAt.toISOString(),
    }));
}

export function nextCheckAt(watch: Watch, after: Date): Date | null {
  return dueTimes(watch).find(({ dueAt }) => dueAt > after)?.dueAt ?? null;
}

export function escalatesAt({ dueAt }: { dueAt: Instant }): Date {
  return addMinutes(dueAt, safetyTimings.escalatedAfterMin);
}
