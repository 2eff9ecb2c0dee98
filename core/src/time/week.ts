import { addDays } from './dates';

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

/** From Monday to Sunday. */
export function weekOf(date: string) {
  const from = addDays(date, -((weekdayOf(date) + 6) % 7));
  const dates = Array.from({ length: 7 }, (_, day) => addDays(from, day));
  return { from, to: addDays(from, 6), dates };
}
