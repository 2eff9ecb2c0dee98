import { randomUUID } from 'node:crypto';
import { payslipFileId } from '@rotalight/core/pay/payRuns';
import { aShift } from '../builders';
import { recordFrom } from '../client';
import { aClaim, anExpense } from '../expenses';
import { pdfOfSize, upload } from '../files';
import {
  addPayRun,
  anApprovedDay,
  anApprovedExpense,
  aPayslipRow,
  exportForPayroll,
} from '../pay';
import { aTimesheet, signFor, workingDay } from '../timesheets';
import {
  counting,
  firstIn,
  listing,
  naming,
  review,
  type Examples,
} from './call';
import { heldShift } from './rota';
import type { Scene } from './scene';

const pastShift = (scene: Scene) =>
  aShift(scene, { ...workingDay('2027-02-28'), assigneeId: scene.worker.id });
const timesheet = async (scene: Scene) =>
  signFor(scene.worker, await pastShift(scene));
const expense = ({ worker }: Scene) => anExpense(worker);
const approvedExpense = (scene: Scene) =>
  anApprovedExpense(scene, scene.worker);

async function payslip(scene: Scene) {
  await recordFrom(addPayRun(scene, [aPayslipRow(scene.worker)]));
  return firstIn(scene.worker, '/pay');
}

async function payrollExport(scene: Scene) {
  await approvedExpense(scene);
  return recordFrom<{ id: string }>(exportForPayroll(scene, 'expenses'));
}

async function workerToInvoice(scene: Scene) {
  const { coordinator, worker } = scene;
  const address = { line1: '4 Elm Road', city: 'Leeds', postcode: 'LS1 1AA' };
  await recordFrom(
    coordinator.patch('/admin/config', { invoiceAddress: '20 Dock Street' }),
  );
  await recordFrom(
    coordinator.patch(`/admin/staff/${worker.id}`, {
      employmentType: 'subcontractor',
    }),
  );
  await recordFrom(
    worker.put('/profile', { firstName: 'Ana', lastName: 'Silva', address }),
  );
  await anApprovedDay(scene, worker);
  return worker;
}

export const moneyCalls: Examples = {
  'GET /timesheets': async scene => {
    const { id, shiftId } = await timesheet(scene);
    return { query: { shiftId }, shows: id };
  },
  'GET /timesheets/unsigned': listing(pastShift),
  'POST /timesheets': async scene => ({
    body: aTimesheet(await pastShift(scene), { notes: 'A quiet day.' }),
  }),
  'GET /admin/timesheets': listing(timesheet),
  'POST /admin/timesheets/approve': async scene => ({
    body: { ids: [(await timesheet(scene)).id] },
    lenientFields: ['body.ids.0'],
  }),
  'POST /admin/timesheets/:id/review': naming(timesheet, review),

  'POST /expenses': async scene => ({
    body: await aClaim(scene.worker, { shiftId: (await heldShift(scene)).id }),
  }),
  'GET /expenses': listing(expense),
  'GET /expenses/:id': naming(expense),
  'GET /admin/expenses': listing(expense),
  'POST /admin/expenses/:id/review': naming(expense, review),

  'GET /pay': listing(payslip),
  'GET /admin/pay': listing(payslip, { query: { kind: 'payslip' } }),
  'DELETE /admin/payslips/:id': naming(payslip),
  'POST /admin/pay-runs/preview': ({ worker }) => ({
    csvRow: aPayslipRow(worker),
    shows: worker.id,
  }),
  'POST /admin/pay-runs': async ({ coordinator, worker }) => {
    const id = randomUUID();
    const csvRow = aPayslipRow(worker);
    await recordFrom(
      upload(coordinator, pdfOfSize(100), payslipFileId(id, csvRow.file)),
    );
    return { query: { id }, csvRow };
  },
  'GET /admin/invoices/due': listing(workerToInvoice),
  'POST /admin/invoices': async scene => ({
    body: {
      userId: (await workerToInvoice(scene)).id,
      from: '2027-02-01',
      to: '2027-02-28',
    },
  }),

  'GET /admin/payroll/waiting': counting(approvedExpense),
  'GET /admin/payroll/exports': listing(payrollExport),
  'POST /admin/payroll/exports': async scene => {
    await approvedExpense(scene);
    return { body: { kind: 'expenses', upTo: '2027-02-28' } };
  },
  'GET /admin/payroll/exports/:id/csv': naming(payrollExport),
  'POST /admin/payroll/exports/:id/paid': naming(payrollExport),
};
