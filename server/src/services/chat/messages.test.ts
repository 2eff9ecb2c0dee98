import assert from 'node:assert/strict';
import { test } from 'node:test';
import { positionOf } from '@rotalight/core/chat/thread';
import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import { aWorker, aWrite } from '@rotalight/dev/testing/builders';
import { aChat, aMessage } from '@rotalight/dev/testing/chat';
import { aFile } from '@rotalight/dev/testing/files';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

function range(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, n) => first + n);
}

test('with no cursor comes the newest page, oldest first', async () => {
  const { worker, path, fillWith } = await aChat(server);
  await fillWith(60);
  const { body } = await worker.get(`${path}/messages`);
  assert.deepEqual(body.items.map(positionOf), range(11, 60));
});

test('the newest page leads on to the one before it', async () => {
  const { worker, path, fillWith } = await aChat(server);
  await fillWith(60);
  const { nextCursor } = (await worker.get(`${path}/messages`)).body;
  const { body } = await worker.get(`${path}/messages?cursor=${nextCursor}`);
  assert.deepEqual(body.items.map(positionOf), range(1, 10));
});

test('250 missed messages come in order, with no gap', async () => {
  const { worker, path, fillWith } = await aChat(server);
  await fillWith(251);
  const missed = `${path}/messages?since=1&limit=200`;

  const first = (await worker.get(missed)).body;
  const second = (await worker.get(`${missed}&cursor=${first.nextCursor}`))
    .body;

  assert.deepEqual(
    [...first.items, ...second.items].map(positionOf),
    range(2, 251),
  );
});

test('a reader skips nothing while messages are written at once', async () => {
  const { worker, path, agencySays, workerSays } = await aChat(server);
  const writing = Promise.all(
    range(1, 20).flatMap(() => [agencySays('Ping'), workerSays('Pong')]),
  );

  const seen: number[] = [];
  while (seen.at(-1) !== 40) {
    const { body } = await worker.get(
      `${path}/messages?since=${seen.at(-1) ?? 0}`,
    );
    seen.push(...body.items.map(positionOf));
  }
  await writing;

  assert.deepEqual(seen, range(1, 40));
});

test('a repeated message leaves no gap in the cursors', async () => {
  const { worker, path, workerSays } = await aChat(server);
  const write = aWrite({ body: 'Hello' });
  await Promise.all(
    range(1, 5).map(() => worker.post(`${path}/messages`, write)),
  );
  assert.equal((await workerSays('Next')).cursor, '2');
});

test('somebody else’s message id is refused', async () => {
  const { worker, path, agencySays } = await aChat(server);
  const { id } = await agencySays('Hello');
  const { body } = await worker.post(`${path}/messages`, { id, body: 'Mine' });
  assert.equal(body.code, 'id_taken');
});

test('a cursor that no message could have is refused by name', async () => {
  const { worker, path } = await aChat(server);
  const { body } = await worker.get(`${path}/messages?since=99999999999`);
  assert.deepEqual(body.fields, {
    since: 'Use a nextCursor, or the cursor of a message.',
  });
});

test('a photo from the agency opens for its worker and no other', async () => {
  const { agency, coordinator, worker, conversationId } = await aChat(server);
  const colleague = await aWorker(agency);
  const photo = await aFile(coordinator, sampleFiles.jpeg().bytes);
  await aMessage(coordinator, conversationId, '', photo.id);

  assert.equal((await worker.get(`/files/${photo.id}`)).status, 200);
  assert.equal((await colleague.get(`/files/${photo.id}`)).status, 404);
});

test('a message can’t carry somebody else’s file', async () => {
  const { coordinator, worker, path } = await aChat(server);
  const { id } = await aFile(coordinator, sampleFiles.jpeg().bytes);
  const write = aWrite({ body: '', attachmentFileId: id });
  assert.equal((await worker.post(`${path}/messages`, write)).status, 404);
});

test('a message can’t carry a PDF', async () => {
  const { worker, path } = await aChat(server);
  const write = aWrite({
    body: '',
    attachmentFileId: (await aFile(worker)).id,
  });
  assert.equal((await worker.post(`${path}/messages`, write)).status, 422);
});

for (const parameter of ['cursor', 'since']) {
  test(`the nextCursor of missed messages, sent alone as ${parameter}, leads forwards`, async () => {
    const { worker, path, fillWith } = await aChat(server);
    await fillWith(60);
    const { nextCursor } = (await worker.get(`${path}/messages?since=1`)).body;
    const { body } = await worker.get(
      `${path}/messages?${parameter}=${nextCursor}`,
    );
    assert.deepEqual(body.items.map(positionOf), range(52, 60));
  });
}
