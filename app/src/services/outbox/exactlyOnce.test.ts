import { setTimeout } from 'node:timers/promises';
import { addMinutes } from '@rotalight/core/time/dates';
import { aCheckIn, aShift } from '@rotalight/dev/testing/builders';
import { aChat } from '@rotalight/dev/testing/chat';
import { aHeadlessPhone } from '@rotalight/dev/testing/outbox';
import { aFilledForm, aReportForm } from '@rotalight/dev/testing/reports';
import { aTimesheet } from '@rotalight/dev/testing/timesheets';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import fc from 'fast-check';

const server = useServerProcess();

const TABLES = [
  'attendance',
  'timesheets',
  'expense_claims',
  'report_submissions',
  'messages',
];

// The database notes each record as it is stored, so order shows across tables.
beforeAll(async () => {
  await server.query('create table arrivals (position serial, id uuid)');
  await server.query(`
    create function note_arrival() returns trigger language plpgsql
    as 'begin insert into arrivals (id) values (new.id); return null; end'`);
  for (const table of TABLES) {
    await server.query(`
      create trigger note_arrival after insert on ${table}
      for each row execute function note_arrival()`);
  }
});

async function passMinutes(phone, minutes) {
  const later = addMinutes(phone.device.system.now(), minutes).toISOString();
  await server.setTime(later);
  phone.setTime(later);
}

/** A short shift that can be checked in to now, and overlaps no earlier one. */
async function nextShift({ agency, worker, phone }) {
  await passMinutes(phone, 1);
  const inMinutes = n => addMinutes(phone.device.system.now(), n).toISOString();
  return aShift(agency, {
    assigneeId: worker.id,
    startAt: inMinutes(29),
    endAt: inMinutes(30),
  });
}

const add = ({ phone }, kind, body) => phone.outbox().add(kind, body);

const writes = {
  checkIn: async run => add(run, 'checkIn', aCheckIn(await nextShift(run))),
  timesheet: async run =>
    add(run, 'timesheet', aTimesheet(await nextShift(run))),
  expense: run => run.phone.queueExpense(),
  report: run =>
    add(run, 'report', { ...aFilledForm(run.form), form: run.form }),
  message: run =>
    add(run, 'message', { conversationId: run.conversationId, body: 'Hello' }),
};

const mishaps = {
  goOffline: run => run.phone.setOnline(false),
  goOnline: run => run.phone.setOnline(true),
  kill: run => run.phone.restart(),
  async expireToken({ phone }) {
    // A call in flight while the clocks jump would look like a wrong clock.
    const wasOnline = phone.isOnline();
    phone.setOnline(false);
    await passMinutes(phone, 16);
    phone.setOnline(wasOnline);
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys({ ...writes, ...mishaps })),
  // What happens to every call until the next step.
  fault: fc.constantFrom(false, false, 'lostRequest', 'lostReply', 500),
  // Lets the next step land before, during or after a send.
  pauseMs: fc.nat(40),
});

/** Plays the steps, then lets the phone finish on a good signal. */
async function play(steps) {
  await server.reset();
  const chat = await aChat(server);
  const form = await aReportForm(chat.agency);
  await server.query('truncate arrivals');
  const phone = await aHeadlessPhone(server.url, {
    ...chat.worker.tokens,
    user: chat.worker,
  });
  const run = { ...chat, form, phone };

  const queued = [];
  try {
    for (const { name, fault, pauseMs } of steps) {
      phone.network.sabotage(() => fault);
      if (name in mishaps) await mishaps[name](run);
      else queued.push({ name, ...(await writes[name](run)) });
      await setTimeout(pauseMs);
    }
    phone.network.sabotage(() => false);
    phone.setOnline(true);
    await phone.drain();
  } finally {
    phone.close();
  }
  const rows = await server.query('select id from arrivals order by position');
  return { queued, arrived: rows.map(row => row.id) };
}

/** Only a safety write may overtake, and only paperwork. */
function mayOvertake(write, earlier) {
  return write.name === 'checkIn' && earlier.name !== 'checkIn';
}

test('whatever goes wrong, each queued write is stored once, in its lane’s order', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      async steps => {
        const { queued, arrived } = await play(steps);

        expect([...arrived].sort()).toEqual(queued.map(({ id }) => id).sort());
        queued.forEach((write, index) => {
          const overtaken = queued
            .slice(0, index)
            .filter(
              ({ id }) => arrived.indexOf(id) > arrived.indexOf(write.id),
            );
          expect(
            overtaken.filter(earlier => !mayOvertake(write, earlier)),
          ).toEqual([]);
        });
      },
    ),
    { seed: 1, numRuns: 20, endOnFailure: true },
  ));
