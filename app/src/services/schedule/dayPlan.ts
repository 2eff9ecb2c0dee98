import { dayNumber, occurrenceFinder } from '@rotalight/core/availability/days';
import type { Block } from '@rotalight/core/availability/schemas';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { wallClock } from '@rotalight/core/time/zone';
import { statusOf } from '../shifts/shiftState';

export type DayPlan = { date: string; shifts: ShiftDetail[]; blocks: Block[] };
export type Planner = (date: string) => DayPlan;

/** A shift belongs to the day on which it starts at its site. */
export function createPlanner(shifts: ShiftDetail[], blocks: Block[]): Planner {
  const shiftsByDate = new Map<string, ShiftDetail[]>();
  for (const shift of shifts) {
    const { date } = wallClock(shift.startAt, shift.site.timeZone);
    shiftsByDate.set(date, [...(shiftsByDate.get(date) ?? []), shift]);
  }
  const finders = [...blocks]
    .sort((one, other) =>
      (one.startTime ?? '').localeCompare(other.startTime ?? ''),
    )
    .map(block => ({ block, occurrenceOn: occurrenceFinder(block) }));

  return date => {
    const day = dayNumber(date);
    return {
      date,
      shifts: shiftsByDate.get(date) ?? [],
      blocks: finders
        .filter(({ occurrenceOn }) => occurrenceOn(day) !== null)
        .map(({ block }) => block),
    };
  };
}

export function isRequested(shift: ShiftDetail): boolean {
  return statusOf(shift) === 'requested';
}

export function isConfirmed(shift: ShiftDetail): boolean {
  return ['assigned', 'inProgress', 'completed'].includes(statusOf(shift));
}

export function hasPlans({ shifts, blocks }: DayPlan): boolean {
  return shifts.length + blocks.length > 0;
}

/** Where available and unavailable blocks meet, unavailable wins. */
export function availabilityOf({ blocks }: DayPlan) {
  const unavailable = blocks.filter(block => block.kind === 'unavailable');
  if (unavailable.some(block => !block.startTime)) return 'unavailable';
  if (unavailable.length > 0) return 'partlyUnavailable';
  return blocks.length > 0 ? 'available' : null;
}
