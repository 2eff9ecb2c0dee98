import assert from 'node:assert/strict';
import { test } from 'node:test';
import { devEnvironment } from '@rotalight/dev/environment';
import { readSettings } from './settings';

test('a missing setting is named', () => {
  assert.throws(() => readSettings({ ...devEnvironment, SMTP_URL: '' }), {
    message: 'The setting SMTP_URL is missing.',
  });
});

test('a data key of the wrong length is named', () => {
  assert.throws(
    () => readSettings({ ...devEnvironment, DATA_KEY: 'c2hvcnQ=' }),
    {
      message: 'The setting DATA_KEY must be 32 bytes in base64.',
    },
  );
});

test('an Android fingerprint that is not SHA-256 is named', () => {
  assert.throws(
    () => readSettings({ ...devEnvironment, ANDROID_CERT_SHA256: 'AB:CD' }),
    /The setting ANDROID_CERT_SHA256 must be/,
  );
});
