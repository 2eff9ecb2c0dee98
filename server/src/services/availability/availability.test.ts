import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aBlock, aNewBlock } from '@rotalight/dev/testing/availability';
import {
  anAgency,
  anAssignedShift,
  aWorker,
} from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const MARCH = '/availability?from=2027-03-01&to=2027-03-31';

async function daysInMarch(worker, kind = 'unavailable') {
  const { body } = await worker.get(MARCH);
  return body.items
    .filter(each => each.kind === kind)
    .map(each => new Date(each.startAt).getUTCDate());
}

async function mondayMornings(terms = {}) {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const block = await aBlock(worker, {
    startTime: '09:00',
    endTime: '12:00',
    rrule: 'FREQ=WEEKLY',
    ...terms,
  });
  return { agency, worker, block, path: `/availability/${block.id}` };
}

test('Monday 09:00 to 12:00 is 08:00Z to 11:00Z once the clocks go forward', async () => {
  const { worker, block } = await mondayMornings({ fromDate: '2027-03-22' });
  const { body } = await worker.get(
    '/availability?from=2027-03-29&to=2027-03-29',
  );
  assert.deepEqual(body.items, [
    {
      id: block.id,
      kind: 'unavailable',
      startAt: '2027-03-29T08:00:00.000Z',
      endAt: '2027-03-29T11:00:00.000Z',
    },
  ]);
});

test('monthly from 31 January falls on each month’s last day', async () => {
  const { worker } = await mondayMornings({
    fromDate: '2027-01-31',
    rrule: 'FREQ=MONTHLY',
  });
  const { body } = await worker.get(
    '/availability?from=2027-02-01&to=2027-04-30',
  );
  assert.deepEqual(
    body.items.map(each => each.startAt.slice(0, 10)),
    ['2027-02-28', '2027-03-31', '2027-04-30'],
  );
});

test('the last occurrence runs its whole length past the repeat’s end', async () => {
  const { worker } = await mondayMornings({
    fromDate: '2027-02-21',
    toDate: '2027-02-23',
    rrule: 'FREQ=WEEKLY;UNTIL=20270228',
  });
  assert.deepEqual(await daysInMarch(worker), [1, 2]);
});

for (const list of [MARCH, '/availability/blocks?']) {
  test(`pages of ${list} part records that start together`, async () => {
    const { worker, block } = await mondayMornings({ rrule: null });
    await aBlock(worker, { startTime: block.startTime, endTime: '10:00' });
    const first = (await worker.get(`${list}&limit=1`)).body;
    const rest = (await worker.get(`${list}&cursor=${first.nextCursor}`)).body;
    assert.deepEqual(
      [...first.items, ...rest.items],
      (await worker.get(list)).body.items,
    );
  });
}

test('a range of over 400 days is refused by name', async () => {
  const { worker } = await mondayMornings();
  const { body } = await worker.get(
    '/availability?from=2027-01-01&to=2199-01-01',
  );
  assert.match(body.fields.to, /400 days/);
});

test('a rule that is too frequent is refused by name', async () => {
  const { worker } = await mondayMornings();
  const { status, body } = await worker.post(
    '/availability',
    aNewBlock({ rrule: 'FREQ=SECONDLY' }),
  );
  assert.deepEqual(
    [status, body.fields],
    [422, { rrule: 'FREQ takes DAILY, WEEKLY or MONTHLY.' }],
  );
});

test('a repeated id gets the stored block', async () => {
  const { worker, block } = await mondayMornings();
  assert.deepEqual(await aBlock(worker, { id: block.id }), block);
});

test('the id of somebody else’s block can’t be used', async () => {
  const { agency, block } = await mondayMornings();
  const other = await aWorker(agency);
  const { body } = await other.post('/availability', block);
  assert.equal(body.code, 'id_taken');
});

test('somebody else’s block can’t be changed or removed', async () => {
  const { agency, path } = await mondayMornings();
  const other = await aWorker(agency);
  for (const each of [path, `${path}/days/2027-03-08`]) {
    assert.equal((await other.put(each, aNewBlock())).status, 404);
    assert.equal((await other.delete(each)).status, 404);
  }
});

test('somebody else’s blocks are not listed', async () => {
  const { agency } = await mondayMornings();
  const other = await aWorker(agency);
  assert.deepEqual(await daysInMarch(other), []);
  assert.deepEqual((await other.get('/availability/blocks')).body.items, []);
});

test('a change reaches every repeat', async () => {
  const { worker, block, path } = await mondayMornings();
  await worker.put(path, { ...block, rrule: 'FREQ=WEEKLY;INTERVAL=2' });
  assert.deepEqual(await daysInMarch(worker), [1, 15, 29]);
});

test('removing a block removes every repeat', async () => {
  const { worker, path } = await mondayMornings();
  await worker.delete(path);
  assert.deepEqual(await daysInMarch(worker), []);
});

test('removing one day leaves the others', async () => {
  const { worker, path } = await mondayMornings();
  await worker.delete(`${path}/days/2027-03-08`);
  assert.deepEqual(await daysInMarch(worker), [1, 15, 22, 29]);
});

test('a day that the repeat doesn’t have can’t be removed', async () => {
  const { worker, path } = await mondayMornings();
  assert.equal((await worker.delete(`${path}/days/2027-03-09`)).status, 404);
});

test('a removed day stays removed when the repeat is changed', async () => {
  const { worker, block, path } = await mondayMornings();
  await worker.delete(`${path}/days/2027-03-01`);
  await worker.put(path, { ...block, endTime: '13:00' });
  assert.deepEqual(await daysInMarch(worker), [8, 15, 22, 29]);
});

test('a repeat that is moved onto a removed day starts there', async () => {
  const { worker, block, path } = await mondayMornings();
  await worker.delete(`${path}/days/2027-03-22`);
  await worker.put(path, {
    ...block,
    fromDate: '2027-03-22',
    toDate: '2027-03-22',
  });
  assert.deepEqual(await daysInMarch(worker), [22, 29]);
});

test('one day is replaced once, however often the call is made', async () => {
  const { worker, path } = await mondayMornings();
  const day = aNewBlock({ kind: 'available', fromDate: '2027-03-08' });
  await worker.put(`${path}/days/2027-03-08`, day);
  const again = await worker.put(`${path}/days/2027-03-08`, day);

  assert.equal(again.status, 200);
  assert.deepEqual(await daysInMarch(worker), [1, 15, 22, 29]);
  assert.deepEqual(await daysInMarch(worker, 'available'), [8]);
});

test('marking unavailable over an assigned shift leaves it assigned', async () => {
  const { worker, shift } = await anAssignedShift(server);
  await aBlock(worker);
  const { body } = await worker.get(`/shifts/${shift.id}`);
  assert.equal(body.status, 'assigned');
});

test('a new block names its worker and its first occurrence', async () => {
  const worker = await aWorker(await anAgency(server));
  const { userId, startAt, endAt } = await aBlock(worker, {
    fromDate: '2027-08-02',
    toDate: '2027-08-03',
  });
  assert.deepEqual(
    [userId, startAt, endAt],
    [worker.id, '2027-08-01T23:00:00.000Z', '2027-08-03T23:00:00.000Z'],
  );
});

for (const [endTime, count] of [
  ['06:00', 1],
  ['00:00', 0],
]) {
  test(`a window from 22:00 to ${endTime} has ${count} occurrence on the next day`, async () => {
    const worker = await aWorker(await anAgency(server));
    await aBlock(worker, { startTime: '22:00', endTime });
    const { body } = await worker.get(
      '/availability?from=2027-03-02&to=2027-03-02',
    );
    assert.equal(body.items.length, count);
  });
}
