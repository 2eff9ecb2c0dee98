import sql from 'sql-template-tag';
import type { Db } from '../../database/database';

type Feed = { token: string };

type FeedShift = {
  id: string;
  role: string;
  startAt: string;
  endAt: string;
  isRequested: boolean;
  siteName: string;
  address: string;
  timesMoved: number;
};

export function selectFeed(db: Db, userId: string) {
  return db.maybeOne<Feed>(sql`
    select token from calendar_feeds where user_id = ${userId}`);
}

/** A worker who has a token keeps it. */
export function insertFeed(db: Db, userId: string, token: string) {
  return db.one<Feed>(sql`
    insert into calendar_feeds (user_id, token) values (${userId}, ${token})
    on conflict (user_id) do update set token = calendar_feeds.token
    returning token`);
}

export async function deleteFeed(db: Db, userId: string) {
  await db.run(sql`delete from calendar_feeds where user_id = ${userId}`);
}

export function selectFeedOwner(db: Db, token: string) {
  return db.maybeOne<{ userId: string; agencyId: string }>(sql`
    select users.id as "userId", users.agency_id as "agencyId"
    from calendar_feeds join users on users.id = calendar_feeds.user_id
    where token = ${token} and users.status = 'active'`);
}

export function selectFeedShifts(db: Db, userId: string, since: Date) {
  return db.many<FeedShift>(sql`
    select shifts.id, shifts.role, shifts.start_at as "startAt",
      shifts.end_at as "endAt", shifts.status = 'requested' as "isRequested",
      sites.name as "siteName", sites.address,
      (select count(*)::integer from former_assignments
        where shift_id = shifts.id) as "timesMoved"
    from shifts join sites on sites.id = shifts.site_id
    where shifts.assignee_id = ${userId} and shifts.start_at >= ${since}
      and shifts.status <> 'cancelled'
    order by shifts.start_at, shifts.id`);
}
