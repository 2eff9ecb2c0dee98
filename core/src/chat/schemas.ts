import { z } from 'zod';
import {
  freeText,
  id,
  instant,
  queuedWrite,
  says,
  shortText,
} from '../api/fields';
import { pageQuery, searchQuery } from '../api/paging';
import { fileSchema } from '../files/schemas';

/** A message's place in its conversation: 1, 2, 3 and so on, with no gap. */
const cursor = z.string().regex(/^\d{1,9}$/, 'Use the cursor of a message.');

export const messageSchema = z.object({
  id,
  conversationId: id,
  cursor,
  senderId: id,
  /** From the worker, and not from one of the coordinators. */
  isFromStaff: z.boolean(),
  body: z.string(),
  attachmentFileId: id.nullable(),
  attachmentMime: fileSchema.shape.mime.nullable(),
  sentAt: instant,
  /** What the sender's own clock said. */
  deviceAt: instant,
  isClockWrong: z.boolean(),
  readAt: instant.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageContentSchema = z
  .object({ body: freeText, attachmentFileId: id.nullish() })
  .refine(({ body, attachmentFileId }) => body || attachmentFileId, {
    ...says('invalid.emptyMessage'),
    path: ['body'],
  });

/** Over HTTP, where the path names the conversation. */
export const postedMessageSchema = messageContentSchema.safeExtend({
  id,
  at: instant.optional(),
});
export type PostedMessage = z.infer<typeof postedMessageSchema>;

export const emittedMessageSchema = messageContentSchema.safeExtend({
  ...queuedWrite.shape,
  conversationId: id,
  /** Stands for the `X-Device-Time` header, which an event can't carry. */
  deviceTime: instant.optional(),
});
export type EmittedMessage = z.infer<typeof emittedMessageSchema>;

/** A message's cursor, or a nextCursor that leads forwards from one. */
const pageCursor = z
  .string()
  .regex(/^(after-)?\d{1,9}$/, 'Use a nextCursor, or the cursor of a message.');

/** With `since`, pages run forwards from it. Without, they run back in time. */
export const messageQuerySchema = pageQuery.extend({
  since: pageCursor.optional(),
  cursor: pageCursor.optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const readUpToSchema = z.object({ cursor });

export const conversationSchema = z.object({
  id,
  userId: id,
  workerName: z.string(),
  title: shortText,
  lastMessage: messageSchema.nullable(),
  /** When the last message reached the server, or 1970 with none. */
  activeAt: instant,
  unreadCount: z.int(),
  /** The other side has read the caller's messages as far as this cursor. */
  readUpTo: cursor,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const newConversationSchema = conversationSchema.pick({
  userId: true,
  title: true,
});
export type NewConversation = z.infer<typeof newConversationSchema>;

/** It searches the worker's name and address. */
export const conversationQuerySchema = searchQuery.extend({
  unread: z.stringbool().optional(),
});
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;
