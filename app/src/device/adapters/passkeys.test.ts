import { Passkey } from 'react-native-passkey';
import { passkeys } from './passkeys';

jest.mock('react-native-passkey', () => ({
  Passkey: { create: jest.fn(), get: jest.fn() },
}));

describe.each(['create', 'get'])('%s', call => {
  test('gives null when the worker cancels', async () => {
    Passkey[call].mockRejectedValue({ error: 'UserCancelled', message: '' });

    expect(await passkeys[call]({})).toBeNull();
  });

  test('rejects with the reason when it fails', async () => {
    Passkey[call].mockRejectedValue({
      error: 'RequestFailed',
      message: 'RP ID cannot be validated.',
    });

    await expect(passkeys[call]({})).rejects.toThrow('RP ID');
  });
});
