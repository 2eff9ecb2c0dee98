import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { openFromMenu, tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { aDocument, aVerifiedDocument } from '@rotalight/dev/testing/profile';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

async function openDocumentsOf(worker) {
  const phone = await aPhoneOf(server, worker);
  await openFromMenu('Profile');
  await tap(/^Right to work/);
  return phone;
}

async function openForm() {
  const phone = await openDocumentsOf(await aWorker(await anAgency(server)));
  await tap('Add a document');
  await tap('Type of document');
  await tap('Passport');
  return phone;
}

async function attach(phone, file) {
  phone.setNextFilePick(file);
  await tap('Add a photo or PDF');
  await tap('Choose a PDF');
}

async function beWarnedOfExpiry(expiresOn) {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  await aVerifiedDocument(agency, worker, { expiresOn });
  const phone = await aPhoneOf(server, worker);
  await screen.findByText('Expiring soon');
  return { agency, worker, phone };
}

test('acceptance 12: a 20 MB PDF is refused with a size message', async () => {
  await attach(await openForm(), sampleFiles.pdf(20 * 1_048_576));
  expect(
    await screen.findByText('This file is too large. The limit is 15 MB.'),
  ).toBeOnTheScreen();
});

test('a document that was sent shows as pending, with its expiry', async () => {
  const phone = await openForm();
  phone.setNextDatePick('2031-02-01');
  await tap('Expiry date');
  await attach(phone, sampleFiles.pdf());
  await screen.findByText('document.pdf');
  await tap('Send for checking');

  expect(await screen.findByText('Valid until 1 Feb 2031')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a document needs its file', async () => {
  await openForm();
  await tap('Send for checking');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Add a photo or PDF of the document.',
  );
});

test('a rejected document shows the reviewer’s note', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const { id } = await aDocument(worker);
  await agency.coordinator.post(`/admin/documents/${id}/review`, {
    decision: 'rejected',
    reason: 'Too blurred',
  });
  await openDocumentsOf(worker);
  expect(
    await screen.findByText('Your agency says: Too blurred'),
  ).toBeOnTheScreen();
});

test('Home warns of an expiry until a newer document is verified', async () => {
  const { agency, worker, phone } = await beWarnedOfExpiry('2027-03-31');
  phone.setForeground(false);
  await aVerifiedDocument(agency, worker, { expiresOn: '2030-03-31' });
  phone.setForeground(true);
  await waitFor(() =>
    expect(screen.queryByText('Expiring soon')).not.toBeOnTheScreen(),
  );
});

test('a document expires on a phone with no signal', async () => {
  const { phone } = await beWarnedOfExpiry('2027-03-01');
  phone.setOnline(false);
  phone.setOwnClock('2027-03-02T00:00:00.000Z');
  expect(await screen.findByText('Document expired')).toBeOnTheScreen();
});
