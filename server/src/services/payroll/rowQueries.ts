import type { Expense } from '@rotalight/core/expenses/schemas';
import { MOST_EXPORT_ROWS, type Unexported } from '@rotalight/core/pay/exports';
import type { User } from '@rotalight/core/staff/user';
import { addDays } from '@rotalight/core/time/dates';
import sql from 'sql-template-tag';
import type { Db } from '../../database/database';
import { isUnpaid, unpaidWork, type Work } from '../pay/unpaidWork';

export type Payee = Pick<
  User,
  'email' | 'firstName' | 'lastName' | 'employmentType'
>;
export type Claim = Pick<
  Expense,
  'id' | 'userId' | 'date' | 'category' | 'description' | 'amount' | 'currency'
>;

const payeeColumns = sql`
  email, first_name as "firstName", last_name as "lastName",
  employment_type as "employmentType"`;

const claimColumns = sql`
  expense_claims.id, user_id as "userId", date, category, description, amount,
  currency`;

const isEmployee = sql`users.employment_type = 'employee'`;

function isUnexportedClaim(agencyId: string) {
  return sql`expense_claims.agency_id = ${agencyId}
    and expense_claims.status = 'approved' and export_id is null`;
}

export function countUnexported(db: Db, agencyId: string) {
  // Most staff are employees, so it is quicker to rule out the others.
  return db.one<Unexported>(sql`
    select
      (select count(*)::integer from timesheets
        where ${isUnpaid(agencyId)} and not exists (
          select from users where users.id = user_id
            and users.agency_id = ${agencyId} and not ${isEmployee}
        )) as timesheets,
      (select count(*)::integer from expense_claims
        where ${isUnexportedClaim(agencyId)}) as expenses`);
}

export function selectTimesheetsToExport(
  db: Db,
  agencyId: string,
  upTo: string,
) {
  const overInEveryZone = new Date(addDays(upTo, 2));
  return db.many<Work & Payee>(sql`
    select work.*, ${payeeColumns}
    from (${unpaidWork(agencyId)}) work join users on users.id = work."userId"
    where ${isEmployee} and date <= ${upTo} and "startAt" < ${overInEveryZone}
    order by last_name, first_name, email, "startAt"
    limit ${MOST_EXPORT_ROWS}`);
}

export function selectExpensesToExport(db: Db, agencyId: string, upTo: string) {
  return db.many<Claim & Payee>(sql`
    select ${claimColumns}, ${payeeColumns}
    from expense_claims join users on users.id = user_id
    where ${isUnexportedClaim(agencyId)} and date <= ${upTo}
    order by last_name, first_name, email, date, submitted_at
    limit ${MOST_EXPORT_ROWS}`);
}

export function updateTimesheetsExported(
  db: Db,
  ids: string[],
  exportId: string,
) {
  return db.run(sql`
    update timesheets set export_id = ${exportId} where id = any (${ids})`);
}

export function updateExpensesExported(
  db: Db,
  ids: string[],
  exportId: string,
) {
  return db.run(sql`
    update expense_claims set export_id = ${exportId} where id = any (${ids})`);
}

/** Gives the claims that were not paid before. */
export function updateExpensesPaid(db: Db, exportId: string) {
  return db.many<Claim>(sql`
    update expense_claims set status = 'paid'
    where export_id = ${exportId} and status = 'approved'
    returning ${claimColumns}`);
}
