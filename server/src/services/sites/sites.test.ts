import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  anAgency,
  anAssignedShift,
  aSite,
} from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function aShiftWithCheckpoint() {
  const { agency, worker, shift } = await anAssignedShift(server);
  const { body } = await agency.coordinator.post(
    `/admin/sites/${shift.siteId}/checkpoints`,
    { label: 'Gate' },
  );
  return {
    agency,
    checkpoint: body,
    readShift: () => worker.get(`/shifts/${shift.id}`),
  };
}

test('a site with no radius takes the agency’s default', async () => {
  const agency = await anAgency(server, { geofenceDefaultM: 250 });
  assert.equal(
    (await aSite(agency, { geofenceRadiusM: undefined })).geofenceRadiusM,
    250,
  );
});

test('a site in an unknown zone is refused', async () => {
  await assert.rejects(
    aSite(await anAgency(server), { timeZone: 'Europe/Atlantis' }),
    /timeZone/,
  );
});

test('a worker is never sent a checkpoint’s code', async () => {
  const { checkpoint, readShift } = await aShiftWithCheckpoint();
  const { text } = await readShift();
  assert.deepEqual(
    [text.includes('Gate'), text.includes(checkpoint.code)],
    [true, false],
  );
});

test('a removed checkpoint leaves the site’s shifts', async () => {
  const { agency, checkpoint, readShift } = await aShiftWithCheckpoint();
  await agency.coordinator.delete(`/admin/checkpoints/${checkpoint.id}`);
  assert.deepEqual((await readShift()).body.checkpoints, []);
});

test('a zone that Node knows and the database doesn’t is refused', async () => {
  const adding = aSite(await anAgency(server), {
    timeZone: 'Canada/East-Saskatchewan',
  });
  await assert.rejects(adding, /\(422\).*timeZone/);
});
