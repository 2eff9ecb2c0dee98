import type { PageQuery } from '@rotalight/core/api/paging';
import type {
  Notification,
  PushToken,
  ReadMark,
  UnreadCount,
} from '@rotalight/core/notifications/schemas';
import sql from 'sql-template-tag';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import { selectNewestFirst } from '../../database/positions';

type NewNotification = Omit<
  Notification,
  'id' | 'position' | 'createdAt' | 'readAt'
>;

const notificationColumns = sql`
  id, position, kind, user_id as "userId", record_id as "recordId", summary, reason,
  created_at as "createdAt", read_at as "readAt"`;

export async function insertNotifications(
  db: Db,
  notifications: NewNotification[],
  now: Date,
) {
  const rows = await db.many<Notification & { email: string }>(sql`
    insert into notifications
      (user_id, kind, record_id, summary, reason, created_at)
    select *, ${now}::timestamptz
    from json_to_recordset(${JSON.stringify(notifications)})
      as given ("userId" uuid, kind text, "recordId" uuid, summary text, reason text)
    returning ${notificationColumns},
      (select email from users where users.id = user_id)`);
  return rows.map(({ email, ...notification }) => ({ email, notification }));
}

function notificationsOf(userId: string) {
  return sql`
    select ${notificationColumns} from notifications where user_id = ${userId}`;
}

export function selectNotifications(db: Db, userId: string, query: PageQuery) {
  return selectNewestFirst<Notification>(db, notificationsOf(userId), query);
}

export function selectNotification(db: Db, userId: string, id: string) {
  return db.maybeOne<Notification>(
    sql`${notificationsOf(userId)} and id = ${id}`,
  );
}

export function countUnreadNotifications(db: Db, userId: string) {
  return db.one<UnreadCount>(sql`
    select count(*)::int from notifications
    where user_id = ${userId} and read_at is null`);
}

export function updateNotificationsRead(
  db: Db,
  { userId, position }: Notification,
  { andEarlier }: ReadMark,
  now: Date,
) {
  return db.run(sql`
    update notifications set read_at = ${now}
    where user_id = ${userId} and read_at is null
      and position between ${andEarlier ? 0 : position} and ${position}`);
}

export async function upsertPushToken(
  db: Db,
  caller: Caller,
  { token, platform }: PushToken,
) {
  await db.run(sql`
    insert into push_tokens (session_id, user_id, token, platform)
    select id, user_id, ${token}, ${platform} from sessions
    where id = ${caller.sessionId} for key share
    on conflict (session_id) do update
      set token = excluded.token, platform = excluded.platform`);
}
