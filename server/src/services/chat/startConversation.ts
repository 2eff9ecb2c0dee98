import type { NewConversation } from '@rotalight/core/chat/schemas';
import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { upsertConversation } from './conversationQueries';
import { readConversation } from './readConversation';

export async function startConversation(
  context: CallerContext,
  conversation: NewConversation,
) {
  const { db, caller } = context;
  const started = await upsertConversation(db, caller.agencyId, conversation);
  if (!started) throw notFound('worker');
  return readConversation(context, started.id);
}
