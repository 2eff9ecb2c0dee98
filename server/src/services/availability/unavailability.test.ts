import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aBlock } from '@rotalight/dev/testing/availability';
import { anAgency, aShift, aWorker } from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

/** Why a worker with these blocks can't work Monday 1 March, 09:00 to 17:00. */
async function reasonWith(...blocks) {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  await aShift(agency);
  for (const terms of blocks) await aBlock(worker, terms);
  const { body } = await worker.get('/shifts?scope=open');
  return body.items[0].blockedReason;
}

test('one minute of overlap blocks a shift', async () => {
  assert.equal(
    await reasonWith({ startTime: '16:59', endTime: '20:00' }),
    'unavailable',
  );
});

test('a block that only touches a shift’s ends leaves it free', async () => {
  const nights = {
    fromDate: '2027-02-01',
    startTime: '17:00',
    endTime: '09:00',
    rrule: 'FREQ=DAILY',
  };
  assert.equal(await reasonWith(nights), null);
});

test('a window from the night before blocks a shift', async () => {
  const night = {
    fromDate: '2027-02-28',
    startTime: '22:00',
    endTime: '10:00',
  };
  assert.equal(await reasonWith(night), 'unavailable');
});

test('a repeat that began years ago blocks a shift', async () => {
  const mondays = { fromDate: '2001-01-01', rrule: 'FREQ=WEEKLY' };
  assert.equal(await reasonWith(mondays), 'unavailable');
});

test('a block keeps the days of its own zone', async () => {
  const tuesday = { fromDate: '2027-03-02', timeZone: 'Pacific/Auckland' };
  assert.equal(await reasonWith(tuesday), 'unavailable');
});

test('an available block stops nothing', async () => {
  assert.equal(await reasonWith({ kind: 'available' }), null);
});

test('unavailable wins over a later available block', async () => {
  assert.equal(
    await reasonWith({ kind: 'unavailable' }, { kind: 'available' }),
    'unavailable',
  );
});
