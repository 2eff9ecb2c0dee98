import { Badge } from '@mantine/core';
import type { Conversation } from '@rotalight/core/chat/schemas';
import { useLiveEvent } from '../../hooks/useLive';
import { useList } from '../../hooks/useQueries';
import { refresh } from '../../services/queryClient';

/** Always on screen, so it keeps the page's own list live too. */
export function UnreadChatCount() {
  const { data, hasNextPage } = useList<Conversation>('/admin/conversations', {
    unread: true,
  });
  useLiveEvent('message.new', () => refresh('/admin/conversations'));
  useLiveEvent('message.read', () => refresh('/admin/conversations'));
  if (!data?.length) return null;
  return <Badge size="md">{`${data.length}${hasNextPage ? '+' : ''}`}</Badge>;
}
