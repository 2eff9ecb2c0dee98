import { gatherEntries, isToSign } from './entries';

const NOW = new Date('2027-03-10T12:00:00Z');

function shiftOn(date) {
  const times = {
    startAt: `${date}T09:00:00.000Z`,
    endAt: `${date}T17:00:00.000Z`,
  };
  return { id: date, status: 'assigned', attendance: null, ...times };
}

function toSign(sources) {
  const nothing = { sent: [], hasEarlierSent: false, unsigned: [], writes: [] };
  return gatherEntries({ ...nothing, ...sources }, NOW)
    .filter(entry => isToSign(entry, NOW))
    .map(entry => entry.id);
}

test('a shift is to sign once it is over, and not while it runs', () => {
  const myShifts = [shiftOn('2027-03-09'), shiftOn('2027-03-10')];
  expect(toSign({ myShifts })).toEqual(['2027-03-09']);
});

test('a cancelled shift that was not worked is not to sign', () => {
  const myShifts = [{ ...shiftOn('2027-03-09'), status: 'cancelled' }];
  expect(toSign({ myShifts })).toEqual([]);
});

test('a shift from before the fetched timesheets is not taken for unsigned', () => {
  const shift = shiftOn('2027-03-05');
  const sent = [
    { shift, shiftId: shift.id, startAt: shift.startAt, status: 'approved' },
  ];
  const myShifts = [shiftOn('2027-03-04'), shift, shiftOn('2027-03-06')];
  expect(toSign({ sent, hasEarlierSent: true, myShifts })).toEqual([
    '2027-03-06',
  ]);
});

test('a queued timesheet counts as signed, and a refused one doesn’t', () => {
  const myShifts = [shiftOn('2027-03-08'), shiftOn('2027-03-09')];
  const writes = [
    { body: { shiftId: '2027-03-08' }, refusal: null },
    { body: { shiftId: '2027-03-09' }, refusal: { code: 'invalid' } },
  ];
  expect(toSign({ myShifts, writes })).toEqual(['2027-03-09']);
});
