import { ApiError, unreachable } from '@rotalight/core/api/ApiError';
import type { EmittedMessage, Message } from '@rotalight/core/chat/schemas';
import type { SocketError } from '@rotalight/core/live/events';
import { SECOND_MS } from '@rotalight/core/time/dates';
import type { Sender, WriteKind } from '../outbox/WriteKind';
import { messagesPath, receiveMessage } from './chatCache';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15 * SECOND_MS;

type QueuedMessage = Omit<EmittedMessage, 'deviceTime'>;

async function emit({ socket, system }: Sender, queued: QueuedMessage) {
  const deviceTime = system.now().toISOString();
  const answer = (await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message.send', { ...queued, deviceTime })
    .catch((cause: unknown) => {
      // A silent socket is a dead one, and closing it opens another.
      if (socket.connected) socket.disconnect();
      throw unreachable(cause);
    })) as Message | SocketError;
  if ('code' in answer) throw new ApiError(answer.status, answer);
  return answer;
}

const message: WriteKind<QueuedMessage> = {
  lane: 'paperwork',
  label: 'chat.message',
  async send(sender, queued) {
    // Where a network blocks sockets, a message mustn't hold up the timesheet behind it.
    const sent = sender.socket.connected
      ? await emit(sender, queued)
      : await sender.api.post<Message>(
          messagesPath(queued.conversationId),
          queued,
        );
    receiveMessage(sender.queryClient, sent);
  },
};

export const chatWrites = { message };
