import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { aReportForm } from '@rotalight/dev/testing/reports';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function anOfferedForm() {
  const agency = await anAgency(server);
  const form = await aReportForm(agency);
  const worker = await aWorker(agency);
  const offered = async () => (await worker.get('/report-forms')).body.items;
  return { ...agency, form, offered, path: `/admin/report-forms/${form.id}` };
}

test('workers are offered only the newest version of a form', async () => {
  const { coordinator, form, path, offered } = await anOfferedForm();
  await coordinator.put(path, { ...form, title: 'Accident' });
  assert.deepEqual(await offered(), [
    { ...form, title: 'Accident', version: 2 },
  ]);
});

test('two edits at once each get a version of their own', async () => {
  const { coordinator, form, path } = await anOfferedForm();
  const edits = await Promise.all([
    coordinator.put(path, form),
    coordinator.put(path, form),
  ]);
  assert.deepEqual(edits.map(edit => edit.body.version).sort(), [2, 3]);
});

test('a withdrawn form is listed for coordinators alone', async () => {
  const { coordinator, form, path, offered } = await anOfferedForm();
  await coordinator.patch(path, { isWithdrawn: true });
  assert.deepEqual(await offered(), []);
  assert.deepEqual((await coordinator.get('/admin/report-forms')).body.items, [
    { ...form, isWithdrawn: true },
  ]);
});

test('a withdrawn form can be put back in use', async () => {
  const { coordinator, form, path, offered } = await anOfferedForm();
  await coordinator.patch(path, { isWithdrawn: true });
  await coordinator.patch(path, { isWithdrawn: false });
  assert.deepEqual(await offered(), [form]);
});

test('another agency’s coordinator can’t change a form', async () => {
  const { form, path } = await anOfferedForm();
  const { coordinator } = await anAgency(server);
  assert.equal((await coordinator.put(path, form)).status, 404);
  assert.equal(
    (await coordinator.patch(path, { isWithdrawn: true })).status,
    404,
  );
});
