import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { agencySchema } from '@rotalight/core/agency/schemas';
import { attendanceSchema } from '@rotalight/core/attendance/schemas';
import { signInSchema } from '@rotalight/core/auth/schemas';
import { expenseSchema } from '@rotalight/core/expenses/schemas';
import { reportSchema } from '@rotalight/core/reports/schemas';
import { welfareCheckSchema } from '@rotalight/core/safety/schemas';
import { shiftDetailSchema } from '@rotalight/core/shifts/schemas';
import { timesheetSchema } from '@rotalight/core/timesheets/schemas';
import request from 'supertest';
import {
  aCheckIn,
  anAgency,
  aShift,
  aWorker,
  aWrite,
  places,
} from '../testing/builders';
import { createClient, newestCode } from '../testing/client';
import { aClaim, anExpense } from '../testing/expenses';
import { aFile, upload } from '../testing/files';
import { aFilledForm, aReport, aReportForm } from '../testing/reports';
import { aTimesheet, signFor } from '../testing/timesheets';
import { useTestServer } from '../testing/useTestServer';
import { startFakeApi } from './startFakeApi';

const server = useTestServer();

async function openReal() {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  return {
    url: server.url,
    worker,
    shift: await aShift(agency),
    form: await aReportForm(agency),
    readCode: () => newestCode(server, worker.email),
  };
}

async function openFake(t) {
  const { url, memory, stop } = await startFakeApi();
  t.after(stop);
  const { user, tokens, shift, form, codes } = memory;
  const worker = createClient(url, { ...tokens, user });
  return { url, worker, shift, form, readCode: () => codes.get(user.email) };
}

async function assertRefused(call, status, code) {
  const response = await call;
  assert.deepEqual([response.status, response.body.code], [status, code]);
}

function keepsTheContract(open) {
  async function withShiftHeld(t) {
    const { worker, shift } = await open(t);
    await worker.post(`/shifts/${shift.id}/accept`);
    return { worker, shift };
  }

  test('a code signs a worker in once', async t => {
    const { url, worker, readCode } = await open(t);
    await request(url)
      .post('/auth/code')
      .send({ email: worker.email })
      .expect(204);
    const proof = { email: worker.email, code: await readCode() };
    const verify = () => request(url).post('/auth/verify').send(proof);

    assert.equal(signInSchema.parse((await verify()).body).user.id, worker.id);
    await assertRefused(verify(), 401, 'wrong_code');
  });

  test('a call needs a token', async t => {
    const { url } = await open(t);
    await assertRefused(request(url).get('/config'), 401, 'unauthorized');
  });

  test('the configuration is the worker’s agency’s', async t => {
    const { worker } = await open(t);
    const { body } = await worker.get('/config');
    assert.equal(agencySchema.parse(body).id, worker.agencyId);
  });

  test('an accepted shift moves from the open list to the worker’s', async t => {
    const { worker } = await withShiftHeld(t);
    const [held] = (await worker.get('/shifts?scope=mine')).body.items;
    assert.equal(shiftDetailSchema.parse(held).status, 'assigned');
    assert.deepEqual((await worker.get('/shifts?scope=open')).body.items, []);
  });

  test('a check-in on site is inside the fence', async t => {
    const { worker, shift } = await withShiftHeld(t);
    const { body } = await worker.post('/attendance', aCheckIn(shift));
    assert.ok(attendanceSchema.parse(body).insideFence);
  });

  test('a check-in from far away needs a reason', async t => {
    const { worker, shift } = await withShiftHeld(t);
    const call = worker.post('/attendance', aCheckIn(shift, places.farAway));
    await assertRefused(call, 422, 'reason_required');
  });

  test('a call for help escalates, even for an unknown check', async t => {
    const { worker } = await open(t);
    const path = `/welfare/${randomUUID()}/respond`;
    const { body } = await worker.post(path, aWrite({ response: 'help' }));
    assert.equal(welfareCheckSchema.parse(body).status, 'escalated');
  });

  test('a timesheet is priced, and its repeat gets the same record', async t => {
    const { worker, shift } = await withShiftHeld(t);
    const first = await signFor(worker, shift, { breakMin: 30 });
    assert.equal(timesheetSchema.parse(first).estimatedPay, '93.75');
    assert.deepEqual(await signFor(worker, shift, { id: first.id }), first);
  });

  test('a shift takes one timesheet', async t => {
    const { worker, shift } = await withShiftHeld(t);
    await signFor(worker, shift);
    const second = worker.post('/timesheets', aTimesheet(shift));
    await assertRefused(second, 409, 'already_submitted');
  });

  test('a file’s type is read from its bytes', async t => {
    const { worker } = await open(t);
    assert.equal((await aFile(worker)).mime, 'application/pdf');
    await assertRefused(
      upload(worker, Buffer.from('text')),
      415,
      'wrong_file_type',
    );
  });

  test('an expense with a receipt is submitted', async t => {
    const claim = await anExpense((await open(t)).worker);
    assert.equal(expenseSchema.parse(claim).status, 'submitted');
  });

  test('an expense of nothing is refused', async t => {
    const { worker } = await open(t);
    const claim = await aClaim(worker, { amount: '0' });
    await assertRefused(worker.post('/expenses', claim), 422, 'invalid');
  });

  test('a report is stored with its form’s title', async t => {
    const { worker, form } = await open(t);
    assert.equal(
      reportSchema.parse(await aReport(worker, form)).title,
      form.title,
    );
  });

  test('a report needs its required answers', async t => {
    const { worker, form } = await open(t);
    const blank = aFilledForm(form, { answers: {} });
    await assertRefused(worker.post('/reports', blank), 422, 'invalid');
  });

  test('a new worker has no pay', async t => {
    const { body } = await (await open(t)).worker.get('/pay');
    assert.deepEqual(body, { items: [], nextCursor: null });
  });
}

describe('the real server', () => keepsTheContract(openReal));
describe('the fake', () => keepsTheContract(openFake));
