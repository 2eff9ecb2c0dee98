import { id, instant } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type { Review } from '@rotalight/core/api/review';
import type {
  Expense,
  ExpenseQuery,
  NewExpense,
} from '@rotalight/core/expenses/schemas';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { fileJson } from '../files/columns';
import { linkedShiftJson } from '../shifts/columns';
import { nameJson } from '../staff/columns';

const sortKey = z.tuple([instant, id]);
const sortKeyOf = (claim: Expense) => [claim.submittedAt, claim.id];

const claims = sql`
  select id, user_id as "userId", shift_id as "shiftId", date, category, amount,
    currency, description, receipt_file_id as "receiptFileId", status,
    rejection_reason as "rejectionReason", submitted_at as "submittedAt",
    is_clock_wrong as "isClockWrong", ${linkedShiftJson} as shift,
    ${nameJson()} as worker,
    ${fileJson(sql`receipt_file_id`)} as receipt
  from expense_claims`;

export function selectOwnExpense(db: Db, userId: string, expenseId: string) {
  return db.maybeOne<Expense>(sql`
    ${claims} where id = ${expenseId} and user_id = ${userId}`);
}

export function selectExpense(db: Db, agencyId: string, expenseId: string) {
  return db.maybeOne<Expense>(sql`
    ${claims} where id = ${expenseId} and agency_id = ${agencyId}`);
}

export async function selectOwnExpenses(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
) {
  const before = readCursor(cursor, sortKey);
  const rows = await db.many<Expense>(sql`
    ${claims} where user_id = ${userId}
    ${before ? sql`and (submitted_at, id) < (${before[0]}, ${before[1]})` : empty}
    order by submitted_at desc, id desc
    limit ${limit + 1}`);
  return toPage(rows, limit, sortKeyOf);
}

export async function selectExpenses(
  db: Db,
  agencyId: string,
  { status, cursor, limit }: ExpenseQuery,
) {
  const after = readCursor(cursor, sortKey);
  const rows = await db.many<Expense>(sql`
    ${claims} where agency_id = ${agencyId} and status = ${status}
    ${after ? sql`and (submitted_at, id) > (${after[0]}, ${after[1]})` : empty}
    order by submitted_at, id
    limit ${limit + 1}`);
  return toPage(rows, limit, sortKeyOf);
}

export function insertExpense(
  db: Db,
  { agencyId, userId }: Caller,
  claim: NewExpense,
  made: { at: Date; isClockWrong: boolean },
) {
  return db.run(sql`
    insert into expense_claims (id, agency_id, user_id, shift_id, date, category,
      amount, currency, description, receipt_file_id, submitted_at, device_at,
      is_clock_wrong)
    values (${claim.id}, ${agencyId}, ${userId}, ${claim.shiftId ?? null},
      ${claim.date}, ${claim.category}, ${claim.amount}, ${claim.currency},
      ${claim.description}, ${claim.receiptFileId}, ${made.at}, ${claim.at},
      ${made.isClockWrong})
    on conflict (id) do nothing`);
}

export function decideExpense(
  db: Db,
  { agencyId, userId }: Caller,
  expenseId: string,
  { decision, reason }: Review,
  now: Date,
) {
  return db.run(sql`
    update expense_claims
    set status = ${decision},
      rejection_reason = ${decision === 'rejected' ? reason : null},
      reviewed_by = ${userId}, reviewed_at = ${now}
    where id = ${expenseId} and agency_id = ${agencyId} and status = 'submitted'`);
}
