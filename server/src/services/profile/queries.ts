import type {
  ItemDetails,
  PersonalDetails,
  Profile,
  ProfileItem,
} from '@rotalight/core/profile/schemas';
import sql from 'sql-template-tag';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import { fileJson } from '../files/columns';
import { userColumns } from '../staff/columns';

const itemColumns = sql`
  id, user_id as "userId", kind, title, level, issuer,
  valid_from as "validFrom", valid_to as "validTo", file_id as "fileId",
  ${fileJson()} as file`;

const profileColumns = sql`
  ${userColumns}, vat_number as "vatNumber",
  to_json(array(select item from (
    select ${itemColumns} from profile_items
    where user_id = users.id order by position desc) item)) as items`;

export function selectProfile(db: Db, userId: string) {
  return db.one<Profile>(sql`
    select ${profileColumns} from users where id = ${userId}`);
}

export function updatePersonalDetails(
  db: Db,
  userId: string,
  details: PersonalDetails,
) {
  return db.one<Profile>(sql`
    update users
    set first_name = ${details.firstName}, last_name = ${details.lastName},
      phone = ${details.phone}, date_of_birth = ${details.dateOfBirth},
      address = ${details.address}, vat_number = ${details.vatNumber}
    where id = ${userId}
    returning ${profileColumns}`);
}

export async function countItems(db: Db, userId: string) {
  const { count } = await db.one<{ count: number }>(sql`
    select count(*)::int from profile_items where user_id = ${userId}`);
  return count;
}

/** Null when the id is of somebody else's item. */
export function upsertItem(
  db: Db,
  owner: Caller,
  itemId: string,
  item: ItemDetails,
) {
  return db.maybeOne<ProfileItem>(sql`
    insert into profile_items (id, agency_id, user_id, kind, title, level,
      issuer, valid_from, valid_to, file_id)
    values (${itemId}, ${owner.agencyId}, ${owner.userId}, ${item.kind},
      ${item.title}, ${item.level}, ${item.issuer}, ${item.validFrom},
      ${item.validTo}, ${item.fileId})
    on conflict (id) do update
    set kind = excluded.kind, title = excluded.title, level = excluded.level,
      issuer = excluded.issuer, valid_from = excluded.valid_from,
      valid_to = excluded.valid_to, file_id = excluded.file_id
    where profile_items.user_id = excluded.user_id
    returning ${itemColumns}`);
}

export function deleteItem(db: Db, userId: string, itemId: string) {
  return db.run(sql`
    delete from profile_items where id = ${itemId} and user_id = ${userId}`);
}
