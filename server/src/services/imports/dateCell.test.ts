import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateCell } from './dateCell';

test('a date in figures is read in the locale’s order', () => {
  assert.equal(dateCell('en-GB').parse('03/04/2027'), '2027-04-03');
  assert.equal(dateCell('en-US').parse('03/04/2027'), '2027-03-04');
});

test('a month is read by its name in the locale’s language', () => {
  assert.equal(dateCell('de-DE').parse('3. März 2027'), '2027-03-03');
});

test('a date in another order is refused, naming the right one', () => {
  assert.throws(
    () => dateCell('en-GB').parse('04/23/2027'),
    /day\/month\/year/,
  );
});
