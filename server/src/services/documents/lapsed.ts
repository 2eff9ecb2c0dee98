import sql, { type Sql } from 'sql-template-tag';

/**
 * Whether every verified document of the joined `users` row has expired by a
 * date, given as `YYYY-MM-DD` or as SQL. False for somebody who has none.
 */
export function rightToWorkLapsedBy(date: string | Sql): Sql {
  return sql`coalesce((
    select max(coalesce(verified.expires_on, 'infinity')) < (${date})::date
    from right_to_work_docs verified
    where verified.user_id = users.id and verified.status = 'verified'
  ), false)`;
}
