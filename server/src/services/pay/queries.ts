import { date } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type { PayQuery, PayRecord } from '@rotalight/core/pay/schemas';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { selectNewestFirst } from '../../database/positions';
import { andContains } from '../../database/search';
import { searchedText } from '../staff/columns';
import { payRecordColumns } from './columns';

type Positioned = PayRecord & { position: string };

const byPeriod = z.tuple([date, z.string().regex(/^\d{1,18}$/)]);

export async function selectOwnPay(db: Db, userId: string, query: PageQuery) {
  const before = readCursor(query.cursor, byPeriod);
  const rows = await db.many<Positioned>(sql`
    select ${payRecordColumns}, position from pay_records
    where user_id = ${userId}
      ${before ? sql`and (period_end, position) < (${before[0]}, ${before[1]})` : empty}
    order by period_end desc, position desc
    limit ${query.limit + 1}`);
  return toPage(rows, query.limit, row => [row.periodEnd, row.position]);
}

function named(agencyId: string, search: string) {
  return sql`
    select id from users
    where agency_id = ${agencyId}
      ${andContains(searchedText, search)}`;
}

export function selectAgencyPay(db: Db, agencyId: string, query: PayQuery) {
  const { kind, search } = query;
  return selectNewestFirst<Positioned>(
    db,
    sql`
      select ${payRecordColumns}, position from pay_records
      where agency_id = ${agencyId} and kind = ${kind}
        ${search ? sql`and user_id in (${named(agencyId, search)})` : empty}`,
    query,
  );
}
