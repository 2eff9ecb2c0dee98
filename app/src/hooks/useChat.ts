import { useIsFocused } from '@react-navigation/native';
import type { Conversation, Message } from '@rotalight/core/chat/schemas';
import { lastUnbroken, positionOf } from '@rotalight/core/chat/thread';
import { useMutation, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { chatKeys, fetchPage, threadQuery } from '../services/chat/chatCache';
import type { Attachment } from '../services/files/attachments';
import { useAccount } from './useAccount';
import { useIsInFront } from './useIsInFront';
import { useDevice } from './useServices';

export function useConversations() {
  const { api } = useAccount();
  return useQuery({
    queryKey: chatKeys.conversations,
    queryFn: () => api.getAll<Conversation>('/conversations'),
  });
}

export function useUnreadMessageCount(): number {
  const { data = [] } = useConversations();
  return data.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

/** Fetches unread messages ahead, so that they can be read with no signal. */
export function useUnreadThreads() {
  const account = useAccount();
  const { data = [] } = useConversations();
  useQueries({
    queries: data
      .filter(({ unreadCount }) => unreadCount > 0)
      .map(({ id }) => threadQuery(account, id)),
  });
}

/** Oldest first. Undefined until the phone has fetched some of it. */
export function useThread(conversationId: string): Message[] | undefined {
  return useQuery(threadQuery(useAccount(), conversationId)).data;
}

export function useEarlierMessages(oldest: Message | undefined) {
  const account = useAccount();
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ conversationId, cursor }: Message) =>
      fetchPage(account, conversationId, cursor),
    networkMode: 'always',
    gcTime: 0,
  });
  if (!oldest || positionOf(oldest) === 1) return null;
  return { isPending, error, fetch: () => !isPending && mutate(oldest) };
}

/** Marks a conversation as read once the worker is looking at the whole of it. */
export function useMarkThreadRead(
  { id, unreadCount, lastMessage }: Conversation,
  thread: Message[] = [],
) {
  const { queryClient, readReceipts } = useAccount();
  const { notifications, crashReporter } = useDevice();
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();

  const newest = lastUnbroken(thread);
  const isCaughtUp =
    newest && lastMessage && positionOf(newest) >= positionOf(lastMessage);
  const cursor =
    isFocused && isInFront && unreadCount > 0 && isCaughtUp && newest.cursor;

  useEffect(() => {
    if (!cursor) return;
    queryClient.setQueryData<Conversation[]>(chatKeys.conversations, all =>
      all?.map(each => (each.id === id ? { ...each, unreadCount: 0 } : each)),
    );
    readReceipts.add({
      path: `/conversations/${id}/read`,
      body: { cursor },
      staleKey: chatKeys.conversations,
    });
    notifications.cancel([id]).catch(crashReporter.report);
  }, [id, cursor, queryClient, readReceipts, notifications, crashReporter]);
}

export function useSendMessage(conversationId: string) {
  const { outbox } = useAccount();
  return (body: string, photo?: Attachment) =>
    outbox.add(
      'message',
      { conversationId, body, attachmentFileId: photo?.id },
      photo && [photo],
    );
}
