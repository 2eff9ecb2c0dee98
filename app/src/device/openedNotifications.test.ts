import { createOpenedNotifications } from './openedNotifications';

const data = { shiftId: 'night' };

test('the launching notification reaches every listener added together', async () => {
  const opened = createOpenedNotifications();
  const [first, second] = [jest.fn(), jest.fn()];

  opened.announce(data);
  opened.subscribe(first);
  opened.subscribe(second);
  await Promise.resolve();

  expect(first.mock.calls).toEqual([[data]]);
  expect(second.mock.calls).toEqual([[data]]);
});

test('a notification that was heard is not repeated to a later listener', async () => {
  const opened = createOpenedNotifications();
  const later = jest.fn();

  opened.subscribe(jest.fn());
  opened.announce(data);
  opened.subscribe(later);
  await Promise.resolve();

  expect(later).not.toHaveBeenCalled();
});

test('a stopped listener hears nothing', () => {
  const opened = createOpenedNotifications();
  const listener = jest.fn();

  opened.subscribe(listener)();
  opened.announce(data);

  expect(listener).not.toHaveBeenCalled();
});
