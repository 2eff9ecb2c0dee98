import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { selectConversation } from './conversationQueries';

export async function readConversation(
  { db, caller }: CallerContext,
  conversationId: string,
) {
  const conversation = await selectConversation(db, caller, conversationId);
  if (!conversation) throw notFound('conversation');
  return conversation;
}
