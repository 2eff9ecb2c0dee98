import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aSite, aWorker } from '@rotalight/dev/testing/builders';
import { recordFrom } from '@rotalight/dev/testing/client';
import { anExpense } from '@rotalight/dev/testing/expenses';
import {
  anApprovedDay,
  anApprovedExpense,
  anEmployee,
  anInvoice,
  aSubcontractor,
  exportForPayroll,
} from '@rotalight/dev/testing/pay';
import { aPastShift, signFor } from '@rotalight/dev/testing/timesheets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';
import { parse } from 'csv-parse/sync';

const server = useTestServer();

const download = ({ coordinator }, batch) =>
  coordinator.get(`/admin/payroll/exports/${batch.id}/csv`);

async function exportedRows(agency, kind, upTo?) {
  const batch = await recordFrom(exportForPayroll(agency, kind, upTo));
  const { text } = await download(agency, batch);
  return parse(text, { bom: true, columns: true });
}

const idsOf = records => records.map(record => record.id);

const changeEmployment = ({ coordinator }, worker, employmentType) =>
  recordFrom(
    coordinator.patch(`/admin/staff/${worker.id}`, { employmentType }),
  );

test('an approved timesheet is exported with its hours and pay', async () => {
  const { agency, worker } = await anEmployee(server);
  const { id } = await anApprovedDay(agency, worker);
  assert.deepEqual(await exportedRows(agency, 'timesheets'), [
    {
      email: worker.email,
      'first name': 'Ana',
      'last name': 'Silva',
      date: '2027-02-22',
      start: '09:00',
      end: '17:00',
      break: '30',
      hours: '7.50',
      rate: '18.00',
      'rate unit': 'hour',
      pay: '135.00',
      currency: 'GBP',
      site: 'Harbour House',
      role: 'Receptionist',
      id,
    },
  ]);
});

test('a timesheet that isn’t approved is not exported', async () => {
  const { agency, worker, shift } = await aPastShift(server);
  await signFor(worker, shift);
  const { body } = await exportForPayroll(agency, 'timesheets');
  assert.equal(body.code, 'nothing_to_export');
});

test('a subcontractor’s timesheet is not exported', async () => {
  const agency = await anAgency(server);
  await anApprovedDay(agency, await aSubcontractor(agency));
  assert.equal((await exportForPayroll(agency, 'timesheets')).status, 409);
});

test('another agency’s timesheet is not exported', async () => {
  const { agency, worker } = await anEmployee(server);
  await anApprovedDay(agency, worker);
  const other = await anAgency(server);
  assert.equal((await exportForPayroll(other, 'timesheets')).status, 409);
});

test('an old timesheet approved late is alone in the next export', async () => {
  const { agency, worker } = await anEmployee(server);
  await anApprovedDay(agency, worker, '2027-02-22');
  await exportForPayroll(agency, 'timesheets');
  const late = await anApprovedDay(agency, worker, '2027-01-04');
  assert.deepEqual(idsOf(await exportedRows(agency, 'timesheets')), [late.id]);
});

test('work after the export’s last day stays waiting', async () => {
  const { agency, worker } = await anEmployee(server);
  await anApprovedDay(agency, worker, '2027-02-21');
  await anApprovedDay(agency, worker, '2027-02-22');
  await exportForPayroll(agency, 'timesheets', '2027-02-21');
  const { body } = await agency.coordinator.get('/admin/payroll/waiting');
  assert.deepEqual(body, { timesheets: 1, expenses: 0 });
});

test('a subcontractor’s timesheet doesn’t count as waiting for payroll', async () => {
  const agency = await anAgency(server);
  const worker = await aSubcontractor(agency);
  await anApprovedDay(agency, worker);
  const { body } = await agency.coordinator.get('/admin/payroll/waiting');
  assert.equal(body.timesheets, 0);
});

test('of several exports at once, one takes the timesheet', async () => {
  const { agency, worker } = await anEmployee(server);
  await anApprovedDay(agency, worker);
  await Promise.all(
    [1, 2, 3].map(() => exportForPayroll(agency, 'timesheets')),
  );
  const { body } = await agency.coordinator.get('/admin/payroll/exports');
  assert.deepEqual(
    body.items.map(batch => batch.rowCount),
    [1],
  );
  assert.deepEqual(await server.errors(), []);
});

test('an export downloads unchanged after its worker is renamed', async () => {
  const { agency, worker } = await anEmployee(server);
  await anApprovedDay(agency, worker);
  const { body: batch } = await exportForPayroll(agency, 'timesheets');
  await recordFrom(
    worker.put('/profile', { firstName: 'Ana', lastName: 'Costa' }),
  );
  assert.match((await download(agency, batch)).text, /"Silva"/);
});

test('another agency’s export is a 404', async () => {
  const { agency, worker } = await anEmployee(server);
  await anApprovedDay(agency, worker);
  const { body: batch } = await exportForPayroll(agency, 'timesheets');
  assert.equal((await download(await anAgency(server), batch)).status, 404);
});

test('a subcontractor turned employee has only uninvoiced work exported', async () => {
  const { agency, worker } = await anInvoice(server);
  const left = await anApprovedDay(agency, worker, '2027-02-23');
  await changeEmployment(agency, worker, 'employee');
  assert.deepEqual(idsOf(await exportedRows(agency, 'timesheets')), [left.id]);
});

test('an employee turned subcontractor has only unexported work to invoice', async () => {
  const { agency, worker } = await anEmployee(server);
  await anApprovedDay(agency, worker, '2027-02-22');
  await exportForPayroll(agency, 'timesheets');
  await anApprovedDay(agency, worker, '2027-02-23');
  await changeEmployment(agency, worker, 'subcontractor');

  const { body } = await agency.coordinator.get('/admin/invoices/due');

  assert.deepEqual(
    body.items.map(due => [due.timesheetCount, due.firstDate]),
    [[1, '2027-02-23']],
  );
});

test('everyone’s approved expenses are exported, each in its own currency', async () => {
  const agency = await anAgency(server);
  const employee = await aWorker(agency, { lastName: 'Adams' });
  await anExpense(employee, { amount: '9.99' });
  await anApprovedExpense(agency, employee, {
    amount: '1.234',
    currency: 'JOD',
  });
  await anApprovedExpense(agency, await aSubcontractor(agency));

  const rows = await exportedRows(agency, 'expenses');

  assert.deepEqual(
    rows.map(row => `${row.amount} ${row.currency}`),
    ['1.234 JOD', '25.40 GBP'],
  );
});

test('an expense is exported once', async () => {
  const { agency, worker } = await anEmployee(server);
  await anApprovedExpense(agency, worker);
  await recordFrom(exportForPayroll(agency, 'expenses'));
  assert.equal((await exportForPayroll(agency, 'expenses')).status, 409);
});

test('no cell runs as a formula', async () => {
  const { agency, worker } = await anEmployee(server);
  const formulas = ['+1+1', '-1+1', '=1+1', '@SUM(A1)'];
  for (const description of formulas) {
    await anApprovedExpense(agency, worker, { description });
  }
  const rows = await exportedRows(agency, 'expenses');
  assert.deepEqual(
    rows.map(row => row.description).sort(),
    formulas.map(formula => `'${formula}`),
  );
});

test('commas, quotation marks and line breaks stay in their cell', async () => {
  const { agency, worker } = await anEmployee(server);
  const description = 'Taxi, "Łódź"\nand back';
  await anApprovedExpense(agency, worker, { description });
  const [row] = await exportedRows(agency, 'expenses');
  assert.equal(row.description, description);
});

test('a name made of digits keeps its leading zeros', async () => {
  const { agency, worker } = await anEmployee(server);
  const site = await aSite(agency, { name: '0042' });
  await anApprovedDay(agency, worker, '2027-02-22', { siteId: site.id });
  const [row] = await exportedRows(agency, 'timesheets');
  assert.equal(row.site, "'0042");
});
