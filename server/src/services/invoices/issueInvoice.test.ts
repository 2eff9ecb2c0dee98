import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  anAgency,
  aShift,
  aSite,
  aWorker,
} from '@rotalight/dev/testing/builders';
import {
  anApprovedDay,
  anInvoice,
  anInvoicingAgency,
  aSubcontractor,
  issueInvoice,
} from '@rotalight/dev/testing/pay';
import { signFor, workingDay } from '@rotalight/dev/testing/timesheets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function someoneWhoWorked(agency, days = ['22'], details = {}) {
  const worker = await aSubcontractor(agency, details);
  for (const day of days) await anApprovedDay(agency, worker, `2027-02-${day}`);
  return worker;
}

const week = ['22', '23', '24', '25', '26'];
const registered = { vatNumber: 'GB 123 4567 89' };
const totalsOf = ({ body }) => [body.gross, body.vat, body.net];

test('37.5 hours at 18.00 is 675.00', async () => {
  const agency = await anInvoicingAgency(server);
  const answer = await issueInvoice(
    agency,
    await someoneWhoWorked(agency, week),
  );
  assert.deepEqual(totalsOf(answer), ['675.00', null, '675.00']);
});

test('with a VAT number, 675.00 becomes 810.00', async () => {
  const agency = await anInvoicingAgency(server);
  const worker = await someoneWhoWorked(agency, week, registered);
  const answer = await issueInvoice(agency, worker);
  assert.deepEqual(totalsOf(answer), ['675.00', '135.00', '810.00']);
});

test('VAT is at the agency’s rate', async () => {
  const agency = await anInvoicingAgency(server, { vatPercent: '7.7' });
  const worker = await someoneWhoWorked(agency, ['22'], registered);
  assert.equal((await issueInvoice(agency, worker)).body.vat, '10.40');
});

test('a timesheet that isn’t approved is not invoiced', async () => {
  const agency = await anInvoicingAgency(server);
  const worker = await aSubcontractor(agency);
  const terms = { ...workingDay('2027-02-22'), assigneeId: worker.id };
  await signFor(worker, await aShift(agency, terms));
  assert.equal(
    (await issueInvoice(agency, worker)).body.code,
    'nothing_to_invoice',
  );
});

test('work outside the period stays due', async () => {
  const agency = await anInvoicingAgency(server);
  const worker = await someoneWhoWorked(agency, ['21', '22', '23', '24']);
  await issueInvoice(agency, worker, { from: '2027-02-22', to: '2027-02-23' });

  const { body } = await agency.coordinator.get('/admin/invoices/due');

  assert.deepEqual(
    body.items.map(due => [due.firstDate, due.lastDate, due.gross]),
    [['2027-02-21', '2027-02-24', '270.00']],
  );
});

test('a shift belongs to the day on which it began at its site', async () => {
  const agency = await anInvoicingAgency(server);
  const worker = await aSubcontractor(agency);
  await anApprovedDay(agency, worker, '2027-01-31', {
    siteId: (await aSite(agency, { timeZone: 'Pacific/Auckland' })).id,
    startAt: '2027-01-31T12:00:00Z',
  });
  assert.equal((await issueInvoice(agency, worker)).status, 200);
});

test('of several clicks at once, one issues the invoice', async () => {
  const agency = await anInvoicingAgency(server);
  const worker = await someoneWhoWorked(agency);
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() => issueInvoice(agency, worker)),
  );
  assert.deepEqual(
    answers.map(answer => answer.status).sort(),
    [200, 409, 409, 409],
  );
});

test('invoices issued at once, among refusals, are numbered without a gap', async () => {
  const agency = await anInvoicingAgency(server, { invoicePrefix: 'SB/' });
  const workers = await Promise.all(
    [['22'], [], ['22'], [], ['22']].map(days =>
      someoneWhoWorked(agency, days),
    ),
  );
  const answers = await Promise.all(
    workers.map(worker => issueInvoice(agency, worker)),
  );
  assert.deepEqual(
    answers.flatMap(({ body }) => body.invoiceNumber ?? []).sort(),
    ['SB/00001', 'SB/00002', 'SB/00003'],
  );
});

test('each agency numbers its own invoices', async () => {
  await anInvoice(server);
  const { invoice } = await anInvoice(server);
  assert.equal(invoice.invoiceNumber, 'INV-00001');
});

test('a subcontractor with no address gets no invoice', async () => {
  const agency = await anInvoicingAgency(server);
  const worker = await someoneWhoWorked(agency, ['22'], { address: null });
  assert.equal(
    (await issueInvoice(agency, worker)).body.code,
    'no_supplier_address',
  );
});

test('an agency with no invoice address issues none', async () => {
  const agency = await anAgency(server);
  const worker = await someoneWhoWorked(agency);
  assert.equal(
    (await issueInvoice(agency, worker)).body.code,
    'no_agency_address',
  );
});

test('an employee gets no invoice', async () => {
  const agency = await anInvoicingAgency(server);
  const worker = await aWorker(agency);
  await anApprovedDay(agency, worker);
  assert.equal((await issueInvoice(agency, worker)).status, 404);
});

test('another agency’s subcontractor is a 404', async () => {
  const worker = await someoneWhoWorked(await anInvoicingAgency(server));
  const other = await anInvoicingAgency(server);
  assert.equal((await issueInvoice(other, worker)).status, 404);
});

test('the subcontractor is told of a new invoice', async () => {
  const { worker } = await anInvoice(server);
  const [newest] = (await worker.get('/notifications')).body.items;
  assert.deepEqual(
    [newest.kind, newest.summary],
    ['invoice_issued', 'INV-00001, 1 Feb – 28 Feb 2027'],
  );
});

test('an issued PDF stays the same when both parties’ details change', async () => {
  const { agency, worker, invoice } = await anInvoice(server, registered);
  const download = () => worker.get(`/files/${invoice.documentFileId}`);
  const before = await download();

  await worker.put('/profile', { firstName: 'Ana', lastName: 'Costa' });
  await agency.coordinator.patch('/admin/config', { vatPercent: '5' });

  assert.equal(before.type, 'application/pdf');
  assert.deepEqual((await download()).body, before.body);
});

for (const [change, statement] of [
  ['changed', `update pay_records set invoice_number = 'X' where id = $1`],
  ['deleted', 'delete from pay_records where id = $1'],
  [
    'parted from a timesheet',
    'update timesheets set invoice_id = null where invoice_id = $1',
  ],
]) {
  test(`the database lets no invoice be ${change}`, async () => {
    const { invoice } = await anInvoice(server);
    await assert.rejects(server.query(statement, [invoice.id]), /is final/);
  });
}
