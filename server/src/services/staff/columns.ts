import sql from 'sql-template-tag';

export const userColumns = sql`
  users.id, users.agency_id as "agencyId", users.role, users.email, users.phone,
  users.first_name as "firstName", users.last_name as "lastName",
  users.id as "authSubject", users.date_of_birth as "dateOfBirth", users.address,
  users.employment_type as "employmentType", users.status`;

/** What a search for a person looks through. An index holds this very expression. */
export const searchedText = sql`users.first_name || ' ' || users.last_name || ' ' || users.email`;

/** The name of the user whom a column refers to, as one value. */
export function nameJson(userId = sql`user_id`) {
  return sql`(
    select json_build_object('firstName', first_name, 'lastName', last_name)
    from users named where named.id = ${userId})`;
}
