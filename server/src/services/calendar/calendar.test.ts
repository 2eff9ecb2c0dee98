import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  anAssignedShift,
  aShift,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { recordFrom } from '@rotalight/dev/testing/client';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';
import request from 'supertest';

const server = useTestServer();
const evening = { startAt: today('18:00'), endAt: today('22:00') };

async function aSubscription(terms = {}) {
  const parts = await anAssignedShift(server, terms);
  const { url } = (await parts.worker.post('/calendar')).body;
  const download = () => request(server.url).get(new URL(url).pathname);

  async function valuesOf(name) {
    const { text } = await download();
    return [...text.matchAll(new RegExp(`^${name}:(.*)`, 'gm'))].map(
      ([, value]) => value,
    );
  }
  return { ...parts, url, download, valuesOf };
}

test('the link gives a calendar with no sign-in', async () => {
  const { download } = await aSubscription();
  const { status, type } = await download();
  assert.deepEqual([status, type], [200, 'text/calendar']);
});

test('the feed holds the worker’s own shifts alone', async () => {
  const { agency, shift, valuesOf } = await aSubscription();
  await aShift(agency);
  await aShift(agency, { assigneeId: (await aWorker(agency)).id });
  assert.deepEqual(await valuesOf('UID'), [shift.id]);
});

test('a requested shift is tentative', async () => {
  const { agency, worker, valuesOf } = await aSubscription();
  const { id } = await aShift(agency, { ...evening, needsApproval: true });
  await worker.post(`/shifts/${id}/accept`);
  assert.deepEqual(await valuesOf('STATUS'), ['CONFIRMED', 'TENTATIVE']);
});

test('a changed shift updates its entry', async () => {
  const { agency, shift, valuesOf } = await aSubscription();
  await recordFrom(
    agency.coordinator.patch(`/admin/shifts/${shift.id}`, evening),
  );
  assert.deepEqual(
    await Promise.all(['UID', 'SEQUENCE', 'DTSTART'].map(valuesOf)),
    [[shift.id], ['1'], ['20270301T180000Z']],
  );
});

test('a cancelled shift leaves the feed', async () => {
  const { agency, shift, valuesOf } = await aSubscription();
  await recordFrom(
    agency.coordinator.post(`/admin/shifts/${shift.id}/cancel`, {
      reason: 'The site is shut.',
    }),
  );
  assert.deepEqual(await valuesOf('BEGIN'), ['VCALENDAR']);
});

test('the feed shows neither pay nor notes', async () => {
  const { download } = await aSubscription({ notes: 'Door code' });
  assert.doesNotMatch((await download()).text, /12\.50|100\.00|Door code/);
});

test('a role’s text can’t add a line to the feed', async () => {
  const { valuesOf } = await aSubscription({
    role: 'Cook\r\nSTATUS:CANCELLED',
  });
  assert.deepEqual(await valuesOf('STATUS'), ['CONFIRMED']);
});

test('asking for a link again gives the same one', async () => {
  const { worker, url } = await aSubscription();
  assert.equal((await worker.post('/calendar')).body.url, url);
});

test('a revoked link stays dead once there is a new one', async () => {
  const { worker, download } = await aSubscription();
  await worker.delete('/calendar');
  await worker.post('/calendar');
  assert.equal((await download()).status, 404);
});

test('a suspended worker’s link stops working', async () => {
  const { agency, worker, download } = await aSubscription();
  await agency.coordinator.patch(`/admin/staff/${worker.id}`, {
    status: 'suspended',
  });
  assert.equal((await download()).status, 404);
});
