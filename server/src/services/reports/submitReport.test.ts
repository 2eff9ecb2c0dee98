import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  anAgency,
  aShift,
  aWorker,
  today,
} from '@rotalight/dev/testing/builders';
import { aFile } from '@rotalight/dev/testing/files';
import {
  aFilledForm,
  aReport,
  aReportForm,
} from '@rotalight/dev/testing/reports';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

const redesign = {
  title: 'Accident',
  fields: [
    { key: 'hurt', label: 'Anyone hurt?', type: 'yesNo', required: true },
  ],
};

async function aFormInUse() {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const form = await aReportForm(agency);
  return {
    agency,
    worker,
    form,
    coordinator: agency.coordinator,
    formPath: `/admin/report-forms/${form.id}`,
    submit: details => worker.post('/reports', aFilledForm(form, details)),
  };
}

test('a required question that is unanswered is refused by its key', async () => {
  const { submit } = await aFormInUse();
  const { body } = await submit({ answers: {} });
  assert.deepEqual(body.fields, { 'answers.what': 'Fill this in.' });
});

test('an answer to no question is refused, and not dropped', async () => {
  const { submit } = await aFormInUse();
  const { status, body } = await submit({
    answers: { what: 'A leak', where: 'Roof' },
  });
  assert.equal(status, 422);
  assert.match(body.fields.answers, /where/);
});

test('a report queued before its form was edited reads as it was filled in', async () => {
  const { coordinator, worker, form, formPath } = await aFormInUse();
  await coordinator.put(formPath, redesign);
  const { title, fields } = await aReport(worker, form);
  assert.deepEqual([title, fields], ['Incident', form.fields]);
});

test('a report that names no version is held to the one in use when it was made', async () => {
  const { coordinator, worker, form, formPath } = await aFormInUse();
  await server.passMinutes(10);
  await coordinator.put(formPath, redesign);
  const report = await aReport(worker, form, { formVersion: undefined });
  assert.equal(report.title, 'Incident');
});

test('a report queued before its form was withdrawn is accepted', async () => {
  const { coordinator, formPath, submit } = await aFormInUse();
  await coordinator.patch(formPath, { isWithdrawn: true });
  assert.equal((await submit()).status, 200);
});

test('attachments keep their order', async () => {
  const { worker, form } = await aFormInUse();
  const files = [await aFile(worker), await aFile(worker), await aFile(worker)];
  const fileIds = files.map(file => file.id);
  const report = await aReport(worker, form, { fileIds });
  assert.deepEqual(
    report.files.map(file => file.id),
    fileIds,
  );
});

test('a report sent five times at once is stored once', async () => {
  const { worker, form } = await aFormInUse();
  const write = aFilledForm(form, { fileIds: [(await aFile(worker)).id] });
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => worker.post('/reports', write)),
  );
  const { items } = (await worker.get('/reports')).body;
  for (const reply of replies) assert.deepEqual([reply.body], items);
});

test('somebody else’s file can’t be attached', async () => {
  const { agency, submit } = await aFormInUse();
  const file = await aFile(await aWorker(agency));
  assert.equal((await submit({ fileIds: [file.id] })).status, 404);
});

test('a shift that the worker never held can’t be linked', async () => {
  const { agency, submit } = await aFormInUse();
  const shift = await aShift(agency);
  assert.equal((await submit({ shiftId: shift.id })).status, 404);
});

test('another agency’s form can’t be filled in', async () => {
  const { submit } = await aFormInUse();
  const foreign = await aReportForm(await anAgency(server));
  assert.equal((await submit({ formId: foreign.id })).status, 404);
});

test('a worker sees nobody else’s report', async () => {
  const { agency, worker, form } = await aFormInUse();
  const { id } = await aReport(await aWorker(agency), form);
  assert.deepEqual((await worker.get('/reports')).body.items, []);
  assert.equal((await worker.get(`/reports/${id}`)).status, 404);
});

test('another agency’s coordinator sees no report', async () => {
  const { worker, form } = await aFormInUse();
  await aReport(worker, form);
  const { coordinator } = await anAgency(server);
  const { body } = await coordinator.get(`/admin/reports?formId=${form.id}`);
  assert.deepEqual(body.items, []);
});

test('a coordinator pages through one form’s reports, newest first', async () => {
  const { agency, coordinator, worker, form } = await aFormInUse();
  const older = await aReport(worker, form, { at: today('07:00') });
  const newer = await aReport(worker, form, { at: today('08:00') });
  await aReport(worker, await aReportForm(agency));

  const path = `/admin/reports?formId=${form.id}&limit=1`;
  const first = (await coordinator.get(path)).body;
  const rest = await coordinator.get(`${path}&cursor=${first.nextCursor}`);
  assert.deepEqual([...first.items, ...rest.body.items], [newer, older]);
});

test('a number and a boolean are taken as answers', async () => {
  const agency = await anAgency(server);
  const form = await aReportForm(agency, {
    fields: [
      { key: 'doors', label: 'Doors', type: 'number', required: true },
      { key: 'locked', label: 'Locked?', type: 'yesNo', required: true },
    ],
  });
  const { answers } = await aReport(await aWorker(agency), form, {
    answers: { doors: 0, locked: false },
  });
  assert.deepEqual(answers, { doors: '0', locked: 'no' });
});
