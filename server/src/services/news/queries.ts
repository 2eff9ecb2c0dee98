import type { PageQuery } from '@rotalight/core/api/paging';
import type { NewsDraft, NewsItem } from '@rotalight/core/news/schemas';
import type {
  ReadMark,
  UnreadCount,
} from '@rotalight/core/notifications/schemas';
import sql from 'sql-template-tag';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import { selectNewestFirst } from '../../database/positions';

function columnsFor({ userId }: Caller) {
  return sql`
    id, position, agency_id as "agencyId", title, body, published_at as "publishedAt",
    (select read_at from news_reads
      where news_id = news.id and user_id = ${userId}) as "readAt"`;
}

function newsOf(caller: Caller) {
  return sql`
    select ${columnsFor(caller)} from news where agency_id = ${caller.agencyId}`;
}

export function selectNews(db: Db, caller: Caller, query: PageQuery) {
  return selectNewestFirst<NewsItem>(db, newsOf(caller), query);
}

export function selectNewsItem(db: Db, caller: Caller, newsId: string) {
  return db.maybeOne<NewsItem>(sql`${newsOf(caller)} and id = ${newsId}`);
}

export function countUnreadNews(db: Db, { agencyId, userId }: Caller) {
  return db.one<UnreadCount>(sql`
    select count(*)::int from news
    where agency_id = ${agencyId} and not exists (
      select from news_reads where news_id = news.id and user_id = ${userId})`);
}

/** The lock passes over an item that is withdrawn at the same moment. */
export function insertNewsReads(
  db: Db,
  { agencyId, userId }: Caller,
  { position, andEarlier }: Pick<NewsItem, 'position'> & ReadMark,
  now: Date,
) {
  return db.run(sql`
    insert into news_reads (news_id, user_id, read_at)
    select id, ${userId}, ${now} from news
    where agency_id = ${agencyId}
      and position between ${andEarlier ? 0 : position} and ${position}
    for key share
    on conflict do nothing`);
}

export function insertNews(
  db: Db,
  caller: Caller,
  draft: NewsDraft,
  now: Date,
) {
  return db.one<NewsItem>(sql`
    insert into news (agency_id, title, body, published_at)
    values (${caller.agencyId}, ${draft.title}, ${draft.body}, ${now})
    returning ${columnsFor(caller)}`);
}

export function deleteNews(db: Db, agencyId: string, newsId: string) {
  return db.run(sql`
    delete from news where id = ${newsId} and agency_id = ${agencyId}`);
}
