import type { Agency } from '@rotalight/core/agency/schemas';
import { email, shortText } from '@rotalight/core/api/fields';
import { decimalsIn } from '@rotalight/core/pay/money';
import { comparableName, type PayRunRow } from '@rotalight/core/pay/payRuns';
import Big from 'big.js';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { amountCell, cell } from '../imports/cells';
import { dateCell } from '../imports/dateCell';
import { openCsv } from '../imports/openCsv';
import { invalidFields } from '../refusals';
import { selectUsersByEmail } from '../staff/queries';

const aliases = {
  email: ['email address', 'worker email', 'employee email'],
  periodStart: ['start', 'start date', 'from', 'period from'],
  periodEnd: ['end', 'end date', 'to', 'period to'],
  gross: ['gross pay', 'total gross'],
  deductions: ['total deductions'],
  net: ['net pay'],
  file: ['file name', 'pdf', 'payslip'],
};

const MINUS = /(?<=^\D*)[-−]/;

function cellsFor(agency: Agency) {
  const date = dateCell(agency.locale);
  const amount = amountCell(agency);
  // A tax refund can make deductions negative.
  const signedAmount = cell(typed => {
    const size = amount.safeParse(typed.replace(MINUS, '')).data;
    return size && MINUS.test(typed) ? `-${size}` : size;
  }, `should be an amount in ${agency.currency}, with a minus sign for a refund.`);

  return z.object({
    email,
    periodStart: date,
    periodEnd: date,
    gross: amount,
    deductions: signedAmount,
    net: amount,
    file: shortText,
  });
}

function checkPeriod({ periodStart, periodEnd }: PayRunRow) {
  if (periodEnd >= periodStart) return;
  throw invalidFields({ periodEnd: 'The period ends before it starts.' });
}

function checkNet({ gross, deductions, net }: PayRunRow) {
  const expected = new Big(gross).minus(deductions);
  if (expected.eq(net)) return;
  throw invalidFields({
    net: `Gross less deductions is ${expected.toFixed(decimalsIn(net))}, not ${net}.`,
  });
}

/** A check that refuses a row whose key an earlier row had. */
function refuseRepeats(
  column: string,
  what: string,
  keyOf: (row: PayRunRow) => string,
) {
  const firstRows = new Map<string, number>();
  return (row: PayRunRow) => {
    const first = firstRows.get(keyOf(row));
    if (first) {
      throw invalidFields({ [column]: `Row ${first} has the same ${what}.` });
    }
    firstRows.set(keyOf(row), row.rowNumber);
  };
}

export async function parsePayRun(
  db: Db,
  agency: Agency,
  csv: string,
): Promise<PayRunRow[]> {
  const checks = [
    checkPeriod,
    checkNet,
    refuseRepeats('email', 'worker and period', row =>
      [row.userId, row.periodStart, row.periodEnd].join(),
    ),
    // Or one worker would be sent another's payslip.
    refuseRepeats('file', 'PDF', row => comparableName(row.fileName)),
  ];
  const { typedIn, read } = await openCsv(csv, {
    cells: cellsFor(agency),
    aliases,
  });
  const users = await selectUsersByEmail(db, agency.id, typedIn('email'));

  return read(({ email, file: fileName, ...periodAndAmounts }, rowNumber) => {
    // Somebody suspended, or no longer an employee, may be owed a last payslip.
    const worker = users.get(email);
    if (worker?.role !== 'staff') {
      throw invalidFields({ email: `"${email}" is not one of your workers.` });
    }
    const row = { rowNumber, userId: worker.id, ...periodAndAmounts, fileName };
    for (const check of checks) check(row);
    return row;
  });
}
