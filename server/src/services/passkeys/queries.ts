import { id, instant } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type { Passkey } from '@rotalight/core/passkeys/schemas';
import type { User } from '@rotalight/core/staff/user';
import type { WebAuthnCredential } from '@simplewebauthn/server';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { userColumns } from '../staff/columns';

const sortKey = z.tuple([instant, id]);

const passkeyColumns = sql`
  id, created_at as "createdAt", last_used_at as "lastUsedAt"`;

export function insertChallenge(
  db: Db,
  challenge: string,
  userId: string | null,
  expiresAt: Date,
) {
  return db.run(sql`
    insert into passkey_challenges (challenge, user_id, expires_at)
    values (${challenge}, ${userId}, ${expiresAt})`);
}

export function deleteChallenge(
  db: Db,
  challenge: string,
  userId: string | null,
  now: Date,
) {
  return db.run(sql`
    delete from passkey_challenges
    where challenge = ${challenge} and user_id is not distinct from ${userId}
      and expires_at > ${now}`);
}

export function deleteExpiredChallenges(db: Db, now: Date) {
  return db.run(sql`delete from passkey_challenges where expires_at <= ${now}`);
}

export async function selectPasskeys(db: Db, userId: string, page: PageQuery) {
  const after = readCursor(page.cursor, sortKey);
  const rows = await db.many<Passkey>(sql`
    select ${passkeyColumns} from passkeys
    where user_id = ${userId}
      ${after ? sql`and (created_at, id) > (${after[0]}, ${after[1]})` : empty}
    order by created_at, id
    limit ${page.limit + 1}`);
  return toPage(rows, page.limit, ({ createdAt, id }) => [createdAt, id]);
}

export function selectCredentialIds(db: Db, userId: string) {
  return db.many<{ id: string }>(sql`
    select credential_id as id from passkeys where user_id = ${userId}`);
}

export function selectCredential(db: Db, credentialId: string) {
  return db.maybeOne<User & { publicKey: Buffer; signCount: string }>(sql`
    select ${userColumns}, public_key as "publicKey", sign_count as "signCount"
    from passkeys join users on users.id = passkeys.user_id
    where credential_id = ${credentialId}`);
}

export function insertPasskey(
  db: Db,
  userId: string,
  credential: WebAuthnCredential,
  now: Date,
) {
  return db.one<Passkey>(sql`
    insert into passkeys
      (user_id, credential_id, public_key, sign_count, created_at)
    values (${userId}, ${credential.id}, ${credential.publicKey},
      ${credential.counter}, ${now})
    returning ${passkeyColumns}`);
}

export function recordUse(
  db: Db,
  credentialId: string,
  signCount: number,
  now: Date,
) {
  return db.run(sql`
    update passkeys set sign_count = ${signCount}, last_used_at = ${now}
    where credential_id = ${credentialId}`);
}

export function deletePasskey(db: Db, userId: string, passkeyId: string) {
  return db.run(sql`
    delete from passkeys where id = ${passkeyId} and user_id = ${userId}`);
}
