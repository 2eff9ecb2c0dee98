import { MOST_FILE_BYTES } from '@rotalight/core/files/rules';
import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import { attach } from '@rotalight/dev/testing/attachments';
import { anOpenExpenseForm } from '@rotalight/dev/testing/expenseForm';
import { tap } from '@rotalight/dev/testing/gestures';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

test('a HEIC photo that the resizer fails on is uploaded as it is', async () => {
  const { phone, worker, fillIn, storedClaims } =
    await anOpenExpenseForm(server);
  phone.setResizerFails(true);
  await fillIn(sampleFiles.heic());
  await tap('Submit');
  await screen.findByText('Submitted');

  const [claim] = await storedClaims();
  const { type, body } = await worker.get(`/files/${claim.receiptFileId}`);
  expect(type).toBe('image/heic');
  expect([...body]).toEqual([...sampleFiles.heic().bytes]);
});

test.each([
  [
    'too large',
    sampleFiles.pdf(MOST_FILE_BYTES + 1),
    'This file is too large. The limit is 15 MB.',
  ],
  ['no PDF', sampleFiles.text(), 'Use a JPEG, PNG, HEIC or PDF file.'],
])('a file that is %s is refused in words', async (_, file, message) => {
  const { phone } = await anOpenExpenseForm(server);
  await attach(phone, file, 'Choose a PDF');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Remove/)).not.toBeOnTheScreen();
});

test('a denied camera says how to allow it', async () => {
  const { phone } = await anOpenExpenseForm(server);
  phone.setNextFilePick('denied');
  await tap('Add a photo or PDF');
  await tap('Take a photo');
  expect(await screen.findByText(/Allow the camera/)).toBeOnTheScreen();
});

test('an attached PDF can be looked at before it is sent', async () => {
  const { phone } = await anOpenExpenseForm(server);
  await attach(phone, sampleFiles.pdf(), 'Choose a PDF');
  await tap('Open document.pdf');
  await waitFor(() => expect(phone.viewedFiles).toHaveLength(1));
});
