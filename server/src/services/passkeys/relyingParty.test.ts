import assert from 'node:assert/strict';
import { test } from 'node:test';
import { devEnvironment } from '@rotalight/dev/environment';
import { readSettings } from '../../config/settings';
import {
  androidAssociation,
  appleAssociation,
  passkeyOrigins,
} from './relyingParty';

const fingerprint = Array(32).fill('FB').join(':');
const settings = readSettings({
  ...devEnvironment,
  PUBLIC_URL: 'https://staff.example.com:8443',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
});

test('the origins are the domain and the hash of the Android certificate', () => {
  assert.deepEqual(passkeyOrigins(settings), [
    'https://staff.example.com',
    'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s',
  ]);
});

test('Apple’s file names the team’s app', () => {
  assert.deepEqual(appleAssociation(settings), {
    webcredentials: { apps: ['ABCDE12345.com.rotalight.app'] },
  });
});

test('Android’s file names the app and its certificate', () => {
  assert.deepEqual(androidAssociation(settings)[0].target, {
    namespace: 'android_app',
    package_name: 'com.rotalight.app',
    sha256_cert_fingerprints: [fingerprint],
  });
});
