import type { Page } from '@rotalight/core/api/paging';
import type { InvoicePeriod } from '@rotalight/core/pay/invoices';
import { sumOf } from '@rotalight/core/pay/money';
import { fullName } from '@rotalight/core/staff/user';
import { addDays } from '@rotalight/core/time/dates';
import { wallClock } from '@rotalight/core/time/zone';
import type { Timesheet } from '@rotalight/core/timesheets/schemas';
import { recordFrom, type Client } from '../testing/client';
import {
  addPayRun,
  aPayslipRow,
  exportForPayroll,
  issueInvoice,
} from '../testing/pay';
import type { Cast } from './cast';
import { drawPayslip } from './payslip';

/** Whatever was approved after these is left to export and to invoice. */
const paidWeeks = [
  { endedDaysAgo: 24, deductions: '4.69' },
  { endedDaysAgo: 17, deductions: '19.05' },
  { endedDaysAgo: 10, deductions: '21.30' },
];

const dayOf = (instant: string | Date) =>
  wallClock(instant, 'Europe/London').date;

async function earnedIn({ from, to }: InvoicePeriod, worker: Client) {
  const { items } = await recordFrom<Page<Timesheet>>(
    worker.get('/timesheets'),
  );
  return sumOf(
    items
      .filter(({ startAt }) => dayOf(startAt) >= from && dayOf(startAt) <= to)
      .map(timesheet => timesheet.estimatedPay),
  );
}

async function addPayslip(cast: Cast, week: InvoicePeriod, deductions: string) {
  const gross = await earnedIn(week, cast.employee);
  const net = sumOf([gross, `-${deductions}`]);
  const pdf = await drawPayslip([
    ['Employee', fullName(cast.employee)],
    ['Period', `${week.from} to ${week.to}`],
    ['Gross pay', `£${gross}`],
    ['Tax, NI and pension', `£${deductions}`],
    ['Net pay', `£${net}`],
  ]);
  const row = aPayslipRow(cast.employee, {
    periodStart: week.from,
    periodEnd: week.to,
    gross,
    deductions,
    net,
  });
  await recordFrom(addPayRun(cast, [row], pdf));
}

export async function seedPay(cast: Cast) {
  for (const { endedDaysAgo, deductions } of paidWeeks) {
    const to = addDays(dayOf(new Date()), -endedDaysAgo);
    const week = { from: addDays(to, -6), to };
    await recordFrom(exportForPayroll(cast, 'timesheets', to));
    await addPayslip(cast, week, deductions);
    await recordFrom(issueInvoice(cast, cast.subcontractor, week));
  }
}
