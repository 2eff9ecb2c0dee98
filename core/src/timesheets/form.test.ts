import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addMinutes } from '../time/dates';
import { draftFor, timesheetFormSchema, toForm } from './form';
import { paidHours } from './hours';

const LONDON = 'Europe/London';
const dayShift = {
  startAt: '2027-03-01T09:00:00.000Z',
  endAt: '2027-03-01T17:00:00.000Z',
  breakMin: 0,
  attendance: null,
};

function fillIn(shift, typed = {}) {
  const draft = draftFor({ ...dayShift, ...shift });
  const form = { ...toForm(draft, LONDON), signedName: 'Ana Silva', ...typed };
  return timesheetFormSchema(draft, LONDON).safeParse(form);
}

function problems(shift, typed) {
  const { issues } = fillIn(shift, typed).error;
  return issues.map(({ path, message }) => [...path, message]);
}

const attended = (checkInAt, checkOutAt) => ({
  attendance: { checkInAt, checkOutAt },
});

test('a draft takes the attendance’s times, to the minute', () => {
  const { data } = fillIn(
    attended('2027-03-01T08:58:59Z', '2027-03-01T17:04:01Z'),
  );
  assert.equal(data.startAt, '2027-03-01T08:58:00.000Z');
  assert.equal(data.endAt, '2027-03-01T17:04:00.000Z');
});

test('with no attendance, a draft takes the rostered times and break', () => {
  assert.equal(paidHours(fillIn({ breakMin: 30 }).data), '7.50');
});

test('a check-out made days late gives way to the rostered end', () => {
  const { data } = fillIn(attended(dayShift.startAt, '2027-03-04T11:00:00Z'));
  assert.equal(data.endAt, dayShift.endAt);
});

test('22:00 to 06:15 with a break of 30 is 7.75 hours', () => {
  const night = {
    startAt: '2027-03-01T21:00:00Z',
    endAt: '2027-03-01T23:30:00Z',
  };
  const typed = { startAt: '22:00', endAt: '06:15', breakMin: '30' };
  assert.equal(paidHours(fillIn(night, typed).data), '7.75');
});

test('editing the end on the night the clocks go back leaves the start alone', () => {
  const night = {
    startAt: '2027-10-31T00:30:00Z',
    endAt: '2027-10-31T07:00:00Z',
  };
  const { data } = fillIn(night, { endAt: '06:00' });
  assert.equal(data.startAt, '2027-10-31T00:30:00.000Z');
  assert.equal(paidHours(data), '5.50');
});

test('a start moved back over midnight lands on the day before', () => {
  const night = {
    startAt: '2027-03-02T00:05:00Z',
    endAt: '2027-03-02T08:00:00Z',
  };
  const { data } = fillIn(night, { startAt: '23:55' });
  assert.equal(data.startAt, '2027-03-01T23:55:00.000Z');
});

test('times that are left alone never move, whatever the clocks do', () => {
  const eve = fc.constantFrom('2027-03-27T20:00:00Z', '2027-10-30T20:00:00Z');
  const upTo = max => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(eve, upTo(420), upTo(1440), (from, wait, length) => {
      const startAt = addMinutes(from, wait).toISOString();
      const endAt = addMinutes(startAt, length).toISOString();
      const { data } = fillIn({ startAt, endAt });
      assert.deepEqual([data.startAt, data.endAt], [startAt, endAt]);
    }),
    { seed: 1, examples: [['2027-10-30T20:00:00Z', 330, 20]] },
  );
});

test('an end at the start is refused', () => {
  assert.deepEqual(problems({}, { endAt: '09:00' }), [
    ['endAt', 'invalid.endsBefore'],
  ]);
});

test('a break may take half of the time, and no more', () => {
  assert.ok(fillIn({}, { breakMin: '240' }).success);
  assert.deepEqual(problems({}, { breakMin: '241' }), [
    ['breakMin', 'invalid.longBreak'],
  ]);
});

test('24 hours may be claimed, and no more', () => {
  const allDay = { endAt: '2027-03-02T09:00:00Z' };
  assert.ok(fillIn(allDay).success);
  assert.deepEqual(problems(allDay, { endAt: '09:01' }), [
    ['endAt', 'invalid.longHours'],
  ]);
});

test('a break is a whole number of minutes', () => {
  assert.deepEqual(problems({}, { breakMin: '0,5' }), [
    ['breakMin', 'invalid.minutes'],
  ]);
});

test('a name of spaces is no signature', () => {
  assert.deepEqual(problems({}, { signedName: '  ' }), [
    ['signedName', 'invalid.required'],
  ]);
});
