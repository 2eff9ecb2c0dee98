import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOpenableLink } from './links';

test('https, mailto and tel links open', () => {
  const links = [
    'https://example.com',
    'mailto:pay@example.com',
    'tel:+442079460000',
  ];
  assert.deepEqual(links.filter(isOpenableLink), links);
});

test('no other link opens', () => {
  const links = [
    'http://example.com',
    'javascript:alert(1)',
    'sms:123?body=https://example.com',
    '//example.com',
    '/office',
  ];
  assert.deepEqual(links.filter(isOpenableLink), []);
});
