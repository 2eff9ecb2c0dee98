import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aWorker, aWrite, today } from '@rotalight/dev/testing/builders';
import {
  aChat,
  aMessage,
  latestConversationOf,
} from '@rotalight/dev/testing/chat';
import { nextEvent, openSocket } from '@rotalight/dev/testing/sockets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function aConnectedChat() {
  const chat = await aChat(server);
  const socket = await openSocket(server.url, chat.worker.tokens.accessToken);
  return {
    ...chat,
    socket,
    write: aWrite({ conversationId: chat.conversationId, body: 'Hello' }),
    send: (payload: unknown) => socket.emitWithAck('message.send', payload),
  };
}

test('a message is acknowledged with its record', async () => {
  const { send, write, storedMessages } = await aConnectedChat();
  assert.deepEqual([await send(write)], await storedMessages());
});

test('a resent message is stored once, and acknowledged again', async () => {
  const { send, write, storedMessages } = await aConnectedChat();
  await send(write);
  assert.deepEqual([await send(write)], await storedMessages());
});

test('a worker’s message reaches the coordinators', async () => {
  const { coordinator, send, write } = await aConnectedChat();
  const office = await openSocket(server.url, coordinator.tokens.accessToken);
  const heard = nextEvent(office, 'message.new');
  assert.deepEqual(await send(write), await heard);
});

for (const length of [5, 10_000]) {
  test(`a message of ${length} characters reaches a phone on another server`, async () => {
    const { worker, agencySays } = await aChat(server);
    const phone = await openSocket(
      await server.startAnother(),
      worker.tokens.accessToken,
    );
    const heard = nextEvent(phone, 'message.new');
    assert.deepEqual(await agencySays('é'.repeat(length)), await heard);
  });
}

test('a colleague hears nothing of a conversation', async () => {
  const { agency, coordinator, agencySays } = await aChat(server);
  const colleague = await aWorker(agency);
  const socket = await openSocket(server.url, colleague.tokens.accessToken);
  const firstHeard = nextEvent(socket, 'message.new');

  await agencySays('Private');
  const { id } = await latestConversationOf(colleague);
  const theirOwn = await aMessage(coordinator, id, 'For you');

  assert.deepEqual(await firstHeard, theirOwn);
});

test('a message to a colleague’s conversation is a 404', async () => {
  const { agency, send, write } = await aConnectedChat();
  const { id } = await latestConversationOf(await aWorker(agency));
  assert.equal((await send({ ...write, conversationId: id })).status, 404);
});

test('a wrong clock is corrected and flagged, and its own time kept', async () => {
  const { send, write } = await aConnectedChat();
  const { sentAt, deviceAt, isClockWrong } = await send({
    ...write,
    at: today('10:30'),
    deviceTime: today('10:45'),
  });
  assert.deepEqual(
    [sentAt, deviceAt, isClockWrong],
    [today('08:30'), today('10:30'), true],
  );
});

test('a payload that isn’t a message is answered as invalid', async () => {
  const { send, write } = await aConnectedChat();
  const bodies = ['  ', '\0', 'a'.repeat(10_001), 7];
  const payloads = [
    null,
    'text',
    [],
    Buffer.from('bytes'),
    ...bodies.map(body => ({ ...write, body })),
  ];
  for (const payload of payloads)
    assert.equal((await send(payload)).code, 'invalid');
});

test('a message that asks for no acknowledgement is still delivered', async () => {
  const { socket, write, storedMessages } = await aConnectedChat();
  socket.emit('message.send', write);
  assert.deepEqual(
    [await nextEvent(socket, 'message.new')],
    await storedMessages(),
  );
});

test('a lost database connection is answered with a 503, and the resend works', async () => {
  const { send, write } = await aConnectedChat();
  await server.query(`
    create function hang_up() returns trigger language plpgsql as
      'begin perform pg_terminate_backend(pg_backend_pid()); return new; end';
    create trigger hang_up before insert on messages
      for each row execute function hang_up()`);
  const { status } = await send(write);
  await server.query('drop function hang_up cascade');

  assert.equal(status, 503);
  assert.equal((await send(write)).cursor, '1');
});
