import sql, { type Sql } from 'sql-template-tag';

/**
 * For the busiest lists: Node reads one JSON value much faster than a thousand
 * fields. Select instants through `iso`, and decimals as text.
 */
export function asJson(select: Sql): Sql {
  return sql`to_json(array(select found from (${select}) found))`;
}
