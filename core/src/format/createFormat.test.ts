import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFormat } from './createFormat';

const readerIn = zone =>
  createFormat({ locale: 'en-GB', currency: 'GBP' }, zone);
const LONDON = 'Europe/London';
const dayShift = {
  startAt: '2027-01-15T09:00:00Z',
  endAt: '2027-01-15T17:00:00Z',
};

test('a reader in the same zone sees the times alone', () => {
  assert.equal(readerIn(LONDON).times(dayShift, LONDON), '09:00–17:00');
});

test('a reader in New York sees the site’s time, with its zone named', () => {
  assert.equal(
    readerIn('America/New_York').times(dayShift, LONDON),
    '09:00–17:00 (London)',
  );
});

test('a shift that ends on another day says so', () => {
  const night = { ...dayShift, startAt: '2027-01-14T20:00:00Z' };
  assert.equal(readerIn(LONDON).times(night, LONDON), '20:00–17:00 Fri');
});

test('a date is the same day in every zone', () => {
  for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
    assert.equal(
      readerIn(zone).date('2027-02-01', 'withYear'),
      '1 February 2027',
    );
  }
});

test('money has its currency’s number of decimals', () => {
  assert.equal(readerIn(LONDON).money('100'), '£100.00');
  assert.equal(readerIn(LONDON).money('500', 'JPY'), 'JP¥500');
});
