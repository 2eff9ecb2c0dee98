import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import { attach } from '@rotalight/dev/testing/attachments';
import { anAssignedShift } from '@rotalight/dev/testing/builders';
import { openFromMenu, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { aReportForm } from '@rotalight/dev/testing/reports';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

const redesign = {
  title: 'Accident',
  fields: [
    { key: 'hurt', label: 'Anyone hurt?', type: 'yesNo', required: true },
  ],
};

function untilCached(phone, text) {
  return waitFor(async () => {
    const cached = await phone.device.storage.getUnder('cache/');
    expect(JSON.stringify(cached)).toContain(text);
  });
}

async function aPhoneWithForm(design) {
  const { agency, worker, shift } = await anAssignedShift(server);
  const form = await aReportForm(agency, design);
  const phone = await aPhoneOf(server, worker);
  return {
    phone,
    shift,
    coordinator: agency.coordinator,
    formPath: `/admin/report-forms/${form.id}`,
    storedReports: async () => (await worker.get('/reports')).body.items,
  };
}

async function anOpenForm(design) {
  const given = await aPhoneWithForm(design);
  await openFromMenu('Reports');
  await tap('Incident');
  return given;
}

async function submit(status = 'Submitted') {
  await tap('Submit report');
  await screen.findByText(status);
}

test('a form is drawn from its fields, and sends an answer of each type', async () => {
  const { phone, storedReports } = await anOpenForm({
    fields: [
      { key: 'where', label: 'Where', type: 'shortText' },
      { key: 'what', label: 'What', type: 'longText' },
      { key: 'reading', label: 'Reading', type: 'number' },
      { key: 'when', label: 'When', type: 'date' },
      { key: 'hurt', label: 'Hurt', type: 'yesNo' },
      { key: 'risk', label: 'Risk', type: 'choice', options: ['Low', 'High'] },
    ],
  });
  await typeInto('Where (optional)', 'Cold store');
  await typeInto('What (optional)', 'The door stuck.');
  await typeInto('Reading (optional)', '-18,5');
  phone.setNextDatePick('2027-02-28');
  await tap('When (optional)');
  await tap('No', 'radio');
  await tap('Risk (optional)');
  await tap('High');
  await submit();

  const [report] = await storedReports();
  expect(report.answers).toEqual({
    where: 'Cold store',
    what: 'The door stuck.',
    reading: '-18.5',
    when: '2027-02-28',
    hurt: 'no',
    risk: 'High',
  });
});

test('a required question has to be answered', async () => {
  await anOpenForm();
  await tap('Submit report');
  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in.');
});

test('a report carries several attachments', async () => {
  const { phone, storedReports } = await anOpenForm();
  await typeInto('What happened?', 'A leak');
  await attach(phone);
  await attach(phone, sampleFiles.pdf(), 'Choose a PDF');
  await submit();
  expect(await storedReports()).toMatchObject([
    { files: [{ mime: 'image/jpeg' }, { mime: 'application/pdf' }] },
  ]);
});

test('a report begun on a shift is linked to it', async () => {
  const { shift, storedReports } = await aPhoneWithForm();
  await tap(/Receptionist/);
  await tap('Report');
  await tap('Incident');
  await typeInto('What happened?', 'A leak');
  await submit();
  expect(await storedReports()).toMatchObject([{ shiftId: shift.id }]);
});

test('a shift has no report button while the module is off', async () => {
  const { coordinator } = await aPhoneWithForm();
  await tap(/Receptionist/);
  await screen.findByRole('button', { name: 'Report' });
  await coordinator.patch('/admin/config', { enabledModules: [] });
  await waitFor(() =>
    expect(
      screen.queryByRole('button', { name: 'Report' }),
    ).not.toBeOnTheScreen(),
  );
});

test('a form that was never opened can be filled in with no signal', async () => {
  const { phone } = await aPhoneWithForm();
  await untilCached(phone, 'Incident');
  phone.setOnline(false);
  phone.restart();
  await openFromMenu('Reports');
  await tap('Incident');
  expect(await screen.findByLabelText('What happened?')).toBeOnTheScreen();
});

test('a report queued before its form was edited and withdrawn reads as it was filled in', async () => {
  const { phone, coordinator, formPath } = await anOpenForm();
  await typeInto('What happened?', 'A leak');
  phone.setOnline(false);
  await submit('Queued');
  await coordinator.put(formPath, redesign);
  await coordinator.patch(formPath, { isWithdrawn: true });
  phone.setOnline(true);
  await tap('Submitted');

  expect(await screen.findByText('What happened?')).toBeOnTheScreen();
  expect(screen.getByText('A leak')).toBeOnTheScreen();
});

test('an open form keeps its questions when the agency edits it', async () => {
  const { phone, coordinator, formPath } = await anOpenForm();
  await typeInto('What happened?', 'A leak');
  phone.setOnline(false);
  await coordinator.put(formPath, redesign);
  phone.setOnline(true);
  await untilCached(phone, 'Accident');
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('A leak');
});

test('a refused report opens filled in, and is replaced once mended', async () => {
  const { phone, storedReports } = await anOpenForm();
  await typeInto('What happened?', 'A leak');
  await attach(phone);
  phone.setOnline(false);
  await submit('Queued');
  phone.network.sabotage(call => call === 'POST /files' && 'lostRequest');
  await phone.device.files.remove(phone.getKeptFiles()[0]);
  phone.setOnline(true);

  await tap('Not accepted');
  await tap('Remove Attachment 1');
  await submit();

  expect(screen.queryByText('Not accepted')).not.toBeOnTheScreen();
  expect(await storedReports()).toMatchObject([
    { answers: { what: 'A leak' } },
  ]);
});
