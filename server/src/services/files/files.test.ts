import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { test } from 'node:test';
import { MOST_FILE_BYTES } from '@rotalight/core/files/rules';
import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { aFile, pdfOfSize, upload } from '@rotalight/dev/testing/files';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const someone = async () => aWorker(await anAgency(server));
const incoming = () => readdir(`${server.filesFolder}/incoming`);

test('a file of exactly 15 MB is taken', async () => {
  const { body } = await upload(await someone(), pdfOfSize(MOST_FILE_BYTES));
  assert.equal(body.sizeBytes, MOST_FILE_BYTES);
});

test('a file one byte over 15 MB is refused', async () => {
  const { status } = await upload(
    await someone(),
    pdfOfSize(MOST_FILE_BYTES + 1),
  );
  assert.equal(status, 413);
});

test('a file’s type is read from its bytes, not its name', async () => {
  const { status } = await upload(await someone(), Buffer.from('<html>'));
  assert.equal(status, 415);
});

test('a repeated id gets the first file', async () => {
  const worker = await someone();
  const first = await aFile(worker);
  assert.deepEqual((await upload(worker, pdfOfSize(99), first.id)).body, first);
});

test('an upload that breaks off leaves nothing behind', async () => {
  const { tokens } = await someone();
  const call = request(`${server.url}/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${tokens.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=cut',
    },
  });
  const broken = new Promise(resolve => call.on('error', resolve));
  call.write(
    `--cut\r\nContent-Disposition: form-data; name="id"\r\n\r\n${randomUUID()}\r\n`,
  );
  call.write(
    '--cut\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1',
  );
  await eventually(async () => assert.equal((await incoming()).length, 1));

  call.destroy();
  await broken;

  await eventually(async () => assert.deepEqual(await incoming(), []));
});

test('a file’s owner gets the same bytes back', async () => {
  const worker = await someone();
  const file = await aFile(worker, pdfOfSize(64));
  assert.deepEqual((await worker.get(`/files/${file.id}`)).body, pdfOfSize(64));
});

test('a file is served to its agency’s coordinator, and to nobody else', async () => {
  const agency = await anAgency(server);
  const file = await aFile(await aWorker(agency));
  const readers = [
    agency.coordinator,
    await aWorker(agency),
    (await anAgency(server)).coordinator,
  ];
  const answers = await Promise.all(
    readers.map(reader => reader.get(`/files/${file.id}`)),
  );
  assert.deepEqual(
    answers.map(answer => answer.status),
    [200, 404, 404],
  );
});
