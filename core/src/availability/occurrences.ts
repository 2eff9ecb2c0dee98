import { addDays } from '../time/dates';
import { dayNumber, occurrenceFinder, type BlockDays } from './days';
import type { Block } from './schemas';
import { runsPastMidnight, spanReader } from './spans';

type Dates = { from: string; to: string };

/** An all-day occurrence is given whole, even where it runs outside the dates. */
function runsOfDays(block: BlockDays, isAllDay: boolean, { from, to }: Dates) {
  const occurrenceOn = occurrenceFinder(block);
  const lastAsked = dayNumber(to);
  const runs: { first: number; last: number }[] = [];

  for (let day = dayNumber(from); day <= lastAsked; day++) {
    const occurrence = occurrenceOn(day);
    if (occurrence === null) continue;

    let first = day;
    while (isAllDay && occurrenceOn(first - 1) === occurrence) first--;
    while (isAllDay && occurrenceOn(day + 1) === occurrence) day++;
    runs.push({ first, last: day });
  }
  return runs;
}

/** The blocks' occurrences on these dates, by start and then by id. */
export function occurrencesOf(blocks: Block[], dates: Dates) {
  const readSpans = spanReader();
  const occurrences = blocks.flatMap(block => {
    const spanOn = readSpans(block);
    const from = addDays(dates.from, runsPastMidnight(block) ? -1 : 0);
    return runsOfDays(block, !block.startTime, { from, to: dates.to }).map(
      run => ({
        id: block.id,
        kind: block.kind,
        startMs: spanOn(run.first).startMs,
        endMs: spanOn(run.last).endMs,
      }),
    );
  });

  // Clocks that go forward can leave nothing of a short window.
  return occurrences
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort(
      (one, other) =>
        one.startMs - other.startMs || (one.id < other.id ? -1 : 1),
    );
}
