import { randomUUID } from 'node:crypto';
import { createSocket } from '@rotalight/app/services/socket';
import type { EmittedMessage, Message } from '@rotalight/core/chat/schemas';

type Parties = {
  conversationId: string;
  worker: { id: string };
  coordinator: { id: string };
};

/** One conversation's far end, in process. Hand `createSocket` to the app. */
export function createChatFake({
  conversationId,
  worker,
  coordinator,
}: Parties) {
  const messages: Message[] = [];
  // Only its emitter is used: it is never opened.
  const socket = createSocket('http://chat.invalid');

  function deliver(senderId: string, { id, at, body }: EmittedMessage) {
    const message: Message = {
      id,
      conversationId,
      cursor: String(messages.length + 1),
      senderId,
      isFromStaff: senderId === worker.id,
      body,
      attachmentFileId: null,
      attachmentMime: null,
      sentAt: at,
      deviceAt: at,
      isClockWrong: false,
      readAt: null,
    };
    messages.push(message);
    socket.listeners('message.new').forEach(listener => listener(message));
    return message;
  }

  Object.assign(socket, {
    connect() {
      socket.connected = true;
      [...socket.listeners('connect')].forEach(listener => listener());
    },
    disconnect() {
      socket.connected = false;
    },
    emitWithAck: (_event: 'message.send', sent: EmittedMessage) =>
      Promise.resolve(deliver(worker.id, sent)),
  });

  return {
    createSocket: () => socket,
    messages,
    agencySays: (body: string, at: string) =>
      deliver(coordinator.id, { id: randomUUID(), at, conversationId, body }),
  };
}
