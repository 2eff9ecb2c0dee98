import type { Agency } from '@rotalight/core/agency/schemas';
import type { NewExport } from '@rotalight/core/pay/exports';
import type { CallerContext } from '../../context';
import type { Db } from '../../database/database';
import { mapInSlices } from '../../inSlices';
import { selectAgency } from '../agency/queries';
import { lockUnpaidWork } from '../pay/unpaidWork';
import { conflict } from '../refusals';
import { insertExport } from './queries';
import {
  selectExpensesToExport,
  selectTimesheetsToExport,
  updateExpensesExported,
  updateTimesheetsExported,
} from './rowQueries';
import { expenseRow, timesheetRow } from './rows';
import { toCsv } from './toCsv';

const markExported = {
  timesheets: updateTimesheetsExported,
  expenses: updateExpensesExported,
};

async function gatherRows(db: Db, agency: Agency, { kind, upTo }: NewExport) {
  if (kind === 'expenses') {
    const claims = await selectExpensesToExport(db, agency.id, upTo);
    return mapInSlices(claims, expenseRow);
  }
  const timesheets = await selectTimesheetsToExport(db, agency.id, upTo);
  return mapInSlices(timesheets, timesheet =>
    timesheetRow(timesheet, agency.currency),
  );
}

export function exportForPayroll(
  { db, clock, caller }: CallerContext,
  request: NewExport,
) {
  return db.transaction(async tx => {
    await lockUnpaidWork(tx, caller.agencyId);
    const agency = await selectAgency(tx, caller.agencyId);
    const rows = await gatherRows(tx, agency, request);
    if (rows.length === 0) {
      const message = `No approved ${request.kind} up to that date are left to export.`;
      throw conflict('nothing_to_export', message);
    }

    const content = {
      ...request,
      rowCount: rows.length,
      csv: await toCsv(rows),
    };
    const batch = await insertExport(tx, caller, content, clock.now());
    const ids = rows.map(row => row.id);
    await markExported[request.kind](tx, ids, batch.id);
    return batch;
  });
}
