import sql, { type Sql } from 'sql-template-tag';
import type { Db } from './database';

/**
 * For the busiest lists: Node reads one JSON value much faster than a thousand
 * fields. Select instants through `iso`, and decimals as text.
 */
export async function selectAsJson<Row>(db: Db, select: Sql): Promise<Row[]> {
  const { rows } = await db.one<{ rows: Row[] }>(sql`
    select to_json(array(select found from (${select}) found)) as rows`);
  return rows;
}
