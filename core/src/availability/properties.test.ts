import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RRule } from 'rrule';
import { addDays, addMinutes, daysBetween } from '../time/dates';
import { instantAt } from '../time/zone';
import { occurrencesOf } from './occurrences';
import { overlapFinder } from './overlap';
import { repeatOf } from './repeat';
import { weekdayCodes } from './repeatRule';
import { blockTermsSchema } from './schemas';

// Santiago's clocks change at midnight, and Lord Howe's by half an hour. The
// last two zones never change, and lie furthest from UTC.
const clockChanges = fc.constantFrom(
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/Los_Angeles', '2027-03-14'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Auckland', '2027-04-04'],
  ['Pacific/Kiritimati', '2028-02-29'],
  ['Pacific/Pago_Pago', '2027-02-28'],
);
const hostZones = fc.constantFrom(
  'UTC',
  'America/Los_Angeles',
  'Pacific/Auckland',
);
const times = fc.constantFrom(
  '00:00',
  '00:30',
  '01:30',
  '02:15',
  '09:00',
  '23:00',
  '23:30',
);
const rules = fc.oneof(
  fc.constantFrom('FREQ=DAILY', 'FREQ=WEEKLY', 'FREQ=MONTHLY'),
  fc
    .subarray(weekdayCodes, { minLength: 1 })
    .map(days => `FREQ=WEEKLY;BYDAY=${days.join()}`),
);

/** A repeating block, and the three weeks around a clock change in its zone. */
const cases = fc
  .record({
    change: clockChanges,
    ageDays: fc.nat(800),
    extraDays: fc.constantFrom(0, 0, 1, 6),
    window: fc.option(fc.tuple(times, times)),
    rule: rules,
    interval: fc.integer({ min: 1, max: 3 }),
    skipped: fc.integer({ min: -7, max: 7 }),
  })
  .map(({ change: [timeZone, date], ageDays, ...given }) => {
    const terms = {
      kind: 'unavailable' as const,
      fromDate: addDays(date, -ageDays),
      toDate: addDays(date, given.extraDays - ageDays),
      startTime: given.window?.[0] ?? null,
      endTime: given.window?.[1] ?? null,
      timeZone,
      rrule: `${given.rule};INTERVAL=${given.interval}`,
    };
    const skippedDates = [addDays(date, given.skipped)];
    return {
      block: { ...terms, id: '', repeat: repeatOf(terms), skippedDates },
      from: addDays(date, -10),
      to: addDays(date, 10),
    };
  })
  .filter(({ block }) => blockTermsSchema.safeParse(block).success);

/** The slow way: rrule walks from the first date, and each day is converted. */
function expectedSpans({ block, from, to }) {
  const dtstart = new Date(block.fromDate);
  const options = RRule.parseString(block.rrule);
  if (options.freq === RRule.MONTHLY) {
    const day = dtstart.getUTCDate();
    options.bymonthday = [28, 29, 30, day].filter(each => each <= day);
    options.bysetpos = -1;
  }
  const starts = new RRule({ ...options, dtstart }).between(
    dtstart,
    new Date(addDays(to, 1)),
  );
  const length = daysBetween(block.fromDate, block.toDate) + 1;
  const at = (date, time) =>
    instantAt({ date, time: time ?? '00:00' }, block.timeZone).getTime();

  const isOvernight =
    block.endTime > '00:00' && block.endTime < block.startTime;
  const first = isOvernight ? addDays(from, -1) : from;

  return [dtstart, ...starts]
    .flatMap(start =>
      Array.from({ length }, (_, day) => addDays(start.toISOString(), day)),
    )
    .filter(
      date => date >= first && date <= to && !block.skippedDates.includes(date),
    )
    .map(
      date =>
        [
          at(date, block.startTime),
          at(
            addDays(date, block.endTime > block.startTime ? 0 : 1),
            block.endTime,
          ),
        ] as const,
    )
    .filter(([start, end]) => start < end);
}

test('a window repeats at its wall-clock times across clock changes, whatever the host’s zone', () => {
  const windows = cases.filter(({ block }) => block.startTime !== null);
  fc.assert(
    fc.property(windows, hostZones, (given, hostZone) => {
      process.env.TZ = hostZone;
      const block = { ...given.block, repeat: repeatOf(given.block) };
      assert.deepEqual(
        occurrencesOf([block], given).map(each => [each.startMs, each.endMs]),
        expectedSpans(given),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a shift overlaps a block just when they share some time, whatever the host’s zone', () => {
  const quarterHours = fc.tuple(
    fc.integer({ min: 5 * 96, max: 15 * 96 }),
    fc.integer({ min: 1, max: 100 }),
  );
  const shifts = fc.array(fc.noBias(quarterHours), { minLength: 40 });
  fc.assert(
    fc.property(cases, shifts, hostZones, (given, periods, hostZone) => {
      process.env.TZ = hostZone;
      const spans = expectedSpans(given);
      const blocksOver = overlapFinder([given.block]);
      for (const [start, length] of periods) {
        const startAt = addMinutes(given.from, start * 15);
        const endAt = addMinutes(startAt, length * 15);
        assert.equal(
          blocksOver({ startAt, endAt }).length > 0,
          spans.some(
            ([from, to]) => from < endAt.getTime() && to > startAt.getTime(),
          ),
        );
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
