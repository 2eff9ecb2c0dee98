import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../time/dates';
import { wallClock } from '../time/zone';
import { datesIn, periodOn } from './series';

const night = { startTime: '22:00', endTime: '06:00' };

test('a series falls on its weekdays, both of its dates included', () => {
  assert.deepEqual(
    datesIn({ from: '2027-03-01', to: '2027-03-08', weekdays: [0, 1] }),
    ['2027-03-01', '2027-03-07', '2027-03-08'],
  );
});

test('an end before the start is on the next day', () => {
  assert.equal(
    periodOn('2027-03-01', night, 'UTC').endAt,
    '2027-03-02T06:00:00.000Z',
  );
});

test('a night keeps its times at the site on any day of the year', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'America/New_York',
    'Pacific/Auckland',
  );
  fc.assert(
    fc.property(fc.nat(365), zones, (days, zone) => {
      const { startAt, endAt } = periodOn(
        addDays('2027-01-01', days),
        night,
        zone,
      );
      assert.deepEqual(
        [wallClock(startAt, zone).time, wallClock(endAt, zone).time],
        ['22:00', '06:00'],
      );
    }),
    {
      seed: 1,
      examples: [
        [85, 'Europe/London'],
        [302, 'Europe/London'],
      ],
    },
  );
});
