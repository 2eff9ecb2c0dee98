import { randomUUID } from 'node:crypto';
import type { ConfigChange } from '@rotalight/core/agency/schemas';
import type { CheckIn } from '@rotalight/core/attendance/schemas';
import type { NewShift, Shift } from '@rotalight/core/shifts/schemas';
import type { NewSite, Site } from '@rotalight/core/sites/schemas';
import type { Invitation } from '@rotalight/core/staff/schemas';
import { recordFrom, signIn } from './client';
import type { TestServer } from './TestServer';
import { START_TIME, today } from './time';

export { today };

export type TestAgency = Awaited<ReturnType<typeof anAgency>>;

/** Fixes 40 m and 2 km from the usual site. */
export const places = {
  onSite: { lat: 51.50036, lng: -0.12, accuracyM: 10 },
  farAway: { lat: 51.518, lng: -0.12, accuracyM: 10 },
};

export const usualAgency = {
  name: 'Harbour Staffing',
  timeZone: 'Europe/London',
  currency: 'GBP',
  locale: 'en-GB',
};

export const usualWorker = {
  firstName: 'Ana',
  lastName: 'Silva',
  employmentType: 'employee',
};

export function anEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function anAgency(server: TestServer, config?: ConfigChange) {
  const email = anEmail();
  const { id } = await server.createAgency({ ...usualAgency, email });
  const coordinator = await signIn(server, email, id);
  if (config) await recordFrom(coordinator.patch('/admin/config', config));
  return { id, server, coordinator };
}

export async function aWorker(
  agency: TestAgency,
  details?: Partial<Invitation>,
) {
  const invitation = { ...usualWorker, email: anEmail(), ...details };
  await recordFrom(agency.coordinator.post('/admin/staff', invitation));
  return signIn(agency.server, invitation.email, agency.id);
}

export function aSite({ coordinator }: TestAgency, details?: Partial<NewSite>) {
  return recordFrom<Site>(
    coordinator.post('/admin/sites', {
      name: 'Harbour House',
      address: '12 Quay Street',
      lat: 51.5,
      lng: -0.12,
      timeZone: 'Europe/London',
      geofenceRadiusM: 100,
      ...details,
    }),
  );
}

/** Open, today from 09:00 to 17:00, at 12.50 an hour. */
export async function aShift(agency: TestAgency, terms?: Partial<NewShift>) {
  return recordFrom<Shift>(
    agency.coordinator.post('/admin/shifts', {
      siteId: terms?.siteId ?? (await aSite(agency)).id,
      role: 'Receptionist',
      startAt: today('09:00'),
      endAt: today('17:00'),
      payRate: '12.50',
      rateUnit: 'hour',
      ...terms,
    }),
  );
}

/** A new agency whose one worker holds one shift. */
export async function anAssignedShift(
  server: TestServer,
  terms?: Partial<NewShift>,
) {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const shift = await aShift(agency, { assigneeId: worker.id, ...terms });
  return { agency, worker, shift };
}

/** The body of a write from the outbox. */
export function aWrite<Fields extends object>(fields: Fields) {
  return { id: randomUUID(), at: START_TIME, ...fields };
}

export function aCheckIn(shift: Pick<Shift, 'id'>, details?: Partial<CheckIn>) {
  return aWrite({ shiftId: shift.id, ...places.onSite, ...details });
}
