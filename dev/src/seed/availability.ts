import { addDays } from '@rotalight/core/time/dates';
import { wallClock } from '@rotalight/core/time/zone';
import { aBlock } from '../testing/availability';
import type { Cast } from './cast';

export async function seedAvailability({ employee, subcontractor }: Cast) {
  const today = wallClock(new Date(), 'Europe/London').date;

  await aBlock(employee, { fromDate: addDays(today, 8) });
  await aBlock(employee, {
    fromDate: addDays(today, 18),
    toDate: addDays(today, 19),
  });
  await aBlock(employee, {
    kind: 'available',
    fromDate: addDays(today, 6),
    rrule: 'FREQ=WEEKLY',
  });
  await aBlock(employee, {
    fromDate: addDays(today, 3),
    startTime: '18:30',
    endTime: '21:00',
    rrule: 'FREQ=WEEKLY;INTERVAL=2;COUNT=6',
  });
  await aBlock(subcontractor, {
    fromDate: addDays(today, 20),
    toDate: addDays(today, 26),
  });
}
