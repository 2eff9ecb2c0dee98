import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('a prefix reads its own values and no others', async () => {
  await storage.set('outbox/ada/1', 'check-in');
  await storage.set('outbox/ben/1', 'expense');

  expect(await storage.getUnder('outbox/ada/')).toEqual({
    'outbox/ada/1': 'check-in',
  });
});
