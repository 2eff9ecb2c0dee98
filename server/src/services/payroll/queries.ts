import type { PageQuery } from '@rotalight/core/api/paging';
import type { NewExport, PayrollExport } from '@rotalight/core/pay/exports';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { nameJson } from '../staff/columns';

const exportColumns = sql`
  id, number, kind, up_to as "upTo", row_count as "rowCount",
  exported_at as "exportedAt", paid_at as "paidAt",
  ${nameJson(sql`exported_by`)} as "exportedBy"`;

const byNumber = z.tuple([z.string().regex(/^\d{1,9}$/)]);

export async function selectExports(
  db: Db,
  agencyId: string,
  query: PageQuery,
) {
  const before = readCursor(query.cursor, byNumber);
  const rows = await db.many<PayrollExport>(sql`
    select ${exportColumns} from payroll_exports
    where agency_id = ${agencyId} ${before ? sql`and number < ${before[0]}` : empty}
    order by number desc
    limit ${query.limit + 1}`);
  return toPage(rows, query.limit, row => [String(row.number)]);
}

export function selectExportedCsv(db: Db, agencyId: string, exportId: string) {
  return db.maybeOne<{ csv: string }>(sql`
    select csv from payroll_exports
    where id = ${exportId} and agency_id = ${agencyId}`);
}

export function insertExport(
  db: Db,
  { agencyId, userId }: Caller,
  batch: NewExport & { rowCount: number; csv: string },
  now: Date,
) {
  return db.one<PayrollExport>(sql`
    insert into payroll_exports
      (agency_id, number, kind, up_to, row_count, csv, exported_by, exported_at)
    values (${agencyId},
      (select coalesce(max(number), 0) + 1
        from payroll_exports where agency_id = ${agencyId}),
      ${batch.kind}, ${batch.upTo}, ${batch.rowCount}, ${batch.csv}, ${userId},
      ${now})
    returning ${exportColumns}`);
}

/** A repeat keeps the first time. */
export function updateExportPaid(
  db: Db,
  agencyId: string,
  exportId: string,
  now: Date,
) {
  return db.maybeOne<PayrollExport>(sql`
    update payroll_exports set paid_at = coalesce(paid_at, ${now})
    where id = ${exportId} and agency_id = ${agencyId} and kind = 'expenses'
    returning ${exportColumns}`);
}
