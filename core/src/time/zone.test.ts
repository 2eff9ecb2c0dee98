import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { instantAt, wallClock } from './zone';

const inLondon = (date, time) =>
  instantAt({ date, time }, 'Europe/London').toISOString();

test('a summer time in London is an hour ahead of UTC', () => {
  assert.equal(inLondon('2027-03-29', '09:00'), '2027-03-29T08:00:00.000Z');
});

test('a time that the clocks show twice is the first', () => {
  assert.equal(inLondon('2027-10-31', '01:30'), '2027-10-31T00:30:00.000Z');
});

test('a time that the clocks skip moves on with them', () => {
  assert.equal(inLondon('2027-03-28', '01:30'), '2027-03-28T01:30:00.000Z');
});

test('a time read from a clock leads back to that reading', () => {
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom(
    'Europe/London',
    'America/Los_Angeles',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const reading = wallClock(instant, zone);
      assert.deepEqual(wallClock(instantAt(reading, zone), zone), reading);
    }),
    { seed: 1 },
  );
});
