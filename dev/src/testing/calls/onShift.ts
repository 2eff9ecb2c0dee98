import { randomUUID } from 'node:crypto';
import type { Attendance } from '@rotalight/core/attendance/schemas';
import { checkId } from '@rotalight/core/safety/checks';
import { aCheckIn, aShift, aWrite, places, today } from '../builders';
import { recordFrom } from '../client';
import { aCheckpoint } from '../safety';
import { counting, firstIn, listing, naming, type Examples } from './call';
import { heldShift } from './rota';
import type { Scene } from './scene';

const { lat, lng } = places.onSite;
const note = { body: { note: 'Rang her.' } };

/** On a lone shift, whose first check is due now. */
async function attendance(scene: Scene) {
  const { server, worker } = scene;
  const at = today('07:45');
  const shift = await aShift(scene, {
    assigneeId: worker.id,
    loneWorker: true,
    startAt: at,
  });
  const record = await recordFrom<Attendance>(
    worker.post('/attendance', aCheckIn(shift, { at })),
  );
  await server.sweep();
  return {
    ...record,
    siteId: shift.siteId,
    checkId: checkId(shift.id, worker.id, 1),
  };
}

function callForHelp({ worker }: Scene) {
  const path = `/welfare/${randomUUID()}/respond`;
  return recordFrom<{ id: string }>(
    worker.post(path, aWrite({ response: 'help' })),
  );
}

async function alert(scene: Scene) {
  await callForHelp(scene);
  return firstIn(scene.coordinator, '/admin/alerts');
}

export const onShiftCalls: Examples = {
  'POST /attendance': async scene => ({
    body: aCheckIn(await heldShift(scene), {
      mocked: false,
      outsideReason: 'At the gate.',
      welfareIntervalMin: 60,
    }),
  }),
  'POST /attendance/check-out': async scene => ({
    body: aWrite({ shiftId: (await attendance(scene)).shiftId }),
  }),
  'POST /attendance/scan': async scene => {
    const { shiftId, siteId } = await attendance(scene);
    const { code } = await aCheckpoint(scene, siteId);
    return { body: aWrite({ shiftId, code }) };
  },
  'POST /admin/attendance/:id/check-out': naming(attendance, note),
  'GET /admin/today': counting(attendance),
  'GET /admin/today/shifts': listing(attendance),

  'GET /welfare': async scene => {
    const { shiftId, checkId: shows } = await attendance(scene);
    return { query: { shiftId }, shows };
  },
  'POST /welfare/:id/respond': async scene => {
    const { shiftId, checkId: id } = await attendance(scene);
    return {
      params: { id },
      body: aWrite({ response: 'ok', shiftId, lat, lng }),
      lenientFields: ['body.shiftId'],
    };
  },
  'POST /welfare/:id/respond (help)': async scene => {
    const { shiftId, checkId: id } = await attendance(scene);
    const locatedAt = today('08:40');
    return {
      params: { id },
      body: aWrite({ response: 'help', shiftId, lat, lng, locatedAt }),
      lenientFields: ['params.id', 'body.shiftId'],
    };
  },
  'POST /welfare/:id/position': async scene => ({
    params: { id: (await callForHelp(scene)).id },
    body: aWrite({ lat, lng }),
  }),
  'GET /admin/alerts': listing(alert),
  'POST /admin/alerts/:id/acknowledge': naming(alert, note),
};
