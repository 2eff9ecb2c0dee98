import type { Page } from '@rotalight/core/api/paging';
import type { Message, MessageQuery } from '@rotalight/core/chat/schemas';
import type { CallerContext } from '../../context';
import { selectMessagesAfter, selectMessagesBefore } from './messageQueries';
import { readConversation } from './readConversation';

/** Its `nextCursor` is a message's own, so a client can page from any message. */
export async function listMessages(
  context: CallerContext,
  conversationId: string,
  { since, cursor, limit }: MessageQuery,
): Promise<Page<Message>> {
  const { db } = context;
  const { id } = await readConversation(context, conversationId);
  const rows = since
    ? await selectMessagesAfter(db, id, cursor ?? since, limit + 1)
    : await selectMessagesBefore(db, id, cursor, limit + 1);

  const page = rows.slice(0, limit);
  const edge = rows.length > limit ? page.at(-1) : undefined;
  return {
    items: since ? page : page.reverse(),
    nextCursor: edge?.cursor ?? null,
  };
}
