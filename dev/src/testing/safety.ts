import { randomUUID } from 'node:crypto';
import type { Page } from '@rotalight/core/api/paging';
import type { Attendance } from '@rotalight/core/attendance/schemas';
import type { Alert } from '@rotalight/core/safety/alerts';
import { checkId } from '@rotalight/core/safety/checks';
import type { WelfareCheck } from '@rotalight/core/safety/schemas';
import type { NewShift } from '@rotalight/core/shifts/schemas';
import type { Checkpoint } from '@rotalight/core/sites/schemas';
import {
  aCheckIn,
  anAssignedShift,
  aWrite,
  today,
  type TestAgency,
} from './builders';
import { recordFrom, type Client } from './client';
import { eventually } from './eventually';
import type { TestServer } from './TestServer';

async function itemsAt<Item>(client: Client, path: string) {
  return (await recordFrom<Page<Item>>(client.get(path))).items;
}

/** Moves the server's clock to a time today, and lets the sweep see it. */
export async function sweepAt(server: TestServer, time: string) {
  await server.setTime(today(time));
  await server.sweep();
}

/** Waits until all that are due have been sent, so that they can be counted. */
async function alertMailsTo(server: TestServer, address: string) {
  await server.sweep();
  await eventually(async () => {
    const unsent = await server.query(
      `select from pgboss.job where data ->> 'to' = $1 and state <> 'completed'`,
      [address],
    );
    if (unsent.length > 0) throw new Error('Mail is still waiting.');
  });
  const mails = await server.mailsTo(address);
  return mails.filter(mail => mail.subject.startsWith('Safety alert'));
}

export function aCheckpoint(
  { coordinator }: TestAgency,
  siteId: string,
  label = 'Main gate',
) {
  return recordFrom<Checkpoint>(
    coordinator.post(`/admin/sites/${siteId}/checkpoints`, { label }),
  );
}

/** The usual shift, worked alone, with what its worker and the office can do. */
export async function aLoneShift(
  server: TestServer,
  terms?: Partial<NewShift>,
) {
  const assigned = await anAssignedShift(server, {
    loneWorker: true,
    ...terms,
  });
  const {
    agency: { coordinator },
    worker,
    shift,
  } = assigned;

  return {
    ...assigned,
    coordinator,
    checkIn: (fields?: object) =>
      recordFrom<Attendance>(
        worker.post('/attendance', aCheckIn(shift, fields)),
      ),
    checkOut: (time: string) =>
      recordFrom<Attendance>(
        worker.post(
          '/attendance/check-out',
          aWrite({ shiftId: shift.id, at: today(time) }),
        ),
      ),
    /** Answers check `n`, counted from 1. */
    answer: (n: number, time: string, fields?: object) =>
      worker.post(
        `/welfare/${checkId(shift.id, worker.id, n)}/respond`,
        aWrite({ response: 'ok', at: today(time), ...fields }),
      ),
    askForHelp: (fields?: object) =>
      recordFrom<WelfareCheck>(
        worker.post(
          `/welfare/${randomUUID()}/respond`,
          aWrite({ response: 'help', shiftId: shift.id, ...fields }),
        ),
      ),
    checks: () => itemsAt<WelfareCheck>(worker, `/welfare?shiftId=${shift.id}`),
    alerts: async (kind?: Alert['kind']) =>
      (await itemsAt<Alert>(coordinator, '/admin/alerts')).filter(
        alert => !kind || alert.kind === kind,
      ),
    alertMails: (address = coordinator.email) => alertMailsTo(server, address),
    async acknowledgeAll() {
      for (const { id } of await itemsAt<Alert>(coordinator, '/admin/alerts')) {
        await recordFrom(
          coordinator.post(`/admin/alerts/${id}/acknowledge`, {
            note: 'Rang her',
          }),
        );
      }
    },
  };
}

/** Checked in at 08:45, so its checks fall due at 09:45, 10:45 and so on. */
export async function aWatchedShift(
  server: TestServer,
  terms?: Partial<NewShift>,
) {
  const lone = await aLoneShift(server, terms);
  return { ...lone, attendance: await lone.checkIn() };
}
