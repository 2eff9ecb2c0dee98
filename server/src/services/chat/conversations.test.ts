import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { aChat, latestConversationOf } from '@rotalight/dev/testing/chat';
import type { Client } from '@rotalight/dev/testing/client';
import { nextEvent, openSocket } from '@rotalight/dev/testing/sockets';
import { START_TIME } from '@rotalight/dev/testing/time';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function listedNames(coordinator: Client, query = '') {
  const { body } = await coordinator.get(`/admin/conversations?${query}`);
  return body.items.map((item: { workerName: string }) => item.workerName);
}

async function anaWritesAndBenDoesNot() {
  const chat = await aChat(server);
  await aWorker(chat.agency, { firstName: 'Ben', lastName: 'Cole' });
  await chat.workerSays('Hello');
  return chat;
}

test('an invitation opens a conversation named after the agency', async () => {
  const { worker } = await aChat(server);
  assert.equal((await latestConversationOf(worker)).title, 'Harbour Staffing');
});

test('a conversation carries its last message', async () => {
  const { worker, agencySays } = await aChat(server);
  await agencySays('One');
  const last = await agencySays('Two');
  assert.deepEqual((await latestConversationOf(worker)).lastMessage, last);
});

test('only the other side’s messages count as unread', async () => {
  const { worker, agencySays, workerSays } = await aChat(server);
  await agencySays('Free on Friday?');
  await workerSays('Yes');
  assert.equal((await latestConversationOf(worker)).unreadCount, 1);
});

test('reading stops at the cursor', async () => {
  const { worker, path, agencySays } = await aChat(server);
  const { cursor } = await agencySays('Seen');
  await agencySays('Not seen yet');
  await worker.post(`${path}/read`, { cursor });
  assert.equal((await latestConversationOf(worker)).unreadCount, 1);
});

test('a conversation says how far the other side has read', async () => {
  const { worker, coordinator, path, workerSays } = await aChat(server);
  const { cursor } = await workerSays('Seen');
  await workerSays('Not seen yet');
  await coordinator.post(`/admin${path}/read`, { cursor });
  assert.equal((await latestConversationOf(worker)).readUpTo, cursor);
});

test('the sender hears that a message was read', async () => {
  const { worker, coordinator, path, workerSays } = await aChat(server);
  const { conversationId, cursor } = await workerSays('Hello');
  const socket = await openSocket(server.url, worker.tokens.accessToken);
  const heard = nextEvent(socket, 'message.read');

  await coordinator.post(`/admin${path}/read`, { cursor });

  assert.deepEqual(await heard, {
    conversationId,
    cursor,
    isFromStaff: true,
    readAt: START_TIME,
  });
});

test('the office pages through conversations, the latest first', async () => {
  const { coordinator } = await anaWritesAndBenDoesNot();
  const { body } = await coordinator.get('/admin/conversations?limit=1');
  assert.deepEqual(
    await listedNames(coordinator, `cursor=${body.nextCursor}`),
    ['Ben Cole'],
  );
});

test('the office finds a conversation by the worker’s name', async () => {
  const { coordinator } = await anaWritesAndBenDoesNot();
  assert.deepEqual(await listedNames(coordinator, 'search=col'), ['Ben Cole']);
});

test('the office can list only what it has not read', async () => {
  const { coordinator } = await anaWritesAndBenDoesNot();
  assert.deepEqual(await listedNames(coordinator, 'unread=true'), [
    'Ana Silva',
  ]);
});

test('starting a conversation twice under one title gives one conversation', async () => {
  const { worker, coordinator } = await aChat(server);
  const payroll = { userId: worker.id, title: 'Payroll' };
  await coordinator.post('/admin/conversations', payroll);
  await coordinator.post('/admin/conversations', payroll);
  assert.equal((await worker.get('/conversations')).body.items.length, 2);
});

test('a conversation can’t be started with another agency’s worker', async () => {
  const { worker } = await aChat(server);
  const { coordinator } = await anAgency(server);
  const { status } = await coordinator.post('/admin/conversations', {
    userId: worker.id,
    title: 'Payroll',
  });
  assert.equal(status, 404);
});

test('a colleague’s conversation is a 404', async () => {
  const { agency, path } = await aChat(server);
  const colleague = await aWorker(agency);
  assert.equal((await colleague.get(`${path}/messages`)).status, 404);
});

test('another agency’s conversation is a 404', async () => {
  const { path } = await aChat(server);
  const { coordinator } = await anAgency(server);
  assert.equal((await coordinator.get(`/admin${path}/messages`)).status, 404);
});
