import sql, { type Sql } from 'sql-template-tag';

/**
 * Whether the newest verified document of the joined `users` row has expired by
 * a date, given as `YYYY-MM-DD` or as SQL. False for somebody who has none.
 */
export function rightToWorkLapsedBy(date: string | Sql): Sql {
  return sql`coalesce((
    select verified.expires_on < (${date})::date
    from right_to_work_docs verified
    where verified.user_id = users.id and verified.status = 'verified'
    order by verified.position desc limit 1
  ), false)`;
}
