import { randomUUID } from 'node:crypto';
import type { ConfigChange } from '@rotalight/core/agency/schemas';
import type { Page } from '@rotalight/core/api/paging';
import type { NewExpense } from '@rotalight/core/expenses/schemas';
import type { NewExport } from '@rotalight/core/pay/exports';
import type { InvoicePeriod } from '@rotalight/core/pay/invoices';
import { payslipFileId } from '@rotalight/core/pay/payRuns';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import type { PersonalDetails } from '@rotalight/core/profile/schemas';
import type { NewShift } from '@rotalight/core/shifts/schemas';
import type { Timesheet } from '@rotalight/core/timesheets/schemas';
import { anAgency, aShift, aWorker, type TestAgency } from './builders';
import { recordFrom, type Client } from './client';
import { anExpense } from './expenses';
import { pdfOfSize, upload } from './files';
import type { TestServer } from './TestServer';
import { approve, signFor, workingDay } from './timesheets';

type Office = Pick<TestAgency, 'coordinator'>;

export function anInvoicingAgency(server: TestServer, config?: ConfigChange) {
  return anAgency(server, {
    invoiceAddress: '20 Dock Street\nLondon',
    ...config,
  });
}

/** A new agency with one employee. */
export async function anEmployee(server: TestServer) {
  const agency = await anAgency(server);
  return { agency, worker: await aWorker(agency) };
}

/** With an address and no VAT number. */
export async function aSubcontractor(
  agency: TestAgency,
  details?: Partial<PersonalDetails>,
) {
  const worker = await aWorker(agency, { employmentType: 'subcontractor' });
  await recordFrom(
    worker.put('/profile', {
      firstName: worker.firstName,
      lastName: worker.lastName,
      address: { line1: '4 Elm Road', city: 'Leeds', postcode: 'LS1 1AA' },
      ...details,
    }),
  );
  return worker;
}

/** 7.5 hours at 18.00, which is 135.00. */
export async function anApprovedDay(
  agency: TestAgency,
  worker: Client,
  date = '2027-02-22',
  terms?: Partial<NewShift>,
) {
  const shift = await aShift(agency, {
    ...workingDay(date),
    payRate: '18.00',
    assigneeId: worker.id,
    ...terms,
  });
  const timesheet = await signFor(worker, shift, { breakMin: 30 });
  return recordFrom<Timesheet>(approve(agency, timesheet));
}

export async function anApprovedExpense(
  { coordinator }: Office,
  worker: Client,
  details?: Partial<NewExpense>,
) {
  const { id } = await anExpense(worker, details);
  await recordFrom(
    coordinator.post(`/admin/expenses/${id}/review`, { decision: 'approved' }),
  );
}

export function issueInvoice(
  { coordinator }: Office,
  worker: Client,
  period: InvoicePeriod = { from: '2027-02-01', to: '2027-02-28' },
) {
  return coordinator.post('/admin/invoices', { userId: worker.id, ...period });
}

/** A new agency whose one subcontractor has an invoice for one day. */
export async function anInvoice(
  server: TestServer,
  details?: Partial<PersonalDetails>,
) {
  const agency = await anInvoicingAgency(server);
  const worker = await aSubcontractor(agency, details);
  await anApprovedDay(agency, worker);
  const invoice = await recordFrom<PayRecord>(issueInvoice(agency, worker));
  return { agency, worker, invoice };
}

export function exportForPayroll(
  { coordinator }: Office,
  kind: NewExport['kind'],
  upTo = '2027-02-28',
) {
  return coordinator.post('/admin/payroll/exports', { kind, upTo });
}

/** A row of a pay run's CSV, by column. */
export function aPayslipRow(
  { email }: { email: string },
  cells?: Record<string, string>,
) {
  return {
    email,
    periodStart: '2027-02-22',
    periodEnd: '2027-02-28',
    gross: '478.50',
    deductions: '66.14',
    net: '412.36',
    file: `${randomUUID()}.pdf`,
    ...cells,
  };
}

/** Uploads a PDF for each row, and then sends the rows as a CSV. */
export async function addPayRun(
  { coordinator }: Office,
  rows: ReturnType<typeof aPayslipRow>[],
  pdf: Uint8Array = pdfOfSize(100),
) {
  const id = randomUUID();
  for (const { file } of rows) {
    await recordFrom(upload(coordinator, pdf, payslipFileId(id, file)));
  }
  const lines = [Object.keys(rows[0] ?? {}), ...rows.map(Object.values)];
  return coordinator.post(`/admin/pay-runs?id=${id}`, lines.join('\n'), {
    'Content-Type': 'text/csv',
  });
}

export async function payOf(worker: Client) {
  return (await recordFrom<Page<PayRecord>>(worker.get('/pay'))).items;
}

/** A new agency whose one employee has one payslip. */
export async function aPayslip(server: TestServer) {
  const { agency, worker } = await anEmployee(server);
  await recordFrom(addPayRun(agency, [aPayslipRow(worker)]));
  const [payslip] = await payOf(worker);
  return { agency, worker, payslip };
}
