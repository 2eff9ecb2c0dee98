import type { Notification } from '@rotalight/core/notifications/schemas';
import { inboxKeys } from './useInbox';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery<Notification>(
    inboxKeys.list('notifications'),
    '/notifications',
  );
}
