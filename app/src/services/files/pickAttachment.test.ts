import { MOST_FILE_BYTES } from '@rotalight/core/files/rules';
import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import { createTestDevice } from '@rotalight/dev/standIns/testDevice';
import { pickAttachment } from './pickAttachment';

function pick(source, file) {
  const { device, controls } = createTestDevice();
  controls.setNextFilePick(file);
  return pickAttachment(device, source);
}

test('a photo is compressed first and measured after', async () => {
  const photo = await pick(
    'choosePhoto',
    sampleFiles.heic(MOST_FILE_BYTES + 1),
  );
  expect(photo.mime).toBe('image/jpeg');
});

test('a PDF of exactly 15 MB is taken', async () => {
  const pdf = await pick('choosePdf', sampleFiles.pdf(MOST_FILE_BYTES));
  expect(pdf.mime).toBe('application/pdf');
});

test('a file’s type comes from its bytes, and not its name', async () => {
  const misnamed = { ...sampleFiles.jpeg(), name: 'scan.pdf' };
  expect((await pick('choosePdf', misnamed)).mime).toBe('image/jpeg');
});

test('a cancelled picker gives nothing', async () => {
  expect(await pick('takePhoto', 'cancelled')).toBeNull();
});
