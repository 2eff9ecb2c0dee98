import type { ApiErrorBody } from '../api/ApiError';
import type { EmittedMessage, Message } from '../chat/schemas';
import type { Headline } from '../news/schemas';
import type { Notification } from '../notifications/schemas';
import type { SafetyEvents } from '../safety/events';

/** An API error, with the status that HTTP would have given it. */
export type SocketError = ApiErrorBody & { status: number };

/** One side's messages have been read, as far as the cursor. */
export type MessagesRead = Pick<
  Message,
  'conversationId' | 'cursor' | 'isFromStaff' | 'readAt'
>;

/** What the server emits on the socket. */
export type ServerEvents = SafetyEvents & {
  'config.changed': () => void;
  'message.new': (message: Message) => void;
  'message.read': (read: MessagesRead) => void;
  'news.published': (headline: Headline) => void;
  'news.withdrawn': () => void;
  'notification.new': (notification: Notification) => void;
};

/** What a client emits. */
export type ClientEvents = {
  'message.send': (
    message: EmittedMessage,
    acknowledge: (answer: Message | SocketError) => void,
  ) => void;
};
