import type { NewConversation } from '@rotalight/core/chat/schemas';
import type { CallerContext } from '../../context';
import { orNotFound } from '../refusals';
import { upsertConversation } from './conversationQueries';
import { readConversation } from './readConversation';

export async function startConversation(
  context: CallerContext,
  conversation: NewConversation,
) {
  const { db, caller } = context;
  const started = await orNotFound(
    'worker',
    upsertConversation(db, caller.agencyId, conversation),
  );
  return readConversation(context, started.id);
}
