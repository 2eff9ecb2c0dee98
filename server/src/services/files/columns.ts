import sql from 'sql-template-tag';

/** The file that a column refers to, as one value, or null. */
export function fileJson(fileId = sql`file_id`) {
  return sql`(
    select json_build_object('id', files.id, 'mime', mime, 'sizeBytes', size_bytes)
    from files where files.id = ${fileId})`;
}
