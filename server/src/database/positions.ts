import type { PageQuery } from '@rotalight/core/api/paging';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from './database';
import { readCursor, toPage } from './paging';

const sortKey = z.tuple([z.string().regex(/^\d{1,18}$/)]);

/** Pages a select that has a `position` column and ends with its `where`. */
export async function selectNewestFirst<Row extends { position: string }>(
  db: Db,
  select: Sql,
  { cursor, limit }: PageQuery,
) {
  const before = readCursor(cursor, sortKey);
  const rows = await db.many<Row>(sql`
    ${select} ${before ? sql`and position < ${before[0]}` : empty}
    order by position desc limit ${limit + 1}`);
  return toPage(rows, limit, row => [row.position]);
}
