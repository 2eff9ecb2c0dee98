import assert from 'node:assert/strict';
import { test } from 'node:test';
import { occurrencesOf } from './occurrences';
import { repeatOf } from './repeat';
import { blockTermsSchema } from './schemas';

/** Each occurrence as `start end`, in UTC and without the year. */
function expand(
  { skippedDates = [] as string[], ...given },
  from = '2027-01-01',
  to = '2027-04-30',
) {
  const terms = blockTermsSchema.parse({
    kind: 'unavailable',
    toDate: given.fromDate,
    timeZone: 'Europe/London',
    ...given,
  });
  const block = { ...terms, id: '', repeat: repeatOf(terms), skippedDates };
  const short = ms => new Date(ms).toISOString().slice(5, 16);
  return occurrencesOf([block], { from, to }).map(
    ({ startMs, endMs }) => `${short(startMs)} ${short(endMs)}`,
  );
}

const daysOf = (fromDate, rrule) =>
  expand({ fromDate, rrule, timeZone: 'UTC' }).map(each => each.slice(0, 5));

test('Mondays 09:00 to 12:00 keep their times when the clocks go forward', () => {
  const mondays = {
    fromDate: '2027-03-22',
    startTime: '09:00',
    endTime: '12:00',
    rrule: 'FREQ=WEEKLY',
  };
  assert.deepEqual(expand(mondays, '2027-03-01', '2027-03-31'), [
    '03-22T09:00 03-22T12:00',
    '03-29T08:00 03-29T11:00',
  ]);
});

test('monthly from the 31st falls on a shorter month’s last day', () => {
  assert.deepEqual(daysOf('2027-01-31', 'FREQ=MONTHLY'), [
    '01-31',
    '02-28',
    '03-31',
    '04-30',
  ]);
});

test('a count includes the shorter months', () => {
  assert.deepEqual(daysOf('2027-01-30', 'FREQ=MONTHLY;COUNT=2'), [
    '01-30',
    '02-28',
  ]);
});

test('a repeat includes the day that it runs until', () => {
  assert.deepEqual(daysOf('2027-03-01', 'FREQ=WEEKLY;UNTIL=20270308'), [
    '03-01',
    '03-08',
  ]);
});

test('a block’s dates are its first occurrence, whatever weekdays it names', () => {
  assert.deepEqual(daysOf('2027-04-19', 'FREQ=WEEKLY;BYDAY=WE'), [
    '04-19',
    '04-21',
    '04-28',
  ]);
});

test('a window over a range applies on each of its days', () => {
  assert.deepEqual(
    expand({
      fromDate: '2027-03-01',
      toDate: '2027-03-02',
      startTime: '09:00',
      endTime: '12:00',
    }),
    ['03-01T09:00 03-01T12:00', '03-02T09:00 03-02T12:00'],
  );
});

test('a window that ends before it starts runs into the next day', () => {
  assert.deepEqual(
    expand({ fromDate: '2027-03-27', startTime: '22:00', endTime: '06:00' }),
    ['03-27T22:00 03-28T05:00'],
  );
});

test('an all-day range is one occurrence, whichever of its days is asked for', () => {
  const holiday = { fromDate: '2027-03-26', toDate: '2027-03-30' };
  assert.deepEqual(expand(holiday, '2027-03-28', '2027-03-28'), [
    '03-26T00:00 03-30T23:00',
  ]);
});

test('a skipped day splits its occurrence', () => {
  assert.deepEqual(
    expand({
      fromDate: '2027-03-01',
      toDate: '2027-03-03',
      rrule: 'FREQ=WEEKLY;COUNT=1',
      skippedDates: ['2027-03-02'],
    }),
    ['03-01T00:00 03-02T00:00', '03-03T00:00 03-04T00:00'],
  );
});

test('a window that the clocks jump over has no occurrence', () => {
  assert.deepEqual(
    expand({ fromDate: '2027-03-28', startTime: '01:00', endTime: '02:00' }),
    [],
  );
});
