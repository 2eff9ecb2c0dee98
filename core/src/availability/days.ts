import { DAY_MS, toMs } from '../time/dates';
import type { Repeat } from './repeat';
import type { Block, BlockTerms } from './schemas';

// Days are counted from 1970 here, as a list of shifts asks about thousands.

export type BlockDays = Pick<
  Block,
  'fromDate' | 'toDate' | 'repeat' | 'skippedDates'
>;

export function dayNumber(date: string): number {
  return toMs(date) / DAY_MS;
}

export function dateOfDay(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** The same day of a later month, or the last day of one too short for it. */
function monthsLater(first: Date, months: number): number {
  const year = first.getUTCFullYear();
  const month = first.getUTCMonth() + months;
  const sameDay = Date.UTC(year, month, first.getUTCDate());
  return Math.min(sameDay, Date.UTC(year, month + 1, 0)) / DAY_MS;
}

function latestMonthlyStart({ length }: Repeat, firstDay: number, day: number) {
  const first = new Date(firstDay * DAY_MS);
  const asked = new Date(day * DAY_MS);
  const years = asked.getUTCFullYear() - first.getUTCFullYear();
  const months = years * 12 + asked.getUTCMonth() - first.getUTCMonth();
  const cycleStart = months - (months % length);
  const start = monthsLater(first, cycleStart);
  return start <= day ? start : monthsLater(first, cycleStart - length);
}

function latestStart(repeat: Repeat, firstDay: number, day: number) {
  if (repeat.unit === 'month') return latestMonthlyStart(repeat, firstDay, day);
  const intoCycle = (day - firstDay) % repeat.length;
  const start = repeat.starts.filter(each => each <= intoCycle).pop();
  return start === undefined ? firstDay : day - intoCycle + start;
}

/** Tells, for a day that the block covers, the day its occurrence began. */
export function occurrenceFinder(block: BlockDays) {
  const { repeat } = block;
  const firstDay = dayNumber(block.fromDate);
  const extraDays = dayNumber(block.toDate) - firstDay;
  const lastStart = repeat?.until ? dayNumber(repeat.until) : Infinity;
  const skipped = block.skippedDates.map(dayNumber);

  return (day: number): number | null => {
    if (day < firstDay) return null;
    const start = repeat ? latestStart(repeat, firstDay, day) : firstDay;
    const isCovered = start <= lastStart && day <= start + extraDays;
    return isCovered && !skipped.includes(day) ? start : null;
  };
}

export function coversDate(block: BlockDays, date: string): boolean {
  return occurrenceFinder(block)(dayNumber(date)) !== null;
}

/** A changed repeat still skips its days, unless it was moved onto them. */
export function stillSkipped(block: BlockDays, terms: BlockTerms): string[] {
  const { fromDate, toDate } = terms;
  if (!terms.rrule) return [];
  if (fromDate === block.fromDate && toDate === block.toDate) {
    return block.skippedDates;
  }
  return block.skippedDates.filter(date => date < fromDate || date > toDate);
}
