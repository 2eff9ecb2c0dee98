import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aShift, aWorker } from '@rotalight/dev/testing/builders';
import { aMessage, latestConversationOf } from '@rotalight/dev/testing/chat';
import { anExpense } from '@rotalight/dev/testing/expenses';
import { aReport, aReportForm } from '@rotalight/dev/testing/reports';
import { signFor } from '@rotalight/dev/testing/timesheets';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

test('labels merge with those set before', async () => {
  const { coordinator } = await anAgency(server, {
    labels: { schedule: 'Rota' },
  });
  const { body } = await coordinator.patch('/admin/config', {
    labels: { timesheets: 'Hours' },
  });
  assert.deepEqual(body.config.labels, {
    schedule: 'Rota',
    timesheets: 'Hours',
  });
});

test('a list replaces the one before', async () => {
  const { coordinator } = await anAgency(server);
  const { body } = await coordinator.patch('/admin/config', {
    menu: ['schedule', 'home'],
  });
  assert.deepEqual(body.config.menu, ['schedule', 'home']);
});

test('a label with a bad placeholder is refused by name', async () => {
  const { coordinator } = await anAgency(server);
  const { body } = await coordinator.patch('/admin/config', {
    labels: { schedule: '{{oops}}' },
  });
  assert.deepEqual(Object.keys(body.fields), ['labels.schedule']);
});

test('a setting past its limit is refused in plain words', async () => {
  const { coordinator } = await anAgency(server);
  const { body } = await coordinator.patch('/admin/config', {
    geofenceDefaultM: 1,
    minRestHours: 99,
    invoicePrefix: 'HARBOURSIDE-',
  });
  assert.deepEqual(body.fields, {
    geofenceDefaultM: 'Enter 10 or more.',
    minRestHours: 'Enter 48 at most.',
    invoicePrefix: 'Use 10 characters at most.',
  });
});

test('one agency’s labels never reach another', async () => {
  const worker = await aWorker(await anAgency(server));
  await anAgency(server, { labels: { schedule: 'Rota' } });
  assert.deepEqual((await worker.get('/config')).body.config.labels, {});
});

test('staff are not given the alert addresses', async () => {
  const agency = await anAgency(server, { alertEmails: ['duty@example.com'] });
  const worker = await aWorker(agency);
  assert.deepEqual((await worker.get('/config')).body.config.alertEmails, []);
});

const queuedWrites = {
  timesheet: async (agency, worker) =>
    signFor(worker, await aShift(agency, { assigneeId: worker.id })),
  expense: (_agency, worker) => anExpense(worker),
  report: async (agency, worker) => aReport(worker, await aReportForm(agency)),
  message: async (_agency, worker) =>
    aMessage(worker, (await latestConversationOf(worker)).id, 'Hello'),
};
for (const [kind, send] of Object.entries(queuedWrites)) {
  test(`a queued ${kind} is taken though its module is off`, async () => {
    const agency = await anAgency(server, { enabledModules: [] });
    await assert.doesNotReject(send(agency, await aWorker(agency)));
  });
}
