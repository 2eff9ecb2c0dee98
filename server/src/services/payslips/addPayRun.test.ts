import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { payRunTemplate } from '@rotalight/core/pay/payRuns';
import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { pdfOfSize } from '@rotalight/dev/testing/files';
import {
  addPayRun,
  anEmployee,
  aPayslipRow,
  payOf,
} from '@rotalight/dev/testing/pay';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

const sendCsv = ({ coordinator }, path, csv) =>
  coordinator.post(`/admin/pay-runs${path}`, csv, {
    'Content-Type': 'text/csv',
  });

const templateFor = worker =>
  payRunTemplate.replace('ana.silva@example.com', worker.email);

test('a worker sees their payslip’s period and amounts', async () => {
  const { agency, worker } = await anEmployee(server);
  await addPayRun(agency, [aPayslipRow(worker)]);
  const [{ periodStart, periodEnd, gross, deductions, net }] =
    await payOf(worker);
  assert.deepEqual(
    [periodStart, periodEnd, gross, deductions, net],
    ['2027-02-22', '2027-02-28', '478.50', '66.14', '412.36'],
  );
});

test('a payslip’s PDF is served to its worker, and not to a colleague', async () => {
  const { agency, worker } = await anEmployee(server);
  const colleague = await aWorker(agency);
  await addPayRun(
    agency,
    [aPayslipRow(worker), aPayslipRow(colleague)],
    pdfOfSize(64),
  );
  const path = `/files/${(await payOf(worker))[0].documentFileId}`;
  assert.deepEqual((await worker.get(path)).body, pdfOfSize(64));
  assert.equal((await colleague.get(path)).status, 404);
});

test('a worker is told of a new payslip', async () => {
  const { agency, worker } = await anEmployee(server);
  await addPayRun(agency, [aPayslipRow(worker)]);
  const { body } = await worker.get('/notifications');
  assert.equal(body.items[0].kind, 'payslip_added');
});

test('a tax refund makes deductions negative', async () => {
  const { agency, worker } = await anEmployee(server);
  await addPayRun(agency, [
    aPayslipRow(worker, { deductions: '-£21.50', net: '500' }),
  ]);
  assert.equal((await payOf(worker))[0].deductions, '-21.50');
});

test('one bad row stops the whole run', async () => {
  const { agency, worker } = await anEmployee(server);
  await addPayRun(agency, [
    aPayslipRow(worker),
    aPayslipRow({ email: 'nobody@example.com' }),
  ]);
  assert.deepEqual(await payOf(worker), []);
});

for (const [fault, cells, column] of [
  ['amounts that don’t add up', { net: '421.36' }, 'net'],
  ['an amount with three decimals', { gross: '478.500' }, 'gross'],
  ['a period that runs backwards', { periodEnd: '2027-02-21' }, 'periodEnd'],
  ['no file name', { file: '' }, 'file'],
]) {
  test(`a row with ${fault} is named, with its column`, async () => {
    const { agency, worker } = await anEmployee(server);
    const { body } = await addPayRun(agency, [aPayslipRow(worker, cells)]);
    assert.deepEqual(Object.keys(body.fields), [`Row 2, ${column}`]);
  });
}

test('another agency’s worker gets no payslip', async () => {
  const { worker } = await anEmployee(server);
  const { body } = await addPayRun(await anAgency(server), [
    aPayslipRow(worker),
  ]);
  assert.match(body.fields['Row 2, email'], /not one of your workers/);
});

test('one PDF can’t go to two workers', async () => {
  const { agency, worker } = await anEmployee(server);
  const { body } = await addPayRun(agency, [
    aPayslipRow(worker, { file: 'silva.pdf' }),
    aPayslipRow(await aWorker(agency), { file: 'Silva.PDF' }),
  ]);
  assert.deepEqual(body.fields, { 'Row 3, file': 'Row 2 has the same PDF.' });
});

test('a worker’s period can’t be in a run twice', async () => {
  const { agency, worker } = await anEmployee(server);
  const { body } = await addPayRun(agency, [
    aPayslipRow(worker),
    aPayslipRow(worker),
  ]);
  assert.deepEqual(Object.keys(body.fields), ['Row 3, email']);
});

test('a row whose PDF was never uploaded is named', async () => {
  const { agency, worker } = await anEmployee(server);
  const { body } = await sendCsv(
    agency,
    `?id=${randomUUID()}`,
    templateFor(worker),
  );
  assert.deepEqual(Object.keys(body.fields), ['Row 2, file']);
});

test('a photo is not a payslip', async () => {
  const { agency, worker } = await anEmployee(server);
  const { body } = await addPayRun(
    agency,
    [aPayslipRow(worker)],
    sampleFiles.jpeg().bytes,
  );
  assert.deepEqual(Object.keys(body.fields), ['Row 2, file']);
});

test('a run sent several times at once is added once', async () => {
  const { agency, worker } = await anEmployee(server);
  const rows = [aPayslipRow(worker)];
  const answers = await Promise.all(
    [1, 2, 3].map(() => addPayRun(agency, rows)),
  );
  assert.deepEqual(
    answers.map(({ body }) => body.created ?? body.code).sort(),
    [1, 'already_added', 'already_added'],
  );
});

test('a run that repeats part of an earlier one names those rows', async () => {
  const { agency, worker } = await anEmployee(server);
  await addPayRun(agency, [aPayslipRow(worker)]);
  const { body } = await addPayRun(agency, [
    aPayslipRow(await aWorker(agency)),
    aPayslipRow(worker),
  ]);
  assert.deepEqual(Object.keys(body.fields), ['Row 3, email']);
});

test('a spreadsheet’s CSV reads as the template does', async () => {
  const { agency, worker } = await anEmployee(server);
  const saved = [
    '\ufeffWeek 43;;;;;;',
    'PDF;E-mail;From;To;Gross Pay;Deductions;Net Pay',
    ';;;;;;',
    `ana-silva.pdf;${worker.email.toUpperCase()};21/01/2030;27/01/2030;478,5;66,14;£412,36`,
  ].join('\r\n');

  const clean = await sendCsv(agency, '/preview', templateFor(worker));

  assert.equal(clean.body.rows.length, 1);
  assert.deepEqual((await sendCsv(agency, '/preview', saved)).body.rows, [
    { ...clean.body.rows[0], rowNumber: 4 },
  ]);
});
