import assert from 'node:assert/strict';
import { test } from 'node:test';
import { concernsOf } from './concerns';

const at = time => `2027-03-01T${time}:00.000Z`;

function concerns(signed, attended = {}) {
  const attendance = {
    checkInAt: at('09:00'),
    checkOutAt: at('17:00'),
    flags: [],
    ...attended,
  };
  const work = { startAt: at('09:00'), endAt: at('17:00'), breakMin: 30 };
  return concernsOf({
    ...work,
    flags: [],
    shift: { ...work, attendance },
    ...signed,
  });
}

test('times within five minutes of the attendance raise no concern', () => {
  assert.deepEqual(concerns({ startAt: at('08:55'), endAt: at('17:05') }), []);
});

test('a start before the check-in is a concern', () => {
  assert.deepEqual(concerns({ startAt: at('08:54') }), ['early_start']);
});

test('an end after the check-out is a concern', () => {
  assert.deepEqual(concerns({ endAt: at('17:06') }), ['late_end']);
});

test('a break shorter than the rota’s is a concern', () => {
  assert.deepEqual(concerns({ breakMin: 29 }), ['short_break']);
});

test('hours that miss the rostered ones altogether are a concern', () => {
  const evening = { startAt: at('18:00'), endAt: at('22:00') };
  assert.ok(concerns(evening).includes('off_rota'));
});

test('a missing check-out is a concern', () => {
  assert.deepEqual(concerns({}, { checkOutAt: null }), ['no_check_out']);
});

test('a flag on both the timesheet and the attendance is named once', () => {
  assert.deepEqual(
    concerns({ flags: ['clock'] }, { flags: ['clock', 'outside'] }),
    ['clock', 'outside'],
  );
});

test('a forgotten check-out, signed as it stands, is a concern', () => {
  assert.deepEqual(
    concerns({ endAt: at('23:00') }, { checkOutAt: at('23:00') }),
    ['overtime'],
  );
});

test('coming early and leaving a little late is no concern', () => {
  const [startAt, endAt] = [at('08:30'), at('17:15')];
  assert.deepEqual(
    concerns({ startAt, endAt }, { checkInAt: startAt, checkOutAt: endAt }),
    [],
  );
});
