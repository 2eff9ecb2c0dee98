import type { ApprovalCounts } from '@rotalight/core/approvals/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../../database/database';

export function countWaiting(db: Db, agencyId: string) {
  const count = (rows: Sql) =>
    sql`(select count(*)::int from ${rows} and agency_id = ${agencyId})`;
  return db.one<ApprovalCounts>(sql`
    select
      ${count(sql`shift_requests where status = 'pending' and kind = 'take'`)} as requests,
      ${count(sql`shift_requests where status = 'pending' and kind = 'release'`)} as releases,
      ${count(sql`timesheets where status = 'submitted'`)} as timesheets,
      ${count(sql`expense_claims where status = 'submitted'`)} as expenses,
      ${count(sql`right_to_work_docs where status = 'pending'`)} as documents,
      ${count(sql`bank_details where status = 'pending'`)} as "bankChanges"`);
}
