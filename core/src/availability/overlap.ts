import { DAY_MS, toMs, type Period } from '../time/dates';
import { occurrenceFinder, type BlockDays } from './days';
import { overlaps, spanReader, type BlockTimes, type Span } from './spans';

/** How far a block's day can lie from a UTC day that it reaches into. */
export const REACH_DAYS = { before: 2, after: 1 };

/** Tells which blocks a period overlaps, working each day out only once. */
export function overlapFinder<Timed extends BlockDays & BlockTimes>(
  blocks: Timed[],
) {
  const readSpans = spanReader();
  const finders = blocks.map(block => ({
    block,
    occurrenceOn: occurrenceFinder(block),
    spanOn: readSpans(block),
  }));
  const days = new Map<number, { block: Timed; span: Span }[]>();

  function spansOn(day: number) {
    const spans =
      days.get(day) ??
      finders
        .filter(({ occurrenceOn }) => occurrenceOn(day) !== null)
        .map(({ block, spanOn }) => ({ block, span: spanOn(day) }));
    days.set(day, spans);
    return spans;
  }

  return (period: Period): Timed[] => {
    const asked = { startMs: toMs(period.startAt), endMs: toMs(period.endAt) };
    const first = Math.floor(asked.startMs / DAY_MS) - REACH_DAYS.before;
    const last = Math.floor(asked.endMs / DAY_MS) + REACH_DAYS.after;
    const met = new Set<Timed>();
    for (let day = first; day <= last; day++) {
      for (const { block, span } of spansOn(day)) {
        if (overlaps(span, asked)) met.add(block);
      }
    }
    return [...met];
  };
}
