import type { User } from '@rotalight/core/staff/user';
import sql from 'sql-template-tag';
import type { Caller } from '../../context';
import type { Db, Transaction } from '../../database/database';
import { userColumns } from '../staff/columns';

/** Makes calls for one address take turns, so that none slips past a count. */
export function lockAddress(tx: Transaction, email: string) {
  return tx.run(sql`select pg_advisory_xact_lock(hashtext(${email}))`);
}

export async function countCodesSince(db: Db, email: string, since: Date) {
  const { count } = await db.one<{ count: number }>(sql`
    select count(*)::int from sign_in_codes
    where email = ${email} and created_at > ${since}`);
  return count;
}

export function deleteCodesBefore(db: Db, before: Date) {
  return db.run(sql`delete from sign_in_codes where created_at < ${before}`);
}

export function insertCode(db: Db, email: string, hash: Buffer, now: Date) {
  return db.run(sql`
    insert into sign_in_codes (email, code_hash, created_at)
    values (${email}, ${hash}, ${now})`);
}

/** Tests a guess and counts it in one step, so that guesses can't race. */
export function tryNewestCode(
  db: Db,
  guess: {
    email: string;
    hash: Buffer;
    madeAfter: Date;
    mostWrongTries: number;
  },
) {
  return db.maybeOne<{ id: string; isRight: boolean }>(sql`
    update sign_in_codes
    set wrong_tries = wrong_tries + (code_hash <> ${guess.hash})::int
    where id = (select max(id) from sign_in_codes where email = ${guess.email})
      and not is_spent
      and created_at > ${guess.madeAfter}
      and wrong_tries < ${guess.mostWrongTries}
    returning id, code_hash = ${guess.hash} as "isRight"`);
}

export function spendCode(db: Db, codeId: string) {
  return db.run(sql`
    update sign_in_codes set is_spent = true
    where id = ${codeId} and not is_spent`);
}

export function selectAccounts(db: Db, email: string) {
  return db.many<{ user: User; agencyName: string }>(sql`
    select to_json(account) as "user", agencies.name as "agencyName"
    from (select ${userColumns} from users where email = ${email}) account
    join agencies on agencies.id = account."agencyId"
    order by agencies.name`);
}

export type Session = { sessionId: string; generation: number };

export function insertSession(db: Db, userId: string, now: Date) {
  return db.one<Session>(sql`
    insert into sessions (user_id, signed_in_at, refreshed_at)
    values (${userId}, ${now}, ${now})
    returning id as "sessionId", generation`);
}

export function deleteIdleSessions(db: Db, userId: string, idleSince: Date) {
  return db.run(sql`
    delete from sessions
    where user_id = ${userId} and refreshed_at < ${idleSince}`);
}

/**
 * Moves on from the given token. The one before the newest is still good, and
 * leads to the newest again, because its reply may have been lost.
 */
export function rotateSession(
  db: Db,
  { sessionId, generation }: Session,
  now: Date,
) {
  return db.maybeOne<Session>(sql`
    update sessions set generation = ${generation + 1}, refreshed_at = ${now}
    where id = ${sessionId} and generation in (${generation}, ${generation + 1})
    returning id as "sessionId", generation`);
}

export function selectSessionUser(db: Db, sessionId: string) {
  return db.maybeOne<
    Omit<Caller, 'sessionId' | 'tokenExpiresAt'> & Pick<User, 'status'>
  >(sql`
    select users.id as "userId", users.agency_id as "agencyId", users.role,
      users.status, sessions.signed_in_at as "signedInAt"
    from sessions join users on users.id = sessions.user_id
    where sessions.id = ${sessionId}`);
}

export function deleteSession(db: Db, sessionId: string) {
  return db.run(sql`delete from sessions where id = ${sessionId}`);
}
