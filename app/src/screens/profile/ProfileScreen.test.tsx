import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { aFile } from '@rotalight/dev/testing/files';
import { openFromMenu, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { anItem } from '@rotalight/dev/testing/profile';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();
const anywhere = { includeHiddenElements: true };
const someone = async (config?) => aWorker(await anAgency(server, config));
const itemsOf = async worker => (await worker.get('/profile')).body.items;

async function openProfileOf(worker) {
  const phone = await aPhoneOf(server, worker);
  await openFromMenu('Profile');
  return phone;
}

async function save() {
  await tap('Save');
  await screen.findByText('Saved');
}

test('a changed name reaches the menu as well as the profile', async () => {
  await openProfileOf(await someone());
  await tap('Edit details');
  await typeInto('Last name', 'Costa');
  await save();
  await waitFor(() =>
    expect(screen.getAllByText('Ana Costa', anywhere).length).toBe(2),
  );
});

test('terms that the agency changed are kept with the sign-in', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const phone = await aPhoneOf(server, worker);
  await agency.coordinator.patch(`/admin/staff/${worker.id}`, {
    employmentType: 'subcontractor',
  });

  phone.restart();

  await waitFor(async () => {
    const { user } = JSON.parse(await phone.device.keychain.read());
    expect(user.employmentType).toBe('subcontractor');
  });
});

test('a profile with an address, and no change, leaves the sign-in alone', async () => {
  const worker = await someone();
  await worker.put('/profile', {
    firstName: 'Ana',
    lastName: 'Costa',
    address: { line1: '1 Mill Lane', city: 'Leeds' },
  });
  const phone = await aPhoneOf(server, worker);
  const write = jest.spyOn(phone.device.keychain, 'write');

  await openFromMenu('Profile');
  await screen.findByText(/1 Mill Lane/);

  expect(write).not.toHaveBeenCalled();
});

test('a profile that was never opened is readable offline', async () => {
  const worker = await someone();
  await anItem(worker, { kind: 'language', title: 'Portuguese' });
  const phone = await aPhoneOf(server, worker);
  await waitFor(async () =>
    expect(JSON.stringify(await phone.device.storage.getUnder(''))).toContain(
      'Portuguese',
    ),
  );

  phone.setOnline(false);
  phone.restart();
  await openFromMenu('Profile');

  expect(await screen.findByText('Portuguese')).toBeOnTheScreen();
});

test('a change says that it needs a connection', async () => {
  const phone = await openProfileOf(await someone());
  await tap('Edit details');
  phone.setOnline(false);
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('a qualification is added with its level, date and file', async () => {
  const worker = await someone();
  const phone = await openProfileOf(worker);
  await tap(/^Qualifications/);
  await tap('Add a qualification');
  await typeInto('Qualification', 'Food hygiene');
  await typeInto('Level', '2');
  phone.setNextDatePick('2029-02-01');
  await tap('Valid until');
  phone.setNextFilePick(sampleFiles.pdf());
  await tap('Add a photo or PDF');
  await tap('Choose a PDF');
  await screen.findByText('document.pdf');
  await save();

  expect(await itemsOf(worker)).toMatchObject([
    {
      title: 'Food hygiene',
      level: '2',
      validTo: '2029-02-01',
      file: { mime: 'application/pdf' },
    },
  ]);
});

test('an edited item keeps its file', async () => {
  const worker = await someone();
  const { id: fileId } = await aFile(worker);
  await anItem(worker, { title: 'First aid', fileId });
  await openProfileOf(worker);
  await tap(/^Qualifications/);
  await tap('Edit First aid');
  await typeInto('Level', '3');
  await save();
  expect(await itemsOf(worker)).toMatchObject([{ level: '3', fileId }]);
});

test('a removed item leaves its list', async () => {
  const worker = await someone();
  await anItem(worker, { kind: 'skill', title: 'Welding' });
  await openProfileOf(worker);
  await tap(/^Skills/);
  await tap('Edit Welding');
  await tap('Remove Welding');
  await tap('Remove');
  expect(await screen.findByText('Nothing added yet')).toBeOnTheScreen();
});

test('the form uses the agency’s field names', async () => {
  await openProfileOf(await someone({ labels: { 'skill.level': 'Band' } }));
  await tap(/^Skills/);
  await tap('Add a skill');
  expect(await screen.findByLabelText('Band')).toBeOnTheScreen();
});
