import type {
  ReadMark,
  UnreadCount,
} from '@rotalight/core/notifications/schemas';
import { useQuery } from '@tanstack/react-query';
import { changePages } from '../services/pagedCache';
import { useAccount } from './useAccount';
import { useDevice } from './useServices';

/** A list with unread marks. Its name is also its path and its query key. */
export type Inbox = 'news' | 'notifications';
export type InboxItem = { id: string; readAt: string | null };

export const inboxKeys = {
  list: (inbox: Inbox) => [inbox, 'list'],
  unread: (inbox: Inbox) => [inbox, 'unread'],
};

export function useUnreadCount(inbox: Inbox): number {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: inboxKeys.unread(inbox),
    queryFn: () => api.get<UnreadCount>(`/${inbox}/unread`),
  });
  return data?.count ?? 0;
}

/** Clears an unread mark at once, with or without a signal. */
export function useMarkRead(inbox: Inbox) {
  const { queryClient, readReceipts } = useAccount();
  const { system, notifications, crashReporter } = useDevice();

  return (id: string, mark: ReadMark = { andEarlier: false }) => {
    const readAt = system.now().toISOString();
    changePages<InboxItem>(queryClient, inboxKeys.list(inbox), items =>
      items.map(item =>
        mark.andEarlier || item.id === id ? { ...item, readAt } : item,
      ),
    );
    queryClient.setQueryData<UnreadCount>(inboxKeys.unread(inbox), unread => ({
      count: unread?.count && !mark.andEarlier ? unread.count - 1 : 0,
    }));
    readReceipts.add({
      path: `/${inbox}/${id}/read`,
      body: mark,
      staleKey: [inbox],
    });
    notifications.cancel([id]).catch(crashReporter.report);
  };
}
