import type { Invitation, StaffChange } from '@rotalight/core/staff/schemas';
import type { User } from '@rotalight/core/staff/user';
import sql from 'sql-template-tag';
import type { Db } from '../../database/database';
import { userColumns } from './columns';

export function insertUser(
  db: Db,
  agencyId: string,
  role: User['role'],
  person: Invitation,
) {
  return db.one<User>(sql`
    insert into users
      (agency_id, role, email, phone, first_name, last_name, employment_type)
    values (${agencyId}, ${role}, ${person.email}, ${person.phone},
      ${person.firstName}, ${person.lastName}, ${person.employmentType})
    returning ${userColumns}`);
}

export function selectUser(db: Db, agencyId: string, userId: string) {
  return db.maybeOne<User>(sql`
    select ${userColumns} from users
    where id = ${userId} and agency_id = ${agencyId}`);
}

export function updateUser(
  db: Db,
  agencyId: string,
  userId: string,
  change: StaffChange,
) {
  return db.maybeOne<User>(sql`
    update users set status = ${change.status}
    where id = ${userId} and agency_id = ${agencyId}
    returning ${userColumns}`);
}
