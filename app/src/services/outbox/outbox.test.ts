import { randomUUID } from 'node:crypto';
import { startFakeApi } from '@rotalight/dev/fakeApi/startFakeApi';
import { aCheckIn, today } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { aHeadlessPhone } from '@rotalight/dev/testing/outbox';
import { aTimesheet } from '@rotalight/dev/testing/timesheets';

let fake, stored, phone;
const signIn = () => ({ ...stored.tokens, user: { ...stored.user } });

beforeEach(async () => {
  fake = await startFakeApi();
  stored = fake.memory;
  phone = await aHeadlessPhone(fake.url, signIn());
  await phone.session().account().api.post(`/shifts/${stored.shift.id}/accept`);
});

afterEach(() => {
  phone.close();
  fake.stop();
});

const queueCheckIn = () =>
  phone.outbox().add('checkIn', aCheckIn(stored.shift));
const queueTimesheet = (details = {}) =>
  phone.outbox().add('timesheet', aTimesheet(stored.shift, details));
const callForHelp = () =>
  phone.outbox().add('help', { checkId: randomUUID(), response: 'help' });

const keepFailing = (path, fault) =>
  phone.network.sabotage(call => path.test(call) && fault);
const timesCalled = name =>
  phone.network.calls.filter(call => call === name).length;
const expectOne = records => eventually(() => expect(records.size).toBe(1));
const onDisk = async () =>
  Object.values(await phone.device.storage.getUnder('outbox/'));

describe('keeping a write', () => {
  test('it is sent with the time at which it was made', async () => {
    phone.setOnline(false);
    const { id } = await queueTimesheet();
    phone.setTime(today('20:00'));
    phone.setOnline(true);

    await expectOne(stored.timesheets);
    expect(stored.timesheets.get(id).submittedAt).toBe(today('08:45'));
  });

  test('it and its file outlive a kill and the clearing of temporary files', async () => {
    phone.setOnline(false);
    await phone.queueExpense();
    await phone.restart();
    phone.clearTemporaryFiles();
    phone.setOnline(true);

    await expectOne(stored.expenses);
  });

  test('added twice under one id, it keeps its first place in the queue', async () => {
    phone.setOnline(false);
    const { id } = await queueTimesheet();
    await phone.outbox().add('timesheet', aTimesheet(stored.shift), [], id);
    expect(phone.writes()).toMatchObject([{ position: 1 }]);
  });

  test('once sent, it leaves nothing on the phone', async () => {
    await phone.queueExpense();
    await phone.drain();
    expect([await onDisk(), phone.getKeptFiles()]).toEqual([[], []]);
  });

  test('when its file takes the last of the storage, neither is kept', async () => {
    phone.device.storage.set = () => Promise.reject(new Error('Full.'));
    await expect(phone.queueExpense()).rejects.toThrow('error.storage_full');
    expect([phone.writes(), phone.getKeptFiles()]).toEqual([[], []]);
  });

  test('a call for help goes out even when the storage is full', async () => {
    phone.setStorageFull(true);
    await callForHelp();
    await expectOne(stored.checks);
  });
});

describe('a failure', () => {
  test.each(['lostRequest', 'lostReply', 408, 429, 500, 503])(
    '%s is retried unprompted',
    async fault => {
      phone.network.failOnce('POST /timesheets', fault);
      await queueTimesheet();

      await eventually(() => expect(phone.writes()).toEqual([]));
      expect([timesCalled('POST /timesheets'), stored.timesheets.size]).toEqual(
        [2, 1],
      );
    },
  );

  test('a proxy’s 200 doesn’t count as delivery', async () => {
    phone.network.failOnce('POST /timesheets', 200);
    await queueTimesheet();
    await expectOne(stored.timesheets);
  });

  test('twenty failures don’t drop a write', async () => {
    phone.network.sabotage(call => timesCalled(call) <= 20 && 500);
    await queueTimesheet();
    await phone.drain();
    expect(stored.timesheets.size).toBe(1);
  });

  test('a retry doesn’t upload a file again', async () => {
    phone.network.failOnce('POST /expenses', 500);
    await phone.queueExpense();
    await phone.drain();
    expect(timesCalled('POST /files')).toBe(1);
  });

  test('a suspension pauses the queue until the next sign-in', async () => {
    stored.user.status = 'suspended';
    await queueTimesheet();
    await eventually(() => expect(phone.session().account()).toBeNull());

    stored.user.status = 'active';
    await phone.session().begin(signIn());

    await expectOne(stored.timesheets);
  });

  test('a refused write holds up no other', async () => {
    await queueTimesheet({ breakMin: 400 });
    await phone.queueExpense();
    await expectOne(stored.expenses);
  });

  test('a refused write outlives a restart, and is not sent again', async () => {
    await queueTimesheet({ breakMin: 400 });
    await phone.drain();
    await phone.restart();
    await phone.drain();

    expect(phone.writes()).toMatchObject([
      { body: { breakMin: 400 }, refusal: { code: 'invalid' } },
    ]);
    expect(timesCalled('POST /timesheets')).toBe(1);
  });
});

describe('the lanes', () => {
  test('paperwork waits for an earlier check-in', async () => {
    phone.network.failOnce('POST /attendance', 500);
    await queueCheckIn();
    await queueTimesheet();

    await expectOne(stored.timesheets);
    expect(phone.network.calls.slice(-3)).toEqual([
      'POST /attendance',
      'POST /attendance',
      'POST /timesheets',
    ]);
  });

  test('a slow receipt doesn’t hold up a check-in', async () => {
    keepFailing(/files/, 'hang');
    await phone.queueExpense();
    await queueCheckIn();
    await eventually(() => expect(stored.shift.status).toBe('inProgress'));
  });

  test('a call for help goes ahead of everything, even an earlier call’s position', async () => {
    keepFailing(/attendance|timesheets|position/, 500);
    await queueCheckIn();
    await queueTimesheet();
    await phone
      .outbox()
      .add('helpPosition', { checkId: randomUUID(), lat: 51.5, lng: 0 });

    await callForHelp();

    await expectOne(stored.checks);
  });
});

describe('what is stored on phones', () => {
  // As the first release wrote it. Never edit this: add a case for a new format.
  const FORMAT_1 =
    '{"format":1,"kind":"timesheet","position":7,"body":{"shiftId":"0b0e7c52-6f0a-4c1e-9d53-2f6f3c1a7e10","startAt":"2027-02-26T09:00:00.000Z","endAt":"2027-02-26T17:00:00.000Z","breakMin":30,"notes":"","signedName":"Ana Silva","id":"5d1c9a3e-8b47-4f6d-a2c0-7e9b1d4f3a68","at":"2027-02-26T17:05:00.000Z"},"attachments":[],"refusal":null}';
  const { id, shiftId } = JSON.parse(FORMAT_1).body;

  async function launchWith(values) {
    stored.shift.id = shiftId;
    for (const [name, value] of Object.entries(values)) {
      await phone.device.storage.set(`outbox/${stored.user.id}/${name}`, value);
    }
    await phone.restart();
    await phone.drain();
  }

  test('a write in format 1 still opens and is sent', async () => {
    await launchWith({ [id]: FORMAT_1 });
    expect(stored.timesheets.get(id)).toMatchObject({
      hours: '7.50',
      signedName: 'Ana Silva',
    });
  });

  test.each([
    ['a damaged value', FORMAT_1.slice(0, 50)],
    ['a later format', '{"format":2,"kind":"timesheet"}'],
    ['an unknown kind', '{"format":1,"kind":"holiday"}'],
  ])(
    '%s is reported and left alone, and the rest are sent',
    async (_, value) => {
      await launchWith({ unreadable: value, [id]: FORMAT_1 });

      expect(phone.crashes).toHaveLength(1);
      expect(await onDisk()).toEqual([value]);
      expect(stored.timesheets.size).toBe(1);
    },
  );
});
