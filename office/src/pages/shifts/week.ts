import { weekdayOf } from '@rotalight/core/shifts/series';
import { addDays } from '@rotalight/core/time/dates';

/** The week that holds a date, from Monday to Sunday. */
export function weekOf(date: string) {
  const from = addDays(date, -((weekdayOf(date) + 6) % 7));
  const days = Array.from({ length: 7 }, (_, index) => addDays(from, index));
  return { from, to: addDays(from, 6), days };
}
