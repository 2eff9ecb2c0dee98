import type { ReadMark } from '@rotalight/core/notifications/schemas';
import type { CallerContext } from '../../context';
import { orNotFound } from '../refusals';
import { selectNotification, updateNotificationsRead } from './queries';

export async function markNotificationRead(
  { db, clock, caller }: CallerContext,
  id: string,
  mark: ReadMark,
) {
  const notification = await orNotFound(
    'notification',
    selectNotification(db, caller.userId, id),
  );
  await updateNotificationsRead(db, notification, mark, clock.now());
}
