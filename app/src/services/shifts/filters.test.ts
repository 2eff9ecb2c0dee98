import { toShiftQuery, withoutPastDate } from './filters';

test.each([
  ['Monday', '2027-03-01', '2027-03-06'],
  ['Saturday', '2027-03-06', '2027-03-06'],
  ['Sunday', '2027-03-07', '2027-03-07'],
])('on %s, the weekend is what is left of this one', (_day, today, from) => {
  expect(toShiftQuery({ period: 'weekend' }, today)).toEqual({
    from,
    to: '2027-03-07',
  });
});

test('a chosen date is dropped once it has gone by', () => {
  expect(
    withoutPastDate({ date: '2027-03-01', role: 'Chef' }, '2027-03-02'),
  ).toEqual({ role: 'Chef' });
});

test('the position is sent only with a distance', () => {
  expect(
    toShiftQuery({ position: { lat: 51.5, lng: 0 } }, '2027-03-01'),
  ).toEqual({});
});
