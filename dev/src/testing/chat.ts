import { randomUUID } from 'node:crypto';
import type { Page } from '@rotalight/core/api/paging';
import type { Conversation, Message } from '@rotalight/core/chat/schemas';
import { anAgency, aWorker } from './builders';
import { recordFrom, type Client } from './client';
import type { TestServer } from './TestServer';
import { START_TIME } from './time';

export async function latestConversationOf(worker: Client) {
  const { items } = await recordFrom<Page<Conversation>>(
    worker.get('/conversations'),
  );
  if (!items[0]) throw new Error(`${worker.email} has no conversation.`);
  return items[0];
}

/** Sends a message as a worker or a coordinator. */
export function aMessage(
  sender: Client,
  conversationId: string,
  body: string,
  attachmentFileId?: string,
) {
  const root = sender.role === 'coordinator' ? '/admin' : '';
  return recordFrom<Message>(
    sender.post(`${root}/conversations/${conversationId}/messages`, {
      id: randomUUID(),
      body,
      attachmentFileId,
    }),
  );
}

/** A new agency, its one worker and their empty conversation. */
export async function aChat(server: TestServer) {
  const agency = await anAgency(server);
  const { coordinator } = agency;
  const worker = await aWorker(agency);
  const { id } = await latestConversationOf(worker);

  return {
    agency,
    coordinator,
    worker,
    conversationId: id,
    path: `/conversations/${id}`,
    agencySays: (body: string) => aMessage(coordinator, id, body),
    workerSays: (body: string) => aMessage(worker, id, body),
    /** The newest page, as the office gets it. */
    storedMessages: async () => {
      const call = coordinator.get(`/admin/conversations/${id}/messages`);
      return (await recordFrom<Page<Message>>(call)).items;
    },
    /** Adds messages that no socket hears of, named "Message 7" by their place. */
    fillWith: (count: number) =>
      server.query(
        `with counted as (
          update conversations set last_position = last_position + $3
          where id = $1 returning last_position)
        insert into messages (id, conversation_id, position, sender_id,
          is_from_staff, body, sent_at, device_at)
        select gen_random_uuid(), $1, n, $2, false, 'Message ' || n, $4, $4
        from counted, generate_series(last_position - $3 + 1, last_position) n`,
        [id, coordinator.id, count, START_TIME],
      ),
  };
}
