import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aBlock } from '@rotalight/dev/testing/availability';
import {
  anAgency,
  anAssignedShift,
  aShift,
  aSite,
  aWorker,
} from '@rotalight/dev/testing/builders';
import { countStatements } from '@rotalight/dev/testing/statements';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function aPlanner() {
  const agency = await anAgency(server);
  const { coordinator } = agency;
  const site = await aSite(agency);
  const addSeries = (terms = {}) =>
    coordinator.post('/admin/shifts/series', {
      siteId: site.id,
      role: 'Porter',
      payRate: '12.50',
      rateUnit: 'hour',
      breakMin: 0,
      loneWorker: false,
      needsApproval: false,
      notes: '',
      from: '2027-03-22',
      to: '2027-03-29',
      weekdays: [1],
      startTime: '09:00',
      endTime: '17:00',
      headcount: 1,
      ...terms,
    });
  const rota = async () => (await coordinator.get('/admin/shifts')).body.items;
  return { coordinator, addSeries, rota };
}

test('a weekly series keeps the site’s time across a clock change', async () => {
  const { addSeries, rota } = await aPlanner();
  await addSeries();
  assert.deepEqual(
    (await rota()).map(shift => shift.startAt),
    ['2027-03-22T09:00:00.000Z', '2027-03-29T08:00:00.000Z'],
  );
});

test('each day of a series has a shift for each person needed', async () => {
  const { addSeries } = await aPlanner();
  assert.deepEqual((await addSeries({ headcount: 3 })).body, { created: 6 });
});

test('a thousand shifts take no more statements than two', async () => {
  const { coordinator, addSeries } = await aPlanner();
  assert.equal(
    await countStatements(coordinator, () => addSeries({ headcount: 500 })),
    await countStatements(coordinator, addSeries),
  );
});

test('a series of over 20,000 shifts is refused, naming the limit', async () => {
  const { addSeries } = await aPlanner();
  const { body } = await addSeries({ headcount: 10_001 });
  assert.match(body.fields.headcount, /20000 shifts/);
});

test('a series that falls on no day is refused', async () => {
  const { addSeries } = await aPlanner();
  const { body } = await addSeries({ to: '2027-03-23', weekdays: [5] });
  assert.match(body.fields.weekdays, /None of these days/);
});

test('a series obeys a single shift’s rules', async () => {
  const { addSeries } = await aPlanner();
  assert.match(
    (await addSeries({ breakMin: 241 })).body.fields.breakMin,
    /half/,
  );
});

test('a new shift can’t overlap another of its worker’s', async () => {
  const { agency, worker } = await anAssignedShift(server);
  await assert.rejects(
    aShift(agency, { assigneeId: worker.id }),
    /overlaps_shift/,
  );
});

test('a new shift can’t go to another agency’s worker', async () => {
  const outsider = await aWorker(await anAgency(server));
  await assert.rejects(
    aShift(await anAgency(server), { assigneeId: outsider.id }),
    /no such worker/,
  );
});

test('a new shift can’t be at another agency’s site', async () => {
  const theirs = await aSite(await anAgency(server));
  await assert.rejects(
    aShift(await anAgency(server), { siteId: theirs.id }),
    /no such site/,
  );
});

test('a shift can’t be added for a suspended worker', async () => {
  const agency = await anAgency(server);
  const { id } = await aWorker(agency);
  await agency.coordinator.patch(`/admin/staff/${id}`, { status: 'suspended' });
  await assert.rejects(aShift(agency, { assigneeId: id }), /worker_suspended/);
});

test('a shift can be added over its worker’s unavailable block', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  await aBlock(worker);
  assert.equal(
    (await aShift(agency, { assigneeId: worker.id })).status,
    'assigned',
  );
});

test('a shift may last 25 hours, and not a second more', async () => {
  const agency = await anAgency(server);
  await aShift(agency, { endAt: '2027-03-02T10:00:00Z' });
  await assert.rejects(
    aShift(agency, { endAt: '2027-03-02T10:00:01Z' }),
    /a day at most/,
  );
});

test('the database itself holds a shift to 25 hours', async () => {
  const { id } = await aShift(await anAgency(server));
  await assert.rejects(
    server.query(
      `update shifts set end_at = start_at + interval '26 hours' where id = $1`,
      [id],
    ),
    /lasts_a_day_at_most/,
  );
});
