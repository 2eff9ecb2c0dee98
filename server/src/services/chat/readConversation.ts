import type { CallerContext } from '../../context';
import { orNotFound } from '../refusals';
import { selectConversation } from './conversationQueries';

export function readConversation(
  { db, caller }: CallerContext,
  conversationId: string,
) {
  return orNotFound(
    'conversation',
    selectConversation(db, caller, conversationId),
  );
}
