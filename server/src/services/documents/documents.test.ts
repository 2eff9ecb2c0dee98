import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { aFile } from '@rotalight/dev/testing/files';
import {
  aDocument,
  anItem,
  aVerifiedDocument,
} from '@rotalight/dev/testing/profile';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const idsOf = records => records.map(record => record.id);

async function setUp() {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const { coordinator } = agency;
  return {
    agency,
    worker,
    coordinator,
    own: async () => (await worker.get('/profile/documents')).body.items,
    expiring: async () => (await coordinator.get('/admin/expiring')).body.items,
    review: ({ id }, decision, reason?) =>
      coordinator.post(`/admin/documents/${id}/review`, { decision, reason }),
  };
}

test('a document sent twice is stored once', async () => {
  const { worker, own } = await setUp();
  const first = await aDocument(worker);
  await aDocument(worker, { id: first.id, fileId: first.fileId });
  assert.deepEqual(await own(), [{ ...first, status: 'pending' }]);
});

test('a colleague’s document id gives nothing of their document away', async () => {
  const { agency, worker } = await setUp();
  const { id } = await aDocument(await aWorker(agency));
  await assert.rejects(aDocument(worker, { id }), /id_taken/);
});

test('a document can’t carry a colleague’s file', async () => {
  const { agency, worker } = await setUp();
  const { id: fileId } = await aFile(await aWorker(agency));
  await assert.rejects(aDocument(worker, { fileId }), /not_found/);
});

test('a document that has already expired is refused', async () => {
  const { worker } = await setUp();
  const sent = aDocument(worker, { expiresOn: '2027-02-28' });
  await assert.rejects(sent, /already expired/);
});

test('a document expires at midnight in the agency’s zone', async () => {
  const { agency, worker, own } = await setUp();
  await aVerifiedDocument(agency, worker, { expiresOn: '2027-04-10' });

  await server.setTime('2027-04-10T22:59:00Z');
  assert.equal((await own())[0].status, 'verified');
  await server.setTime('2027-04-10T23:00:00Z');
  assert.equal((await own())[0].status, 'expired');
});

test('the worker is told of a rejection, with its reason', async () => {
  const { worker, review } = await setUp();
  await review(await aDocument(worker), 'rejected', 'Too blurred');
  const told = await server.query(
    'select kind, summary, reason from notifications where user_id = $1',
    [worker.id],
  );
  assert.deepEqual(told, [
    { kind: 'document_rejected', summary: 'Visa', reason: 'Too blurred' },
  ]);
});

test('a document is decided once', async () => {
  const { agency, worker, review } = await setUp();
  const document = await aVerifiedDocument(agency, worker);
  assert.equal((await review(document, 'rejected', 'No')).status, 409);
});

test('a document that expired while it waited can’t be verified', async () => {
  const { worker, review } = await setUp();
  const document = await aDocument(worker, { expiresOn: '2027-03-01' });
  await server.setTime('2027-03-02T09:00:00Z');
  const { body } = await review(document, 'approved');
  assert.equal(body.code, 'document_expired');
});

test('another agency can’t review a document', async () => {
  const [own, other] = [await setUp(), await setUp()];
  const document = await aDocument(own.worker);
  assert.equal((await other.review(document, 'approved')).status, 404);
});

test('pending documents are paged oldest first', async () => {
  const { agency, worker, coordinator } = await setUp();
  await aVerifiedDocument(agency, worker);
  const sent = [await aDocument(worker), await aDocument(worker)];

  const { body: first } = await coordinator.get('/admin/documents?limit=1');
  const { body: rest } = await coordinator.get(
    `/admin/documents?cursor=${first.nextCursor}`,
  );
  assert.deepEqual(idsOf([...first.items, ...rest.items]), idsOf(sent));
});

test('what has lapsed or lapses within 30 days is paged by its date', async () => {
  const { agency, worker, coordinator } = await setUp();
  const visa = await aVerifiedDocument(agency, worker, {
    expiresOn: '2027-03-31',
  });
  const lapsed = await anItem(worker, { validTo: '2027-02-01' });
  await anItem(worker, { title: 'Forklift', validTo: '2027-04-01' });

  const { body: first } = await coordinator.get('/admin/expiring?limit=1');
  const { body: rest } = await coordinator.get(
    `/admin/expiring?cursor=${first.nextCursor}`,
  );
  assert.deepEqual(idsOf([...first.items, ...rest.items]), [
    lapsed.id,
    visa.id,
  ]);
});

test('a document is listed as expiring until a newer one is verified', async () => {
  const { agency, worker, review, expiring } = await setUp();
  const old = await aVerifiedDocument(agency, worker, {
    expiresOn: '2027-03-10',
  });
  const newer = await aDocument(worker, { expiresOn: '2029-03-10' });
  assert.deepEqual(idsOf(await expiring()), [old.id]);

  await review(newer, 'approved');
  assert.deepEqual(await expiring(), []);
});

test('the newest upload is the current one, whichever was verified last', async () => {
  const { agency, worker, review, own } = await setUp();
  const older = await aDocument(worker);
  const newer = await aVerifiedDocument(agency, worker);
  await review(older, 'approved');
  const current = (await own()).filter(document => document.isCurrent);
  assert.deepEqual(idsOf(current), [newer.id]);
});

test('a qualification that was taken again is not listed as expiring', async () => {
  const { worker, expiring } = await setUp();
  await anItem(worker, { title: 'First aid', validTo: '2027-02-01' });
  await anItem(worker, { title: 'First Aid', validTo: '2030-02-01' });
  assert.deepEqual(await expiring(), []);
});

test('a repeated decision gets the stored document', async () => {
  const { agency, worker, review } = await setUp();
  const document = await aVerifiedDocument(agency, worker);
  assert.deepEqual((await review(document, 'approved')).body, document);
});
