import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import {
  addPayRun,
  anEmployee,
  aPayslip,
  aPayslipRow,
  payOf,
} from '@rotalight/dev/testing/pay';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

test('a worker’s pay pages from the latest period, whenever each was added', async () => {
  const { agency, worker } = await anEmployee(server);
  for (const periodEnd of ['2027-02-24', '2027-02-28', '2027-02-23']) {
    await addPayRun(agency, [aPayslipRow(worker, { periodEnd })]);
  }

  const { body: first } = await worker.get('/pay?limit=2');
  const { body: second } = await worker.get(`/pay?cursor=${first.nextCursor}`);

  assert.deepEqual(
    [...first.items, ...second.items].map(record => record.periodEnd),
    ['2027-02-28', '2027-02-24', '2027-02-23'],
  );
});

test('a worker doesn’t see a colleague’s pay', async () => {
  const { agency } = await aPayslip(server);
  assert.deepEqual(await payOf(await aWorker(agency)), []);
});

test('a coordinator finds payslips by part of a name', async () => {
  const { agency } = await aPayslip(server);
  const okafor = await aWorker(agency, { lastName: 'Okafor' });
  await addPayRun(agency, [aPayslipRow(okafor)]);
  const { body } = await agency.coordinator.get(
    '/admin/pay?kind=payslip&search=okaf',
  );
  assert.deepEqual(
    body.items.map(record => record.userId),
    [okafor.id],
  );
});

test('a coordinator doesn’t see another agency’s pay', async () => {
  await aPayslip(server);
  const { coordinator } = await anAgency(server);
  assert.deepEqual(
    (await coordinator.get('/admin/pay?kind=payslip')).body.items,
    [],
  );
});
