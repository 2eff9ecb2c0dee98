import type { PayRunRow } from '@rotalight/core/pay/payRuns';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import sql from 'sql-template-tag';
import type { Db } from '../../database/database';
import { payRecordColumns } from '../pay/columns';

export type NewPayslip = PayRunRow & { fileId: string };

function given(rows: PayRunRow[]) {
  return sql`
    json_to_recordset(${JSON.stringify(rows)}) as given ("rowNumber" integer,
      "userId" uuid, "periodStart" date, "periodEnd" date, gross numeric,
      deductions numeric, net numeric, "fileId" uuid)`;
}

/** The rows whose worker has a payslip for that period already. */
export function selectAlreadyAdded(db: Db, rows: PayRunRow[]) {
  return db.many<Pick<PayRunRow, 'rowNumber'>>(sql`
    select "rowNumber" from ${given(rows)}
      join pay_records on kind = 'payslip' and user_id = "userId"
        and period_start = "periodStart" and period_end = "periodEnd"
    order by "rowNumber"`);
}

export function insertPayslips(
  db: Db,
  agencyId: string,
  payslips: NewPayslip[],
  now: Date,
) {
  // In a fixed order, or two runs that share workers could deadlock.
  return db.many<PayRecord>(sql`
    insert into pay_records (agency_id, user_id, kind, period_start, period_end,
      gross, deductions, net, document_file_id, created_at)
    select ${agencyId}, "userId", 'payslip', "periodStart", "periodEnd", gross,
      deductions, net, "fileId", ${now}
    from ${given(payslips)}
    order by "periodStart", "periodEnd", "userId"
    returning ${payRecordColumns}`);
}

/** Also takes back the worker's right to read its PDF. */
export function deletePayslip(db: Db, agencyId: string, payslipId: string) {
  return db.run(sql`
    with removed as (
      delete from pay_records
      where id = ${payslipId} and agency_id = ${agencyId} and kind = 'payslip'
      returning document_file_id, user_id
    ), unshared as (
      delete from file_recipients where (file_id, user_id) in (table removed)
    )
    select from removed`);
}
