import Bugsnag from '@bugsnag/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  notify: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('with no key, Bugsnag is left alone', () => {
  createCrashReporter(false).report(new Error('Broken'));

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('with a key, an error is sent', () => {
  const error = new Error('Broken');

  createCrashReporter(true).report(error);

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

test("a thrown object's fields are not sent", () => {
  createCrashReporter(true).report({ accountNumber: '00120045' });

  expect(Bugsnag.notify).toHaveBeenCalledWith(new Error('[object Object]'));
});

test.each(['request', 'log'])('a report holds no %s breadcrumb', type => {
  createCrashReporter(true);

  expect(Bugsnag.start.mock.lastCall[0].onBreadcrumb({ type })).toBe(false);
});
