import type { Position } from '@rotalight/core/attendance/fence';
import { addDays } from '@rotalight/core/time/dates';
import { weekdayOf } from '@rotalight/core/time/week';

export const periods = ['today', 'tomorrow', 'weekend', 'week'] as const;

export type ShiftFilters = {
  /** Moves on with the days, where `date` stays put. Only one is set. */
  period?: (typeof periods)[number];
  date?: string;
  withinKm?: number;
  role?: string;
  minRate?: string;
  /** Where the worker last was. It outlives the distance filter, for the rows. */
  position?: Position;
};

/** A chosen date that has gone by filters nothing. */
export function withoutPastDate(
  filters: ShiftFilters,
  today: string,
): ShiftFilters {
  const { date, ...others } = filters;
  return date && date < today ? others : filters;
}

function datesOf({ period, date }: ShiftFilters, today: string) {
  if (!period) return { from: date, to: date };

  const untilSunday = (7 - weekdayOf(today)) % 7;
  const { first, last } = {
    today: { first: 0, last: 0 },
    tomorrow: { first: 1, last: 1 },
    weekend: { first: Math.max(0, untilSunday - 1), last: untilSunday },
    week: { first: 0, last: 6 },
  }[period];
  return { from: addDays(today, first), to: addDays(today, last) };
}

export function toShiftQuery(filters: ShiftFilters, today: string) {
  const { role, minRate, withinKm, position } = filters;
  const distance = withinKm ? { withinKm, ...position } : {};
  return { ...datesOf(filters, today), ...distance, role, minRate };
}

export function isFiltering({
  period,
  date,
  withinKm,
  role,
  minRate,
}: ShiftFilters) {
  return [period, date, withinKm, role, minRate].some(Boolean);
}

/** To about 100 m, as a search has no need to say which house the worker is in. */
export function roughly({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
