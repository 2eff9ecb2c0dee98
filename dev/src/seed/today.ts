import { randomUUID } from 'node:crypto';
import type { Page } from '@rotalight/core/api/paging';
import type { Alert } from '@rotalight/core/safety/alerts';
import type { Shift } from '@rotalight/core/shifts/schemas';
import type { Site } from '@rotalight/core/sites/schemas';
import { addMinutes } from '@rotalight/core/time/dates';
import type { Backstage } from '../backstage';
import { aCheckIn, aWrite } from '../testing/builders';
import { recordFrom, type Client } from '../testing/client';
import { actAs, type Cast } from './cast';
import { sites } from './sites';

const colleague = {
  email: 'daniel.mensah@example.com',
  firstName: 'Daniel',
  lastName: 'Mensah',
  employmentType: 'employee',
  phone: '+44 7700 900104',
};

async function addPastAlert(worker: Client, coordinator: Client, at: Date) {
  await recordFrom(
    worker.post(
      `/welfare/${randomUUID()}/respond`,
      aWrite({ response: 'help', at }),
    ),
  );
  const { items } = await recordFrom<Page<Alert>>(
    coordinator.get('/admin/alerts'),
  );
  for (const { id } of items) {
    await recordFrom(
      coordinator.post(`/admin/alerts/${id}/acknowledge`, {
        note: 'Rang him. He was shut in the yard, and the site manager let him out.',
      }),
    );
  }
}

/** Somebody who is at work now, so that the office's first page has a row. */
export async function seedToday(backstage: Backstage, { coordinator }: Cast) {
  const now = backstage.clock.now();
  await recordFrom(coordinator.post('/admin/staff', colleague));
  const worker = await actAs(backstage, colleague);

  const { name, lat, lng } = sites.warehouse;
  const { items } = await recordFrom<Page<Site>>(
    coordinator.get('/admin/sites'),
  );
  const shift = await recordFrom<Shift>(
    coordinator.post('/admin/shifts', {
      siteId: items.find(site => site.name === name)?.id,
      assigneeId: worker.id,
      role: 'Yard marshal',
      startAt: addMinutes(now, -90),
      endAt: addMinutes(now, 390),
      payRate: '13.20',
      rateUnit: 'hour',
    }),
  );
  const checkIn = aCheckIn(shift, {
    at: addMinutes(now, -87).toISOString(),
    lat: lat + 0.004,
    lng,
    outsideReason: 'Sent to the overflow yard',
  });
  await recordFrom(worker.post('/attendance', checkIn));
  await addPastAlert(worker, coordinator, now);
}
