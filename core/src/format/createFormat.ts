import { dateFormat } from '../time/dateFormat';
import { toMs, type Instant, type Period } from '../time/dates';
import { offsetMs, wallClock } from '../time/zone';

const dateStyles = {
  /** Friday 15 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 15 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 15 January 2027 */
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 15 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 15 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'short' },
  weekday: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof dateStyles;

export type Format = ReturnType<typeof createFormat>;

/** Writes dates, times and money the agency's way, for a reader in a zone. */
export function createFormat(
  agency: { locale: string; currency: string },
  readerZone: string,
) {
  const { locale } = agency;
  const moneyFormats = new Map<string, Intl.NumberFormat>();

  /** The day on which an instant falls. */
  function day(instant: Instant, style: DateStyle, timeZone = readerZone) {
    const options = { ...dateStyles[style], timeZone };
    return dateFormat(locale, options).format(toMs(instant));
  }

  /** A `YYYY-MM-DD` date, which is the same day everywhere. */
  function date(isoDate: string, style: DateStyle) {
    return day(isoDate, style, 'UTC');
  }

  function zoneNote(instant: Instant, timeZone: string) {
    const isReadersTime =
      timeZone === readerZone ||
      offsetMs(instant, timeZone) === offsetMs(instant, readerZone);
    const place = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
    return isReadersTime ? '' : ` (${place})`;
  }

  /** Names the zone where its clocks differ from the reader's. */
  function time(instant: Instant, timeZone = readerZone) {
    return wallClock(instant, timeZone).time + zoneNote(instant, timeZone);
  }

  /** 09:00–17:00, or 20:00–08:00 Fri when it ends on another day. */
  function times({ startAt, endAt }: Period, timeZone = readerZone) {
    const start = wallClock(startAt, timeZone);
    const end = wallClock(endAt, timeZone);
    const endDay =
      end.date === start.date ? '' : ` ${date(end.date, 'weekday')}`;
    return `${start.time}–${end.time}${endDay}${zoneNote(startAt, timeZone)}`;
  }

  function money(amount: string, currency = agency.currency) {
    const format =
      moneyFormats.get(currency) ??
      new Intl.NumberFormat(locale, { style: 'currency', currency });
    moneyFormats.set(currency, format);
    // Only for show: an amount has too few digits for a float to alter it.
    return format.format(Number(amount));
  }

  return { day, date, time, times, money };
}
