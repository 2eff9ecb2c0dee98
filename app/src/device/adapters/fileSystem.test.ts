import * as fs from '@dr.pogodin/react-native-fs';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const download = (fileName = 'Payslip.pdf') =>
  fileSystem.download({ url: 'https://example.com/1', headers: {}, fileName });

const answerWith = statusCode =>
  fs.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode }) });

beforeEach(() => jest.clearAllMocks());

test("a file's first bytes keep their high bits", async () => {
  fs.stat.mockResolvedValue({ size: 3 });
  fs.read.mockResolvedValue('\xff\xd8\xff');

  const { firstBytes } = await fileSystem.inspect('file:///tmp/1.jpg');

  expect([...firstBytes]).toEqual([0xff, 0xd8, 0xff]);
});

test('an empty file is measured without being read', async () => {
  fs.stat.mockResolvedValue({ size: 0 });

  expect((await fileSystem.inspect('file:///tmp/1.pdf')).sizeBytes).toBe(0);
  expect(fs.read).not.toHaveBeenCalled();
});

test("a picker's uri is decoded before its file is copied", async () => {
  await fileSystem.keep('file:///tmp/My%20receipt.jpg', '1.jpg');

  expect(fs.copyFile.mock.lastCall[0]).toBe('/tmp/My receipt.jpg');
});

test("a kept path leaves out the app's folder, which moves", async () => {
  expect(await fileSystem.keep('file:///tmp/a.jpg', '1.jpg')).toBe('1.jpg');
});

test('a kept file is uploaded from where it was copied to', async () => {
  const keptPath = await fileSystem.keep('file:///tmp/a.jpg', '1.jpg');

  expect(fileSystem.toFormPart(keptPath, 'image/jpeg').uri).toBe(
    `file://${fs.copyFile.mock.lastCall[1]}`,
  );
});

test('removing a file that has gone does nothing', async () => {
  fs.exists.mockResolvedValue(false);

  await fileSystem.remove('1.jpg');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test('a name with a slash in it stays in the downloads folder', async () => {
  answerWith(200);

  expect(await download('Invoice 2027/04.pdf')).toEqual({
    status: 200,
    uri: 'file:///cache/downloads/Invoice%202027-04.pdf',
  });
});

test('a refused download gives its status and no file', async () => {
  answerWith(401);

  expect(await download()).toEqual({ status: 401, uri: null });
});

test('a broken download that iOS leaves hanging rejects', async () => {
  fs.downloadFile.mockImplementation(({ resumable }) => ({
    promise: new Promise(() => resumable()),
  }));

  await expect(download()).rejects.toThrow('interrupted');
});
