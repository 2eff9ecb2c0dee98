import { idParams } from '@rotalight/core/api/fields';
import { pageOf } from '@rotalight/core/api/paging';
import {
  conversationQuerySchema,
  conversationSchema,
  messageQuerySchema,
  messageSchema,
  newConversationSchema,
  postedMessageSchema,
  readUpToSchema,
} from '@rotalight/core/chat/schemas';
import { selectConversations } from '../services/chat/conversationQueries';
import { listMessages } from '../services/chat/listMessages';
import { markMessagesRead } from '../services/chat/markMessagesRead';
import { readConversation } from '../services/chat/readConversation';
import { sendMessage } from '../services/chat/sendMessage';
import { startConversation } from '../services/chat/startConversation';
import { controller } from './controller';

export const list = controller({
  summary:
    'Conversations with their last message and unread count, latest first',
  query: conversationQuerySchema,
  answer: pageOf(conversationSchema),
  handle: ({ db, caller }, { query }) => selectConversations(db, caller, query),
});

export const read = controller({
  summary: 'One conversation',
  params: idParams,
  answer: conversationSchema,
  handle: (context, { params }) => readConversation(context, params.id),
});

export const start = controller({
  summary: 'Start another conversation with a worker',
  body: newConversationSchema,
  answer: conversationSchema,
  handle: (context, { body }) => startConversation(context, body),
});

export const messages = controller({
  summary: 'The messages after `since`, or else the newest page; oldest first',
  params: idParams,
  query: messageQuerySchema,
  answer: pageOf(messageSchema),
  handle: (context, { params, query }) =>
    listMessages(context, params.id, query),
});

export const send = controller({
  summary: 'Send a message, as the socket’s `message.send` does',
  params: idParams,
  body: postedMessageSchema,
  answer: messageSchema,
  handle: (context, { params, body }) =>
    sendMessage(context, { ...body, conversationId: params.id }),
});

export const markRead = controller({
  summary: 'Mark the other side’s messages as read, as far as a cursor',
  params: idParams,
  body: readUpToSchema,
  handle: (context, { params, body }) =>
    markMessagesRead(context, params.id, body.cursor),
});
