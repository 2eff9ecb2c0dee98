import sql, { type Sql } from 'sql-template-tag';
import type { Db } from './database';

const MANY_ROWS = 1000;

/**
 * Autovacuum would take a minute or more to notice the new rows. Until then,
 * everybody who came to look at them would get plans made for an empty table.
 */
export async function analyseIfMany(db: Db, tables: Sql, addedRows: number) {
  if (addedRows >= MANY_ROWS)
    await db.run(sql`analyze (skip_locked) ${tables}`);
}
