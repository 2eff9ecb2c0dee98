import type { Page } from '@rotalight/core/api/paging';
import type { Message, MessageQuery } from '@rotalight/core/chat/schemas';
import type { CallerContext } from '../../context';
import { selectMessagesAfter, selectMessagesBefore } from './messageQueries';
import { readConversation } from './readConversation';

const FORWARDS = 'after-';

/** A client can page from any message's cursor. A `nextCursor` keeps its direction. */
export async function listMessages(
  context: CallerContext,
  conversationId: string,
  { since, cursor, limit }: MessageQuery,
): Promise<Page<Message>> {
  const { db } = context;
  const { id } = await readConversation(context, conversationId);
  const isForwards = Boolean(since) || cursor?.startsWith(FORWARDS);
  const from = (cursor ?? since)?.replace(FORWARDS, '');
  const rows =
    isForwards && from
      ? await selectMessagesAfter(db, id, from, limit + 1)
      : await selectMessagesBefore(db, id, from, limit + 1);

  const page = rows.slice(0, limit);
  const edge = rows.length > limit ? page.at(-1) : undefined;
  return {
    items: isForwards ? page : page.reverse(),
    nextCursor: edge ? (isForwards ? FORWARDS : '') + edge.cursor : null,
  };
}
