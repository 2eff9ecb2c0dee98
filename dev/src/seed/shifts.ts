import { randomUUID } from 'node:crypto';
import type { Shift } from '@rotalight/core/shifts/schemas';
import type { Site } from '@rotalight/core/sites/schemas';
import { addDays, addMinutes } from '@rotalight/core/time/dates';
import { instantAt, wallClock } from '@rotalight/core/time/zone';
import { recordFrom, type Client } from '../testing/client';
import type { Cast } from './cast';
import { checkpoints, sites, type SiteKey } from './sites';

const jobs = {
  office: {
    role: 'Receptionist',
    time: '09:00',
    hours: 8,
    payRate: '12.50',
    breakMin: 30,
    notes: 'Collect your pass at the side entrance.',
  },
  warehouse: {
    role: 'Warehouse picker',
    time: '06:00',
    hours: 8,
    payRate: '13.20',
    notes: 'Bring safety boots.',
  },
  careHome: {
    role: 'Care assistant',
    time: '20:00',
    hours: 12,
    payRate: '14.75',
    loneWorker: true,
    needsApproval: true,
  },
  arena: {
    role: 'Event steward',
    time: '17:00',
    hours: 6,
    payRate: '95.00',
    rateUnit: 'shift',
  },
  depot: {
    role: 'Forklift driver',
    time: '08:00',
    hours: 8,
    payRate: '18.00',
    breakMin: 30,
  },
};

/** Days from today. */
const rota = {
  worked: [-24, -23, -21, -17, -16, -14, -10, -9, -7, -4, -2, -1],
  coming: [2, 4, 5, 9, 12, 16],
  open: Array.from({ length: 21 }, (_, index) => index + 1),
};

/** Adds a site, and gives a function that adds its usual shift on a day. */
async function openSite(coordinator: Client, key: SiteKey) {
  const site = await recordFrom<Site>(
    coordinator.post('/admin/sites', sites[key]),
  );
  for (const label of checkpoints[key] ?? []) {
    await recordFrom(
      coordinator.post(`/admin/sites/${site.id}/checkpoints`, { label }),
    );
  }

  const { time, hours, ...terms } = jobs[key];
  return (day: number, assigneeId?: string) => {
    const date = addDays(wallClock(new Date(), site.timeZone).date, day);
    const startAt = instantAt({ date, time }, site.timeZone);
    const endAt = addMinutes(startAt, hours * 60);
    return recordFrom<Shift>(
      coordinator.post('/admin/shifts', {
        rateUnit: 'hour',
        ...terms,
        siteId: site.id,
        startAt,
        endAt,
        assigneeId,
      }),
    );
  };
}

async function work(
  worker: Client,
  { id: shiftId, site, startAt, endAt }: Shift,
) {
  const position = { lat: site.lat, lng: site.lng, accuracyM: 15 };
  await recordFrom(
    worker.post('/attendance', {
      id: randomUUID(),
      at: addMinutes(startAt, -2),
      shiftId,
      ...position,
    }),
  );
  await recordFrom(
    worker.post('/attendance/check-out', {
      id: randomUUID(),
      at: addMinutes(endAt, 4),
      shiftId,
    }),
  );
}

export async function seedShifts({
  coordinator,
  employee,
  subcontractor,
}: Cast) {
  const atOffice = await openSite(coordinator, 'office');
  const atDepot = await openSite(coordinator, 'depot');
  const atWarehouse = await openSite(coordinator, 'warehouse');
  const atCareHome = await openSite(coordinator, 'careHome');
  const atArena = await openSite(coordinator, 'arena');

  for (const day of rota.worked) {
    await work(employee, await atOffice(day, employee.id));
    await work(subcontractor, await atDepot(day, subcontractor.id));
  }
  for (const day of rota.coming) {
    await recordFrom(
      employee.post(`/shifts/${(await atOffice(day)).id}/accept`),
    );
    await recordFrom(
      subcontractor.post(`/shifts/${(await atDepot(day)).id}/accept`),
    );
  }
  await atWarehouse(7, employee.id);

  for (const day of rota.open) {
    await (day % 2 === 1 ? atWarehouse(day) : atCareHome(day));
    if (day % 3 === 0) await atArena(day);
    if (day % 4 === 3) await atOffice(day);
  }
}
