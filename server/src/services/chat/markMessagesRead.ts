import type { CallerContext } from '../../context';
import { updateMessagesRead } from './messageQueries';
import { readConversation } from './readConversation';

/** Stops at the cursor, as the reader hasn't seen what arrived after it. */
export async function markMessagesRead(
  context: CallerContext,
  conversationId: string,
  cursor: string,
) {
  const { db, clock, live, caller } = context;
  const { userId } = await readConversation(context, conversationId);
  const read = {
    conversationId,
    cursor,
    isFromStaff: caller.role !== 'staff',
    readAt: clock.now().toISOString(),
  };
  if (await updateMessagesRead(db, read))
    live
      .userAndCoordinators(userId, caller.agencyId)
      .emit('message.read', read);
}
