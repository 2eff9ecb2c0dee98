import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aBlock } from '@rotalight/dev/testing/availability';
import {
  anAgency,
  aShift,
  aSite,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { countStatements } from '@rotalight/dev/testing/statements';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function aSeeker() {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const find = async (filters = '') =>
    (await worker.get(`/shifts?scope=open&${filters}`)).body;
  const findIds = async filters =>
    (await find(filters)).items.map(shift => shift.id);
  return { agency, worker, find, findIds };
}

test('a role is matched whole, in any case', async () => {
  const { agency, findIds } = await aSeeker();
  const porter = await aShift(agency, { role: 'Porter' });
  await aShift(agency, { role: 'Night porter' });
  assert.deepEqual(await findIds('role=porter'), [porter.id]);
});

test('a minimum rate keeps a shift that pays exactly that', async () => {
  const { agency, findIds } = await aSeeker();
  const enough = await aShift(agency, { payRate: '12.50' });
  await aShift(agency, { payRate: '12.49' });
  assert.deepEqual(await findIds('minRate=12.50'), [enough.id]);
});

test('a per-shift rate is compared by the paid hour', async () => {
  const { agency, findIds } = await aSeeker();
  const terms = { rateUnit: 'shift', payRate: '91.00' };
  const sevenPaidHours = await aShift(agency, { ...terms, breakMin: 60 });
  await aShift(agency, terms);
  assert.deepEqual(await findIds('minRate=13'), [sevenPaidHours.id]);
});

test('a site 2,002 m away is not within 2 km', async () => {
  const { agency, findIds } = await aSeeker();
  const near = await aShift(agency, {
    siteId: (await aSite(agency, { lat: 51.5179 })).id,
  });
  await aShift(agency, { siteId: (await aSite(agency, { lat: 51.518 })).id });
  assert.deepEqual(await findIds('lat=51.5&lng=-0.12&withinKm=2'), [near.id]);
});

test('longitude 0 is a position like any other', async () => {
  const { agency, findIds } = await aSeeker();
  const near = await aShift(agency, {
    siteId: (await aSite(agency, { lng: 0 })).id,
  });
  await aShift(agency);
  assert.deepEqual(await findIds('lat=51.5&lng=0&withinKm=1'), [near.id]);
});

test('a distance needs a position', async () => {
  const { find } = await aSeeker();
  assert.match((await find('withinKm=5')).fields.withinKm, /lat and lng/);
});

test('the filters offer each role and whole rate that is still open', async () => {
  const { agency, worker } = await aSeeker();
  await aShift(agency, { role: 'Porter', payRate: '12.10' });
  await aShift(agency, { role: 'Porter', payRate: '12.90' });
  await aShift(agency, { role: 'Chef', payRate: '15.00' });
  await aShift(agency, {
    role: 'Over',
    payRate: '9',
    startAt: today('01:00'),
    endAt: today('02:00'),
  });
  assert.deepEqual((await worker.get('/shifts/filters')).body, {
    roles: ['Chef', 'Porter'],
    rates: ['12', '15'],
  });
});

test('an open shift says when the worker is unavailable', async () => {
  const { agency, worker, find } = await aSeeker();
  await aShift(agency);
  await aBlock(worker);
  assert.equal((await find()).items[0].blockedReason, 'unavailable');
});

test('a full page with 50 repeating blocks takes no more statements than one shift', async () => {
  const { agency, worker, find } = await aSeeker();
  const { siteId } = await aShift(agency);
  const forOne = await countStatements(worker, find);

  for (let added = 0; added < 50; added++) {
    await aShift(agency, { siteId });
    await aBlock(worker, { rrule: 'FREQ=WEEKLY' });
  }
  assert.deepEqual([forOne, await countStatements(worker, find)], [1, 1]);
});

test('a distance that takes in many sites still leaves out a far one', async () => {
  const { agency, findIds } = await aSeeker();
  await Promise.all(Array.from({ length: 25 }, () => aSite(agency)));
  const near = await aShift(agency);
  await aShift(agency, { siteId: (await aSite(agency, { lat: 52 })).id });
  assert.deepEqual(await findIds('lat=51.5&lng=-0.12&withinKm=2'), [near.id]);
});

test('a worker far from every site finds nothing', async () => {
  const { agency, findIds } = await aSeeker();
  await aShift(agency);
  assert.deepEqual(await findIds('lat=40&lng=-0.12&withinKm=50'), []);
});
