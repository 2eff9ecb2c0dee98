import { freeText, id } from '@rotalight/core/api/fields';
import type {
  Invitation,
  ListedUser,
  StaffChange,
  StaffQuery,
} from '@rotalight/core/staff/schemas';
import type { User } from '@rotalight/core/staff/user';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import {
  explainConstraints,
  type Db,
  type Transaction,
} from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { andContains } from '../../database/search';
import { analyseIfMany } from '../../database/statistics';
import { conflict } from '../refusals';
import { searchedText, userColumns } from './columns';

const sortKey = z.tuple([freeText, freeText, id]);

const explain = explainConstraints({
  one_account_an_agency: () =>
    conflict('email_taken', 'Somebody here already has this address.'),
});

export async function insertUsers(
  db: Db,
  agencyId: string,
  role: User['role'],
  people: Invitation[],
) {
  const adding = db.many<User>(sql`
    insert into users
      (agency_id, role, email, phone, first_name, last_name, employment_type)
    select ${agencyId}, ${role}, *
    from json_to_recordset(${JSON.stringify(people)}) as given (email text,
      phone text, "firstName" text, "lastName" text, "employmentType" text)
    returning ${userColumns}`);
  const added = await adding.catch(explain);
  await analyseIfMany(db, sql`users, conversations`, added.length);
  return added;
}

/** Makes changes to one worker's records take turns. */
export function lockWorker(tx: Transaction, userId: string) {
  return tx.run(sql`select from users where id = ${userId} for no key update`);
}

export function selectAddressee(db: Db, userId: string) {
  return db.one<{ email: string; agencyName: string }>(sql`
    select users.email, agencies.name as "agencyName"
    from users join agencies on agencies.id = users.agency_id
    where users.id = ${userId}`);
}

export function selectUser(db: Db, agencyId: string, userId: string) {
  return db.maybeOne<User>(sql`
    select ${userColumns} from users
    where id = ${userId} and agency_id = ${agencyId}`);
}

export async function selectUsersByEmail(
  db: Db,
  agencyId: string,
  emails: string[],
) {
  const users = await db.many<User>(sql`
    select ${userColumns} from users
    where email = any (${emails.map(email => email.toLowerCase())}) and agency_id = ${agencyId}`);
  return new Map(users.map(user => [user.email, user]));
}

export function selectActiveWorkers(
  db: Db,
  agencyId: string,
  emailsOrIds: string[],
) {
  const named = sql`(select lower(unnest(${emailsOrIds}::text[])))`;
  return db.many<Pick<User, 'id' | 'email'>>(sql`
    select id, email from users
    where agency_id = ${agencyId} and role = 'staff' and status = 'active'
      and (email in ${named} or id::text in ${named})`);
}

export async function selectUserPage(
  db: Db,
  agencyId: string,
  query: StaffQuery,
) {
  const after = readCursor(query.cursor, sortKey);
  const users = await db.many<ListedUser>(sql`
    select ${userColumns}, exists (
      select from attendance where user_id = users.id and check_out_at is null
    ) as "isCheckedIn"
    from users
    where agency_id = ${agencyId} and role = ${query.role}
      ${andContains(searchedText, query.search)}
      ${after ? sql`and (last_name, first_name, id) > (${after[0]}, ${after[1]}, ${after[2]})` : empty}
    order by last_name, first_name, id
    limit ${query.limit + 1}`);
  return toPage(users, query.limit, user => [
    user.lastName,
    user.firstName,
    user.id,
  ]);
}

export function updateUser(db: Db, userId: string, change: StaffChange) {
  const changed = db.one<User>(sql`
    update users
    set email = coalesce(${change.email}, email),
      first_name = coalesce(${change.firstName}, first_name),
      last_name = coalesce(${change.lastName}, last_name),
      employment_type = coalesce(${change.employmentType}, employment_type),
      status = coalesce(${change.status}, status),
      phone = case when ${change.phone === undefined} then phone else ${change.phone} end
    where id = ${userId}
    returning ${userColumns}`);
  return changed.catch(explain);
}

export function deleteWaysIn(db: Db, userId: string) {
  return db.run(sql`
    with forgotten as (delete from passkeys where user_id = ${userId})
    delete from sessions where user_id = ${userId}`);
}
