import type { BlockDays } from '@rotalight/core/availability/days';
import type { BlockTimes } from '@rotalight/core/availability/spans';
import sql from 'sql-template-tag';
import type { Db } from '../../database/database';

const timingColumns = sql`
  from_date as "fromDate", to_date as "toDate",
  left(start_time::text, 5) as "startTime", left(end_time::text, 5) as "endTime",
  time_zone as "timeZone", repeat, to_json(skipped_dates) as "skippedDates"`;

export function selectUnavailableBlocks(
  db: Db,
  userIds: string[],
  dates: { from: string; to: string },
) {
  return db.many<BlockDays & BlockTimes & { userId: string }>(sql`
    select user_id as "userId", ${timingColumns} from availability_blocks
    where user_id = any (${userIds}) and kind = 'unavailable'
      and last_date >= ${dates.from} and from_date <= ${dates.to}`);
}
