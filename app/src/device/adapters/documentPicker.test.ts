import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { choosePdf } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf' },
}));

beforeEach(() => {
  pick.mockResolvedValue([{ uri: 'content://drive/7', name: 'My visa.pdf' }]);
});

test('a chosen PDF is a local copy that keeps its name', async () => {
  const localUri = 'file:///cache/1/document.pdf';
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);

  expect(await choosePdf()).toEqual({
    status: 'picked',
    uri: localUri,
    name: 'My visa.pdf',
  });
});

test('closing the picker is not an error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await choosePdf()).toEqual({ status: 'cancelled' });
});

test('a failed copy rejects, though the library resolves', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);

  await expect(choosePdf()).rejects.toThrow('No space');
});
