import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('an empty keychain reads as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.read()).toBeNull();
});

test('the secret stays on this phone and can be read while it is locked', async () => {
  setGenericPassword.mockResolvedValue({});

  await keychain.write('tokens');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('a refused write rejects', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.write('tokens')).rejects.toThrow('refused');
});
