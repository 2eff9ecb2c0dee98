import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency } from '@rotalight/dev/testing/builders';
import {
  addPayRun,
  anInvoice,
  aPayslip,
  aPayslipRow,
  payOf,
} from '@rotalight/dev/testing/pay';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

const remove = ({ coordinator }, record) =>
  coordinator.delete(`/admin/payslips/${record.id}`);

test('a worker loses a removed payslip and its PDF', async () => {
  const { agency, worker, payslip } = await aPayslip(server);
  await remove(agency, payslip);
  assert.deepEqual(await payOf(worker), []);
  assert.equal(
    (await worker.get(`/files/${payslip.documentFileId}`)).status,
    404,
  );
});

test('a removed payslip’s period can be added again', async () => {
  const { agency, worker, payslip } = await aPayslip(server);
  await remove(agency, payslip);
  const { body } = await addPayRun(agency, [aPayslipRow(worker)]);
  assert.deepEqual(body, { created: 1 });
});

test('another agency’s payslip is a 404', async () => {
  const { payslip } = await aPayslip(server);
  assert.equal((await remove(await anAgency(server), payslip)).status, 404);
});

test('an invoice can’t be removed as a payslip', async () => {
  const { agency, invoice } = await anInvoice(server);
  assert.equal((await remove(agency, invoice)).status, 404);
});
