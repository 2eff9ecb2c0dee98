import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asOf, needsRenewing } from './expiry';

const visa = { status: 'verified', expiresOn: '2027-03-31', isCurrent: true };

test('a document is expired from the day after its expiry', () => {
  assert.equal(asOf(visa, '2027-03-31').status, 'verified');
  assert.equal(asOf(visa, '2027-04-01').status, 'expired');
});

test('a rejected document stays rejected after its expiry', () => {
  const rejected = { ...visa, status: 'rejected' };
  assert.equal(asOf(rejected, '2027-04-01').status, 'rejected');
});

test('the warning starts 30 days before the expiry', () => {
  assert.equal(needsRenewing(visa, '2027-02-28'), false);
  assert.equal(needsRenewing(visa, '2027-03-01'), true);
});

test('the warning goes on after the expiry', () => {
  assert.equal(needsRenewing(visa, '2028-01-01'), true);
});

test('a document with no expiry never needs renewing', () => {
  assert.equal(
    needsRenewing({ ...visa, expiresOn: null }, '2099-01-01'),
    false,
  );
});
