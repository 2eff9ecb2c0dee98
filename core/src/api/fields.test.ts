import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decimal, email, instant, text } from './fields';

test('an address is trimmed and lower-cased', () => {
  assert.equal(email.parse('Ana@Example.com '), 'ana@example.com');
});

test('a number takes a decimal comma', () => {
  assert.equal(decimal.parse('25,40'), '25.40');
});

test('a number with two separators is refused', () => {
  assert.equal(decimal.safeParse('1,250.40').success, false);
});

test('an instant with more decimals than a clock gives is refused', () => {
  const endless = `2027-03-01T08:45:00.${'9'.repeat(200)}Z`;
  assert.equal(instant.safeParse(endless).success, false);
});

test('text keeps emoji', () => {
  assert.equal(text.parse('On my way 🚌'), 'On my way 🚌');
});

test('text that PostgreSQL cannot store is refused', () => {
  assert.equal(text.safeParse('a\0b').success, false);
  assert.equal(text.safeParse('a\ud83db').success, false);
});
