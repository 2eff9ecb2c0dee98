import { addMinutes, toMs, type Period } from '../time/dates';
import { isInsideFence, type Fence } from './fence';
import type { Attendance, CheckIn } from './schemas';

const OPENS_EARLY_MIN = 30;

export function checkInOpensAt(shift: Period): Date {
  return addMinutes(shift.startAt, -OPENS_EARLY_MIN);
}

export function isInCheckInWindow(shift: Period, at: Date): boolean {
  return at >= checkInOpensAt(shift) && at.getTime() <= toMs(shift.endAt);
}

/** What a check-in's position says about it. */
export function judgePosition(
  fence: Fence,
  { lat, lng, accuracyM, mocked }: CheckIn,
): Pick<Attendance, 'insideFence' | 'flags'> {
  if (lat === null || lng === null || accuracyM === null) {
    return { insideFence: false, flags: ['no_location'] };
  }
  const insideFence = isInsideFence(fence, { lat, lng, accuracyM });
  const flags: Attendance['flags'] = insideFence ? [] : ['outside'];
  if (mocked) flags.push('mocked');
  return { insideFence, flags };
}
