import type { Notification } from '@rotalight/core/notifications/schemas';
import sql from 'sql-template-tag';
import type { Db } from '../../database/database';

type NewNotification = Omit<Notification, 'id' | 'createdAt' | 'readAt'>;

const notificationColumns = sql`
  id, kind, user_id as "userId", record_id as "recordId", summary, reason,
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
