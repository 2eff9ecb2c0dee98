import type { Page } from '@rotalight/core/api/paging';
import type { Message } from '@rotalight/core/chat/schemas';
import { lastUnbroken, mergeMessages } from '@rotalight/core/chat/thread';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Api } from '../api';
import { refresh } from '../push/refresh';

/** This many of the longest messages still fit in one stored value. */
const SAVED_MESSAGES = 30;

export const chatKeys = {
  conversations: ['chat', 'conversations'],
  /** Every message fetched so far, oldest first. It stays in memory. */
  thread: (conversationId: string) => ['chat', 'thread', conversationId],
  /** The end of the thread, which is kept on the phone. */
  saved: (conversationId: string) => ['chat', 'saved', conversationId],
};

type Parts = { api: Api; queryClient: QueryClient };

export function messagesPath(conversationId: string): string {
  return `/conversations/${conversationId}/messages`;
}

function knownMessages(queryClient: QueryClient, conversationId: string) {
  return (
    queryClient.getQueryData<Message[]>(chatKeys.thread(conversationId)) ??
    queryClient.getQueryData<Message[]>(chatKeys.saved(conversationId))
  );
}

function addMessages(
  queryClient: QueryClient,
  conversationId: string,
  arrived: Message[],
) {
  const known = knownMessages(queryClient, conversationId) ?? [];
  const thread = mergeMessages(known, arrived);
  queryClient.setQueryData(
    chatKeys.saved(conversationId),
    thread.slice(-SAVED_MESSAGES),
  );
  queryClient.setQueriesData(
    { queryKey: chatKeys.thread(conversationId) },
    thread,
  );
  return thread;
}

/** Takes in one new message, and fetches any that should have come before it. */
export function receiveMessage(queryClient: QueryClient, message: Message) {
  const { conversationId } = message;
  const thread = addMessages(queryClient, conversationId, [message]);
  if (lastUnbroken(thread) !== thread.at(-1))
    refresh(queryClient, chatKeys.thread(conversationId));
  refresh(queryClient, chatKeys.conversations);
}

/** The page before a cursor or, with none, the newest. */
export async function fetchPage(
  { api, queryClient }: Parts,
  conversationId: string,
  cursor?: string,
) {
  const page = await api.get<Page<Message>>(messagesPath(conversationId), {
    cursor,
  });
  return addMessages(queryClient, conversationId, page.items);
}

async function catchUp(parts: Parts, conversationId: string) {
  const { api, queryClient } = parts;
  const known = knownMessages(queryClient, conversationId) ?? [];
  const since = lastUnbroken(known)?.cursor;
  if (!since) return fetchPage(parts, conversationId);

  const missed = await api.getAll<Message>(messagesPath(conversationId), {
    since,
  });
  return addMessages(queryClient, conversationId, missed);
}

export function threadQuery(parts: Parts, conversationId: string) {
  return queryOptions({
    queryKey: chatKeys.thread(conversationId),
    queryFn: () => catchUp(parts, conversationId),
    initialData: () => knownMessages(parts.queryClient, conversationId),
    staleTime: 0,
    // It compares by index, so an earlier page would copy every message.
    structuralSharing: false,
    meta: { isSaved: false },
  });
}
