import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  anAgency,
  aShift,
  aSite,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const idsIn = ({ body }) => body.items.map(shift => shift.id);

async function staffedAgency() {
  const agency = await anAgency(server);
  return { agency, worker: await aWorker(agency) };
}

test('one’s own shifts leave out open ones and colleagues’', async () => {
  const { agency, worker } = await staffedAgency();
  const own = await aShift(agency, { assigneeId: worker.id });
  await aShift(agency, { assigneeId: (await aWorker(agency)).id });
  await aShift(agency);
  assert.deepEqual(idsIn(await worker.get('/shifts?scope=mine')), [own.id]);
});

test('a colleague’s shift is not found', async () => {
  const { agency, worker } = await staffedAgency();
  const theirs = await aShift(agency, {
    assigneeId: (await aWorker(agency)).id,
  });
  assert.equal((await worker.get(`/shifts/${theirs.id}`)).status, 404);
});

test('open shifts that have ended are left out', async () => {
  const { agency, worker } = await staffedAgency();
  await aShift(agency, { startAt: today('01:00'), endAt: today('07:00') });
  const running = await aShift(agency, { startAt: today('01:00') });
  assert.deepEqual(idsIn(await worker.get('/shifts?scope=open')), [running.id]);
});

test('an open shift says when it overlaps a held one', async () => {
  const { agency, worker } = await staffedAgency();
  await aShift(agency, { assigneeId: worker.id });
  await aShift(agency);
  const { body } = await worker.get('/shifts?scope=open');
  assert.equal(body.items[0].blockedReason, 'overlaps_shift');
});

test('from and to bound the start’s date at the site', async () => {
  const { agency, worker } = await staffedAgency();
  const auckland = await aSite(agency, { timeZone: 'Pacific/Auckland' });
  await aShift(agency, { startAt: today('12:00') });
  const nextDayThere = await aShift(agency, {
    siteId: auckland.id,
    startAt: today('12:00'),
  });
  const found = await worker.get(
    '/shifts?scope=open&from=2027-03-02&to=2027-03-02',
  );
  assert.deepEqual(idsIn(found), [nextDayThere.id]);
});

test('pages of shifts with one start neither skip nor repeat', async () => {
  const { agency, worker } = await staffedAgency();
  const shifts = await Promise.all([1, 2, 3].map(() => aShift(agency)));
  const first = await worker.get('/shifts?scope=open&limit=2');
  const second = await worker.get(
    `/shifts?scope=open&limit=2&cursor=${first.body.nextCursor}`,
  );
  assert.deepEqual(
    [...idsIn(first), ...idsIn(second)],
    shifts.map(shift => shift.id).sort(),
  );
});

test('a range over 400 days is refused, naming the limit', async () => {
  const { worker } = await staffedAgency();
  const { body } = await worker.get('/shifts?from=2027-01-01&to=2028-06-01');
  assert.match(body.fields.to, /400 days/);
});

test('a date whose midnight comes twice begins at the first', async () => {
  const { agency, worker } = await staffedAgency();
  const havana = await aSite(agency, { timeZone: 'America/Havana' });
  const atFirstMidnight = await aShift(agency, {
    siteId: havana.id,
    startAt: '2027-11-07T04:00:00Z',
    endAt: '2027-11-07T10:00:00Z',
  });
  const found = await worker.get('/shifts?scope=open&from=2027-11-07');
  assert.deepEqual(idsIn(found), [atFirstMidnight.id]);
});

test('a date lasts until the midnight of the westernmost site', async () => {
  const { agency, worker } = await staffedAgency();
  await aSite(agency);
  const honolulu = await aSite(agency, { timeZone: 'Pacific/Honolulu' });
  const lastNightThere = await aShift(agency, { siteId: honolulu.id });
  const found = await worker.get('/shifts?scope=open&to=2027-02-28');
  assert.deepEqual(idsIn(found), [lastNightThere.id]);
});
