import type { ReadMark } from '@rotalight/core/notifications/schemas';
import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { selectNotification, updateNotificationsRead } from './queries';

export async function markNotificationRead(
  { db, clock, caller }: CallerContext,
  id: string,
  mark: ReadMark,
) {
  const notification = await selectNotification(db, caller.userId, id);
  if (!notification) throw notFound('notification');
  await updateNotificationsRead(db, notification, mark, clock.now());
}
