import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { aBlock, aNewBlock } from '../availability';
import { aShift, aSite } from '../builders';
import { recordFrom } from '../client';
import { aCheckpoint } from '../safety';
import { workingDay } from '../timesheets';
import { bare, counting, listing, naming, review, type Examples } from './call';
import type { Scene } from './scene';

const week = { from: '2027-03-01', to: '2027-03-07' };
const hours = { startTime: '09:00', endTime: '17:00' };
const weekly = { ...hours, rrule: 'FREQ=WEEKLY' };
const position = { lat: 51.5, lng: -0.12 };
const site = {
  name: 'Elm Lodge',
  address: '4 Elm Road',
  ...position,
  timeZone: 'Europe/London',
  geofenceRadiusM: 100,
};

const block = ({ worker }: Scene) => aBlock(worker, weekly);
export const heldShift = (scene: Scene) =>
  aShift(scene, { assigneeId: scene.worker.id });

async function shiftRequest(scene: Scene) {
  const { id } = await aShift(scene, { needsApproval: true });
  const asking = scene.worker.post(`/shifts/${id}/accept`);
  return (await recordFrom<ShiftDetail>(asking)).request;
}

async function terms(scene: Scene) {
  return {
    siteId: (await aSite(scene)).id,
    role: 'Porter',
    payRate: '12.50',
    rateUnit: 'hour',
    breakMin: 30,
    loneWorker: false,
    needsApproval: false,
    notes: 'Collect your pass.',
  };
}

async function feedToken({ worker }: Scene) {
  const { url } = await recordFrom<{ url: string }>(worker.post('/calendar'));
  return url.split('/').at(-2);
}

export const rotaCalls: Examples = {
  'GET /admin/sites': listing(aSite),
  'POST /admin/sites': () => ({ body: site }),
  'PUT /admin/sites/:id': naming(aSite, { body: site }),
  'GET /admin/sites/:id/checkpoints': naming(aSite),
  'POST /admin/sites/:id/checkpoints': naming(aSite, {
    body: { label: 'Main gate', ...position },
  }),
  'DELETE /admin/checkpoints/:id': naming(async scene =>
    aCheckpoint(scene, (await aSite(scene)).id),
  ),

  'GET /shifts': listing(heldShift, { query: week }),
  'GET /shifts (open)': listing(aShift, {
    query: { scope: 'open', ...week, ...position, withinKm: 5, minRate: '10' },
    isAgencyWide: true,
  }),
  'GET /shifts/filters': async scene => ({
    shows: (await aShift(scene)).role,
    isAgencyWide: true,
  }),
  'GET /shifts/:id': naming(heldShift),
  'POST /shifts/:id/accept': naming(aShift, { isAgencyWide: true }),
  'POST /shifts/:id/release': naming(heldShift, {
    body: { reason: 'I am ill.' },
  }),
  'POST /requests/:id/cancel': naming(shiftRequest),
  'GET /admin/requests': listing(shiftRequest),
  'POST /admin/requests/:id/review': naming(shiftRequest, review),

  'GET /admin/shifts': async scene => {
    const { id, siteId } = await aShift(scene);
    return { query: { ...week, siteId }, shows: id };
  },
  'GET /admin/shifts/days': counting(aShift, { query: week }),
  'POST /admin/shifts': async scene => ({
    body: {
      ...(await terms(scene)),
      ...workingDay(week.to),
      assigneeId: scene.worker.id,
    },
  }),
  'POST /admin/shifts/series': async scene => ({
    body: {
      ...(await terms(scene)),
      ...week,
      ...hours,
      weekdays: [2],
      headcount: 2,
    },
  }),
  'PATCH /admin/shifts/:id': async scene => ({
    params: { id: (await heldShift(scene)).id },
    body: { ...(await terms(scene)), ...workingDay(week.to) },
  }),
  'GET /admin/shifts/:id/candidates': naming(aShift),
  'POST /admin/shifts/:id/assign': async scene => ({
    params: { id: (await aShift(scene)).id },
    body: { assigneeId: scene.worker.id },
  }),
  'POST /admin/shifts/:id/cancel': naming(heldShift, {
    body: { reason: 'The site is shut.' },
  }),
  'POST /admin/imports/shifts': async scene => ({
    csvRow: {
      site: (await aSite(scene)).name,
      role: 'Porter',
      date: week.to,
      start: '09:00',
      end: '17:00',
      rate: '12.50',
      break: '30',
      'worker email': scene.worker.email,
    },
  }),

  'GET /availability': listing(block, { query: week }),
  'GET /availability/blocks': listing(block),
  'POST /availability': () => ({ body: aNewBlock(weekly) }),
  'PUT /availability/:id': naming(block, {
    body: aNewBlock({ ...weekly, id: undefined }),
  }),
  'DELETE /availability/:id': naming(block),
  'PUT /availability/:id/days/:date': async scene => ({
    params: { id: (await block(scene)).id, date: week.from },
    body: aNewBlock(hours),
  }),
  'DELETE /availability/:id/days/:date': async scene => ({
    params: { id: (await block(scene)).id, date: week.from },
  }),

  'GET /calendar': async scene => ({ shows: await feedToken(scene) }),
  'POST /calendar': bare,
  'DELETE /calendar': bare,
  'GET /calendar/:token/shifts.ics': async scene => ({
    params: { token: await feedToken(scene) },
  }),
};
