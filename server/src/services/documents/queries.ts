import { date, id } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type { Review } from '@rotalight/core/api/review';
import type {
  DocumentToReview,
  Expiring,
  NewDocument,
  RightToWorkDoc,
} from '@rotalight/core/documents/schemas';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import { readCursor } from '../../database/paging';
import { fileJson } from '../files/columns';
import { nameJson } from '../staff/columns';

const idKey = z.tuple([id]);
const expiryKey = z.tuple([date, id]);

export const statusAfter = { approved: 'verified', rejected: 'rejected' };

const isCurrent = sql`(docs.status = 'verified' and not docs.is_superseded)`;

const documentColumns = sql`
  docs.id, docs.user_id as "userId", docs.doc_type as "docType",
  docs.file_id as "fileId", ${fileJson()} as file, docs.expires_on as "expiresOn",
  docs.status, docs.reviewer_note as "reviewerNote",
  docs.uploaded_at as "uploadedAt", ${isCurrent} as "isCurrent"`;

function positionOf(documentId: string) {
  return sql`(select position from right_to_work_docs where id = ${documentId})`;
}

export function insertDocument(
  db: Db,
  owner: Caller,
  document: NewDocument,
  now: Date,
) {
  return db.run(sql`
    insert into right_to_work_docs
      (id, agency_id, user_id, doc_type, file_id, expires_on, uploaded_at)
    values (${document.id}, ${owner.agencyId}, ${owner.userId},
      ${document.docType}, ${document.fileId}, ${document.expiresOn}, ${now})
    on conflict (id) do nothing`);
}

export function selectDocument(db: Db, agencyId: string, documentId: string) {
  return db.maybeOne<RightToWorkDoc>(sql`
    select ${documentColumns} from right_to_work_docs docs
    where id = ${documentId} and agency_id = ${agencyId}`);
}

export function selectDocumentsOf(db: Db, userId: string, page: PageQuery) {
  const after = readCursor(page.cursor, idKey);
  return db.many<RightToWorkDoc>(sql`
    select ${documentColumns} from right_to_work_docs docs
    where user_id = ${userId}
      ${after ? sql`and position < ${positionOf(after[0])}` : empty}
    order by position desc
    limit ${page.limit + 1}`);
}

export function selectPendingDocuments(
  db: Db,
  agencyId: string,
  page: PageQuery,
) {
  const after = readCursor(page.cursor, idKey);
  return db.many<DocumentToReview>(sql`
    select ${documentColumns}, ${nameJson()} as worker
    from right_to_work_docs docs
    where docs.agency_id = ${agencyId} and docs.status = 'pending'
      ${after ? sql`and docs.position > ${positionOf(after[0])}` : empty}
    order by docs.position
    limit ${page.limit + 1}`);
}

/** Null when the document is no longer pending. */
export function decideDocument(
  db: Db,
  reviewer: Caller,
  documentId: string,
  { decision, reason }: Review,
  now: Date,
) {
  return db.maybeOne<RightToWorkDoc>(sql`
    update right_to_work_docs docs
    set status = ${statusAfter[decision]},
      reviewer_note = ${reason || null}, reviewed_by = ${reviewer.userId},
      reviewed_at = ${now}
    where id = ${documentId} and status = 'pending'
    returning ${documentColumns}`);
}

/** Leaves only the newest of a worker's verified documents current. */
export function supersedeOlderDocuments(db: Db, userId: string) {
  return db.many<{ id: string }>(sql`
    update right_to_work_docs docs set is_superseded = true
    where user_id = ${userId} and ${isCurrent} and position < (
      select max(position) from right_to_work_docs
      where user_id = ${userId} and status = 'verified')
    returning id`);
}

const currentDocuments = sql`
  select id, agency_id, user_id, doc_type, null::text as title, expires_on
  from right_to_work_docs docs where ${isCurrent}`;

/** A qualification is renewed by one of the same title that outlasts it. */
const currentQualifications = sql`
  select id, agency_id, user_id, null::text as doc_type, title,
    valid_to as expires_on
  from profile_items held
  where kind = 'qualification' and not exists (
    select from profile_items renewal
    where renewal.user_id = held.user_id and renewal.kind = held.kind
      and lower(renewal.title) = lower(held.title)
      and coalesce(renewal.valid_to, 'infinity') > held.valid_to)`;

export function selectExpiringBy(
  db: Db,
  agencyId: string,
  horizon: string,
  page: PageQuery,
) {
  const after = readCursor(page.cursor, expiryKey);
  // Each source is cut to a page by its own index before the two are merged.
  const pageFrom = (source: Sql) => sql`
    select due.id, users.id as "userId", ${nameJson()} as worker,
      due.doc_type as "docType", due.title, due.expires_on as "expiresOn"
    from (${source}) due join users on users.id = due.user_id
    where due.agency_id = ${agencyId} and due.expires_on <= ${horizon}
      and users.status = 'active'
      ${after ? sql`and (due.expires_on, due.id) > (${after[0]}, ${after[1]})` : empty}
    order by due.expires_on, due.id
    limit ${page.limit + 1}`;

  return db.many<Omit<Expiring, 'isExpired'>>(sql`
    (${pageFrom(currentDocuments)}) union all (${pageFrom(currentQualifications)})
    order by "expiresOn", id
    limit ${page.limit + 1}`);
}
