import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '../time/dates';
import { shortRestMinutes } from './rest';

const hours = (from, to) => ({
  startAt: addMinutes('2027-03-01', from * 60),
  endAt: addMinutes('2027-03-01', to * 60),
});

test('the nearest shift, before or after, sets the rest', () => {
  assert.equal(
    shortRestMinutes(hours(9, 17), [hours(0, 4), hours(20, 23)], 11),
    180,
  );
});

test('exactly the least rest is enough', () => {
  assert.equal(shortRestMinutes(hours(15, 20), [hours(0, 4)], 11), null);
});

test('touching ends leave no rest', () => {
  assert.equal(shortRestMinutes(hours(4, 8), [hours(0, 4)], 11), 0);
});

test('an overlap is not a matter of rest', () => {
  assert.equal(shortRestMinutes(hours(3, 8), [hours(0, 4)], 11), null);
});
