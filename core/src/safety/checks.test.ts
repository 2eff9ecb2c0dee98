import assert from 'node:assert/strict';
import { test } from 'node:test';
import { v5 as uuidV5 } from 'uuid';
import { nextCheckAt, plannedChecks } from './checks';

const watch = {
  shiftId: '6f1c1f0e-6d0b-4c57-9d7a-0a4b6f6f2c11',
  userId: '0b7f6c1a-3c1e-4f0a-8a55-5d2e9c7b1e22',
  checkInAt: '2027-03-01T09:00:00.000Z',
  expectedEndAt: '2027-03-01T17:00:00.000Z',
  welfareIntervalMin: 60,
};

test('check n falls due n intervals after the check-in', () => {
  assert.equal(plannedChecks(watch)[2].dueAt, '2027-03-01T12:00:00.000Z');
});

test('a check’s id comes from its worker, its number and its shift', () => {
  assert.equal(
    plannedChecks(watch)[0].id,
    uuidV5(`${watch.userId}:1`, watch.shiftId),
  );
});

test('a check keeps its id in any window', () => {
  const third = plannedChecks(watch)[2];
  assert.deepEqual(
    plannedChecks(watch, { from: third.dueAt, until: third.dueAt }),
    [third],
  );
});

test('no check follows the one 12 hours after the end', () => {
  assert.equal(nextCheckAt(watch, new Date('2027-03-02T05:00Z')), null);
});

test('a shift that is not worked alone has no checks', () => {
  assert.deepEqual(plannedChecks({ ...watch, welfareIntervalMin: null }), []);
});
