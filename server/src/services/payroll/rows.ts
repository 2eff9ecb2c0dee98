import { estimatePay } from '@rotalight/core/shifts/pay';
import { wallClock } from '@rotalight/core/time/zone';
import { paidHours } from '@rotalight/core/timesheets/hours';
import type { Work } from '../pay/unpaidWork';
import type { Claim, Payee } from './rowQueries';

// Each key is a column's heading, which a payroll's import may rely on.

function payeeCells({ email, firstName, lastName }: Payee) {
  return { email, 'first name': firstName, 'last name': lastName };
}

export function timesheetRow(work: Work & Payee, currency: string) {
  return {
    ...payeeCells(work),
    date: work.date,
    start: wallClock(work.startAt, work.timeZone).time,
    end: wallClock(work.endAt, work.timeZone).time,
    break: work.breakMin,
    hours: paidHours(work),
    rate: work.payRate,
    'rate unit': work.rateUnit,
    pay: estimatePay(work),
    currency,
    site: work.siteName,
    role: work.role,
    id: work.id,
  };
}

export function expenseRow(claim: Claim & Payee) {
  return {
    ...payeeCells(claim),
    'employment type': claim.employmentType,
    date: claim.date,
    amount: claim.amount,
    currency: claim.currency,
    category: claim.category,
    description: claim.description,
    id: claim.id,
  };
}
