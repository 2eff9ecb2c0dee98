import { unreachable } from '@rotalight/core/api/ApiError';
import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import { createTestDevice } from '@rotalight/dev/standIns/testDevice';
import { keepAttachments, uploadNow } from './attachments';
import { pickAttachment } from './pickAttachment';

async function aPickedFile() {
  const { device, controls } = createTestDevice();
  controls.setNextFilePick(sampleFiles.pdf());
  const picked = await pickAttachment(device, 'choosePdf');
  return { files: device.files, controls, picked };
}

test('when one file can’t be kept, no copy of another is left behind', async () => {
  const { files, controls, picked } = await aPickedFile();
  const gone = { ...picked, id: 'gone', uri: 'file:///gone.pdf' };
  await expect(keepAttachments(files, [picked, gone])).rejects.toThrow();
  expect(controls.getKeptFiles()).toEqual([]);
});

test('a direct upload that fails leaves no copy behind', async () => {
  const { files, controls, picked } = await aPickedFile();
  const api = { upload: () => Promise.reject(unreachable()) };
  await expect(uploadNow(api, files, [picked])).rejects.toThrow(
    'could not be reached',
  );
  expect(controls.getKeptFiles()).toEqual([]);
});
