import assert from 'node:assert/strict';
import { test } from 'node:test';
import { excerptOf } from './excerpt';

test('an excerpt keeps the words and drops the marks', () => {
  const body =
    '# Jackets\n\n- **Free** for _all_\n- [Sizes](https://example.com)';
  assert.equal(excerptOf(body), 'Jackets Free for all Sizes');
});

test('a long body is cut at the end of a word', () => {
  assert.match(excerptOf('jacket '.repeat(100)), /^(jacket ){29}jacket…$/);
});
