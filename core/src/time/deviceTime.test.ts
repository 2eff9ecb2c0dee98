import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from './dates';
import { correctDeviceTime } from './deviceTime';

const now = new Date('2027-03-01T09:30:00Z');

test('a clock two hours fast is corrected and flagged', () => {
  assert.deepEqual(
    correctDeviceTime('2027-03-01T10:55:00Z', 2 * HOUR_MS, now),
    { at: new Date('2027-03-01T08:55:00Z'), isClockWrong: true },
  );
});

test('a clock within two minutes counts as right', () => {
  assert.deepEqual(
    correctDeviceTime('2027-03-01T08:55:00Z', 2 * MINUTE_MS, now),
    { at: new Date('2027-03-01T08:55:00Z'), isClockWrong: false },
  );
});

test('a time in the future becomes now, and is flagged', () => {
  assert.deepEqual(correctDeviceTime('2027-03-01T12:00:00Z', 0, now), {
    at: now,
    isClockWrong: true,
  });
});
