import assert from 'node:assert/strict';
import { test } from 'node:test';
import { weekOf } from './week';

test('a Monday begins its week', () => {
  assert.equal(weekOf('2027-03-22').from, '2027-03-22');
});

test('a Sunday ends its week', () => {
  assert.equal(weekOf('2027-03-28').to, '2027-03-28');
});
