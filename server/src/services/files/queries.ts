import type { StoredFile } from '@rotalight/core/files/schemas';
import sql from 'sql-template-tag';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';

export function insertFile(
  db: Db,
  owner: Caller,
  file: StoredFile,
  storageKey: string,
) {
  return db.run(sql`
    insert into files (id, agency_id, owner_id, mime, size_bytes, storage_key)
    values (${file.id}, ${owner.agencyId}, ${owner.userId}, ${file.mime},
      ${file.sizeBytes}, ${storageKey})
    on conflict (id) do nothing`);
}

export function selectOwnFiles(db: Db, ownerId: string, fileIds: string[]) {
  return db.many<StoredFile>(sql`
    select id, mime, size_bytes as "sizeBytes" from files
    where id = any (${fileIds}) and owner_id = ${ownerId}`);
}

export function selectReadableFile(db: Db, reader: Caller, fileId: string) {
  return db.maybeOne<{ mime: string; storageKey: string }>(sql`
    select mime, storage_key as "storageKey" from files
    where id = ${fileId} and agency_id = ${reader.agencyId} and (
      ${reader.role === 'coordinator'}
      or owner_id = ${reader.userId}
      or exists (select from file_recipients
        where file_id = files.id and user_id = ${reader.userId}))`);
}

/** Lets each worker read the file that they were sent. */
export function insertRecipients(
  db: Db,
  sent: { fileId: string; userId: string }[],
) {
  return db.run(sql`
    insert into file_recipients (file_id, user_id)
    select * from json_to_recordset(${JSON.stringify(sent)})
      as given ("fileId" uuid, "userId" uuid)
    on conflict do nothing`);
}
