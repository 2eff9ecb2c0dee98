import { id } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type { Review } from '@rotalight/core/api/review';
import type {
  BankAccounts,
  BankChange,
  BankChangeToReview,
  BankDetails,
  FullNumber,
} from '@rotalight/core/bank/schemas';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { nameJson } from '../staff/columns';

type EncryptedChange = Omit<BankChange, 'accountNumber'> & {
  encryptedNumber: Buffer;
  lastFour: string;
};

const idKey = z.tuple([id]);

export const statusAfter = { approved: 'active', rejected: 'rejected' };

const bankColumns = sql`
  bank.id, bank.user_id as "userId", bank.account_name as "accountName",
  bank.sort_code_or_routing as "sortCodeOrRouting",
  '••••' || bank.last_four as "accountNumberMasked", bank.status,
  bank.reviewer_note as "reviewerNote", iso(bank.updated_at) as "updatedAt"`;

function bankJsonWhere(condition: Sql) {
  return sql`(select to_json(found) from (
    select ${bankColumns} from bank_details bank where ${condition}) found)`;
}

export function selectBankAccounts(db: Db, userId: string) {
  return db.one<BankAccounts>(sql`
    select
      ${bankJsonWhere(sql`user_id = ${userId} and status = 'active'`)} as active,
      ${bankJsonWhere(sql`
        user_id = ${userId} and status in ('pending', 'rejected') and position =
          (select max(position) from bank_details where user_id = ${userId})`)}
        as change`);
}

export async function selectPendingChanges(
  db: Db,
  agencyId: string,
  { cursor, limit }: PageQuery,
) {
  const after = readCursor(cursor, idKey);
  const rows = await db.many<BankChangeToReview>(sql`
    select ${bankColumns}, ${nameJson()} as worker,
      ${bankJsonWhere(sql`user_id = users.id and status = 'active'`)} as replaces
    from bank_details bank join users on users.id = bank.user_id
    where bank.agency_id = ${agencyId} and bank.status = 'pending'
      ${after ? sql`and bank.position > (select position from bank_details where id = ${after[0]})` : empty}
    order by bank.position
    limit ${limit + 1}`);
  return toPage(rows, limit, change => [change.id]);
}

export function selectChange(db: Db, agencyId: string, bankId: string) {
  return db.maybeOne<BankDetails>(sql`
    select ${bankColumns} from bank_details bank
    where id = ${bankId} and agency_id = ${agencyId}`);
}

export function markReplaced(
  db: Db,
  userId: string,
  status: 'pending' | 'active',
) {
  return db.run(sql`
    update bank_details set status = 'replaced'
    where user_id = ${userId} and status = ${status}`);
}

export function insertChange(
  db: Db,
  owner: Caller,
  change: EncryptedChange,
  now: Date,
) {
  return db.one<BankDetails>(sql`
    insert into bank_details as bank (agency_id, user_id, account_name,
      sort_code_or_routing, encrypted_account_number, last_four, updated_at)
    values (${owner.agencyId}, ${owner.userId}, ${change.accountName},
      ${change.sortCodeOrRouting}, ${change.encryptedNumber},
      ${change.lastFour}, ${now})
    returning ${bankColumns}`);
}

/** Null when the change is no longer pending. */
export function decideChange(
  db: Db,
  reviewerId: string,
  bankId: string,
  review: Review,
  now: Date,
) {
  return db.maybeOne<BankDetails>(sql`
    update bank_details bank
    set status = ${statusAfter[review.decision]},
      reviewer_note = ${review.reason || null}, reviewed_by = ${reviewerId},
      reviewed_at = ${now}
    where id = ${bankId} and status = 'pending'
    returning ${bankColumns}`);
}

export function selectStoredNumber(db: Db, agencyId: string, bankId: string) {
  return db.maybeOne<{ userId: string; encryptedNumber: Buffer }>(sql`
    select user_id as "userId", encrypted_account_number as "encryptedNumber"
    from bank_details where id = ${bankId} and agency_id = ${agencyId}`);
}

export function insertLook(
  db: Db,
  coordinatorId: string,
  bankId: string,
  now: Date,
) {
  return db.run(sql`
    insert into bank_number_looks (bank_details_id, coordinator_id, looked_at)
    values (${bankId}, ${coordinatorId}, ${now})`);
}

export function selectLatestLooks(db: Db, bankId: string, limit: number) {
  return db.many<FullNumber['looks'][number]>(sql`
    select first_name as "firstName", last_name as "lastName",
      looked_at as "lookedAt"
    from bank_number_looks looks join users on users.id = looks.coordinator_id
    where bank_details_id = ${bankId}
    order by looks.id desc
    limit ${limit}`);
}
