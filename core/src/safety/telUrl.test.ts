import assert from 'node:assert/strict';
import { test } from 'node:test';
import { telUrl } from './telUrl';

test('a number is dialled without its punctuation', () => {
  assert.equal(telUrl('(020) 7946-0999'), 'tel:02079460999');
});

test('the bracketed 0 of an international number is not dialled', () => {
  assert.equal(telUrl('+44 (0)20 7946 0999'), 'tel:+442079460999');
});
