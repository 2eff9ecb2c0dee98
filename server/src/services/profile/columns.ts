import sql from 'sql-template-tag';

/** The file of a row that has a `file_id`, or null. */
export const fileJson = sql`(
  select json_build_object('id', files.id, 'mime', mime, 'sizeBytes', size_bytes)
  from files where files.id = file_id)`;

/** Needs `users`. */
export const workerJson = sql`
  json_build_object('firstName', users.first_name, 'lastName', users.last_name)`;
