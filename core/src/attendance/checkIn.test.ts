import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isInCheckInWindow, judgePosition } from './checkIn';

const shift = { startAt: '2027-03-01T09:00Z', endAt: '2027-03-01T17:00Z' };
const isOpenAt = time =>
  isInCheckInWindow(shift, new Date(`2027-03-01T${time}Z`));

test('the window opens 30 minutes before the start', () => {
  assert.deepEqual([isOpenAt('08:29:59'), isOpenAt('08:30:00')], [false, true]);
});

test('the window closes at the end', () => {
  assert.deepEqual([isOpenAt('17:00:00'), isOpenAt('17:00:01')], [true, false]);
});

test('longitude 0 is a position like any other', () => {
  const greenwich = { lat: 51.4779, lng: 0, geofenceRadiusM: 100 };
  assert.deepEqual(
    judgePosition(greenwich, { lat: 51.4779, lng: 0, accuracyM: 0 }),
    { insideFence: true, flags: [] },
  );
});
