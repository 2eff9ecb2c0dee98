import { addDays } from '@rotalight/core/time/dates';
import { weekOf } from '@rotalight/core/time/week';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

export type CalendarView = 'month' | 'week';
export type Dates = { from: string; to: string };
export type Week = Dates & { dates: string[] };

function dateOf(day: Date): string {
  return lightFormat(day, 'yyyy-MM-dd');
}

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function weeksOfMonth(date: string): Week[] {
  const day = parseISO(date);
  const month = { start: startOfMonth(day), end: endOfMonth(day) };
  return eachWeekOfInterval(month, { weekStartsOn: 1 }).map(dateOf).map(weekOf);
}

/** The date's month, widened to whole weeks. */
export function aroundMonth(date: string): Dates {
  const day = parseISO(date);
  return {
    from: weekOf(dateOf(startOfMonth(day))).from,
    to: weekOf(dateOf(endOfMonth(day))).to,
  };
}

export function turnPage(view: CalendarView, date: string, pages: number) {
  return view === 'week'
    ? addDays(weekOf(date).from, pages * 7)
    : dateOf(addMonths(parseISO(date), pages));
}
