import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMinutes } from '../time/dates';
import { instantAt } from '../time/zone';
import { estimatePay } from './pay';

function work(minutes, payRate, more = {}) {
  const startAt = '2027-01-15T09:00:00Z';
  const endAt = addMinutes(startAt, minutes);
  return { startAt, endAt, breakMin: 0, payRate, rateUnit: 'hour', ...more };
}

function londonNight(date) {
  const zone = 'Europe/London';
  return work(0, '12.50', {
    startAt: instantAt({ date, time: '22:00' }, zone),
    endAt: instantAt({ date: addDays(date, 1), time: '06:00' }, zone),
  });
}

test('an hourly rate is paid for the time less the break', () => {
  assert.equal(estimatePay(work(480, '12.50', { breakMin: 30 })), '93.75');
});

test('a per-shift rate is paid whatever the length', () => {
  assert.equal(estimatePay(work(95, '80.00', { rateUnit: 'shift' })), '80.00');
});

test('pay is worked from minutes, not from rounded hours', () => {
  assert.equal(estimatePay(work(440, '12.50')), '91.67');
});

test('half a penny rounds up', () => {
  assert.equal(estimatePay(work(450, '12.11')), '90.83');
  assert.equal(estimatePay(work(450, '12.61')), '94.58');
});

test('the night that the clocks go forward pays an hour less', () => {
  assert.equal(estimatePay(londonNight('2027-03-27')), '87.50');
});

test('the night that the clocks go back pays an hour more', () => {
  assert.equal(estimatePay(londonNight('2027-10-30')), '112.50');
});

test('pay agrees with whole-number arithmetic in pence', () => {
  const upTo = max => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(upTo(1440), upTo(20_000), (minutes, ratePence) => {
      const pence = Math.floor((minutes * ratePence + 30) / 60);
      const pay = estimatePay(work(minutes, (ratePence / 100).toFixed(2)));
      assert.equal(pay, (pence / 100).toFixed(2));
    }),
    { seed: 1 },
  );
});
