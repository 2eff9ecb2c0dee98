import { date, id } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type { BlockDays } from '@rotalight/core/availability/days';
import { repeatOf } from '@rotalight/core/availability/repeat';
import type {
  Block,
  BlockTerms,
  NewBlock,
} from '@rotalight/core/availability/schemas';
import type { BlockTimes } from '@rotalight/core/availability/spans';
import { addDays, daysBetween } from '@rotalight/core/time/dates';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Db, Transaction } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';

type Dates = { from: string; to: string };
export type BlockTiming = BlockDays & BlockTimes;

const sortKey = z.tuple([date, id]);

const timingColumns = sql`
  from_date as "fromDate", to_date as "toDate",
  left(start_time::text, 5) as "startTime", left(end_time::text, 5) as "endTime",
  time_zone as "timeZone", repeat, to_json(skipped_dates) as "skippedDates"`;

const blockColumns = sql`id, kind, rrule, ${timingColumns}`;

const termColumns = sql`
  kind, from_date, to_date, start_time, end_time, time_zone, rrule, repeat, last_date`;

function termValues(terms: BlockTerms) {
  const { fromDate, toDate } = terms;
  const repeat = repeatOf(terms);
  const lastStart = repeat ? repeat.until : fromDate;
  const lastDate = lastStart
    ? addDays(lastStart, daysBetween(fromDate, toDate))
    : 'infinity';
  return sql`
    ${terms.kind}, ${fromDate}, ${toDate}, ${terms.startTime}, ${terms.endTime},
    ${terms.timeZone}, ${terms.rrule}, ${repeat}, ${lastDate}`;
}

function reaches({ from, to }: Dates) {
  return sql`last_date >= ${from} and from_date <= ${to}`;
}

/** One id, and not a list of one, so that PostgreSQL plans this only once. */
export function unavailableBlocks(userId: string, dates: Dates) {
  return sql`
    select ${timingColumns} from availability_blocks
    where user_id = ${userId} and kind = 'unavailable' and ${reaches(dates)}`;
}

export function selectUnavailableBlocks(db: Db, userId: string, dates: Dates) {
  return db.many<BlockTiming>(unavailableBlocks(userId, dates));
}

export function selectUnavailableBlocksOfMany(
  db: Db,
  userIds: string[],
  dates: Dates,
) {
  return db.many<BlockTiming & { userId: string }>(sql`
    select user_id as "userId", ${timingColumns} from availability_blocks
    where user_id = any (${userIds}) and kind = 'unavailable'
      and ${reaches(dates)}`);
}

export function selectBlocksReaching(db: Db, userId: string, dates: Dates) {
  return db.many<Block>(sql`
    select ${blockColumns} from availability_blocks
    where user_id = ${userId} and ${reaches(dates)}`);
}

export async function selectBlockPage(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
) {
  const after = readCursor(cursor, sortKey);
  const blocks = await db.many<Block>(sql`
    select ${blockColumns} from availability_blocks
    where user_id = ${userId}
      ${after ? sql`and (from_date, id) > (${after[0]}, ${after[1]})` : empty}
    order by from_date, id
    limit ${limit + 1}`);
  return toPage(blocks, limit, block => [block.fromDate, block.id]);
}

export function selectBlock(db: Db, userId: string, blockId: string) {
  return db.maybeOne<Block>(sql`
    select ${blockColumns} from availability_blocks
    where id = ${blockId} and user_id = ${userId}`);
}

/** Null when the id is already stored. */
export function insertBlock(db: Db, userId: string, block: NewBlock) {
  return db.maybeOne<Block>(sql`
    insert into availability_blocks (id, user_id, ${termColumns})
    values (${block.id}, ${userId}, ${termValues(block)})
    on conflict (id) do nothing
    returning ${blockColumns}`);
}

export function updateBlock(
  db: Db,
  blockId: string,
  terms: BlockTerms,
  skippedDates: string[],
) {
  return db.one<Block>(sql`
    update availability_blocks
    set (${termColumns}, skipped_dates) = (${termValues(terms)}, ${skippedDates})
    where id = ${blockId}
    returning ${blockColumns}`);
}

export function lockBlock(tx: Transaction, userId: string, blockId: string) {
  return tx.maybeOne<Block>(sql`
    select ${blockColumns} from availability_blocks
    where id = ${blockId} and user_id = ${userId}
    for update`);
}

export function deleteBlock(db: Db, userId: string, blockId: string) {
  return db.run(sql`
    delete from availability_blocks where id = ${blockId} and user_id = ${userId}`);
}
