import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bankChangeSchema } from './schemas';

const read = typed => bankChangeSchema.shape.accountNumber.safeParse(typed);
const problemWith = typed => read(typed).error.issues[0].message;

test('spaces and hyphens are dropped, and leading zeros stay', () => {
  assert.equal(read(' 0012-00 45 ').data, '00120045');
});

test('a letter is refused', () => {
  assert.equal(problemWith('0012OO45'), 'invalid.digits');
});

test('a JSON number is refused, as it has lost its leading zeros', () => {
  assert.equal(problemWith(120045), 'invalid.digits');
});

test('a number that its last four digits would give away is refused', () => {
  assert.equal(problemWith('0045'), 'invalid.accountNumber');
});
