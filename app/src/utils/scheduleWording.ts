import { dayNumber } from '@rotalight/core/availability/days';
import { periodOf, splitRule } from '@rotalight/core/availability/repeatRule';
import type { Block } from '@rotalight/core/availability/schemas';
import { spanReader } from '@rotalight/core/availability/spans';
import type { Format } from '@rotalight/core/format/createFormat';
import type { Translate } from '../hooks/useLabels';
import { weekdaysAround } from '../services/schedule/blockForm';
import type { Dates } from '../services/schedule/calendar';

/** 4 Jan – 10 Jan */
export function wordDates(format: Format, { from, to }: Dates): string {
  return `${format.date(from, 'dayMonth')} – ${format.date(to, 'dayMonth')}`;
}

/** Every 2 weeks */
export function wordRhythm(t: Translate, rhythm: string): string {
  if (!rhythm) return t('repeat.never');
  const { n, unit } = periodOf(rhythm);
  return t(n === 1 ? `repeat.${unit}` : `repeat.${unit}s`, { n });
}

/** Every week on Mon, Wed until 30 Apr 2027 */
export function wordRepeat(t: Translate, format: Format, block: Block): string {
  const { rhythm, weekdays } = splitRule(block.rrule ?? '');
  const names = weekdaysAround(block.fromDate)
    .filter(({ code }) => weekdays.includes(code))
    .map(({ date }) => format.date(date, 'weekday'))
    .join(', ');
  const every = wordRhythm(t, rhythm);
  const repeat = names
    ? t('repeat.on', { repeat: every, weekdays: names })
    : every;
  const until = block.repeat?.until;
  return until
    ? t('repeat.until', { repeat, date: format.date(until, 'medium') })
    : repeat;
}

/** All day, or 22:00–06:00 Sat */
export function wordHours(
  t: Translate,
  format: Format,
  block: Block,
  date: string,
): string {
  if (!block.startTime) return t('availability.allDay');
  const spanOn = spanReader()(block);
  const { startMs, endMs } = spanOn(dayNumber(date));
  return format.times(
    { startAt: new Date(startMs), endAt: new Date(endMs) },
    block.timeZone,
  );
}
