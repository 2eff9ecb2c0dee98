import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { crc32 } from 'node:zlib';
import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import { aWrite } from '@rotalight/dev/testing/builders';
import {
  badCursors,
  badHeaders,
  badValuesFor,
} from '@rotalight/dev/testing/calls/badValues';
import { callerIn, send } from '@rotalight/dev/testing/calls/call';
import { examples } from '@rotalight/dev/testing/calls/examples';
import { fieldsOf, withField } from '@rotalight/dev/testing/calls/fields';
import { aScene } from '@rotalight/dev/testing/calls/scene';
import { latestConversationOf } from '@rotalight/dev/testing/chat';
import { aFile } from '@rotalight/dev/testing/files';
import { openSocket } from '@rotalight/dev/testing/sockets';
import { START_TIME } from '@rotalight/dev/testing/time';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';
import fc from 'fast-check';

/** Of each list, for each field. `BAD_VALUES=99` tries them all, in some minutes. */
const VALUES_TRIED = Number(process.env.BAD_VALUES ?? 1);

const server = useTestServer();

/** The choice is seeded by the names of the call and the field. */
function changesTo(name, path, lists) {
  return lists.flatMap(values => {
    const length = Math.min(VALUES_TRIED, values.length);
    const choice = fc.subarray(values, {
      minLength: length,
      maxLength: length,
    });
    const [chosen] = fc.sample(choice, {
      seed: crc32(`${name} ${path}`),
      numRuns: 1,
      unbiased: true,
    });
    return chosen.map(value => ({ path, value }));
  });
}

function changesToFields(name, call) {
  const wholeBody = call.body ? [{ path: ['body'], value: call.body }] : [];
  return [...wholeBody, ...fieldsOf(call)].flatMap(({ path, value }) =>
    changesTo(
      name,
      path,
      path.join('.') === 'query.cursor' ? badCursors : badValuesFor(value),
    ),
  );
}

/** Also to the query's optional fields, which an example leaves out. */
function changesToCall(name, { contract }, call) {
  const unset = Object.keys(contract.query?.shape ?? {}).map(key => [
    key,
    undefined,
  ]);
  const query = { ...Object.fromEntries(unset), ...call.query };
  return [
    ...changesToFields(name, { ...call, query }),
    ...changesTo(name, ['headers'], badHeaders),
  ];
}

/** Some odd values are fine, and are accepted. */
function isAcceptedOrExplained(status, { code, message, fields }) {
  if (status < 400) return true;
  return status < 500 && code && message && (code !== 'invalid' || fields);
}

function describeChange({ path, value }) {
  return `${path.join('.')} = ${inspect(value, { maxStringLength: 60, maxArrayLength: 3 })}`;
}

for (const { name, route, prepare } of examples) {
  test(`${name} accepts an odd value or says what is wrong`, async () => {
    async function aGoodCall() {
      const scene = await aScene(server);
      return { call: await prepare(scene), caller: callerIn(scene, route) };
    }
    let good = await aGoodCall();
    const unexplained = [];

    for (const change of changesToCall(name, route, good.call)) {
      const { status, body } = await send(
        server.url,
        route,
        withField(good.call, change),
        good.caller,
      );
      if (!isAcceptedOrExplained(status, body))
        unexplained.push(`${status} for ${describeChange(change)}`);
      // Once a write is in, the next would be answered as its repeat.
      if (status < 400 && route.method !== 'get') good = await aGoodCall();
    }

    assert.deepEqual([...unexplained, ...(await server.errors())], []);
  });
}

test('message.send accepts an odd value or says what is wrong', async () => {
  const { worker } = await aScene(server);
  const socket = await openSocket(server.url, worker.tokens.accessToken);
  const message = {
    conversationId: (await latestConversationOf(worker)).id,
    body: 'Hello',
    attachmentFileId: (await aFile(worker, sampleFiles.jpeg().bytes)).id,
    deviceTime: START_TIME,
  };
  const unexplained = [];

  for (const change of changesToFields('message.send', {
    body: aWrite(message),
  })) {
    const { body } = withField({ body: aWrite(message) }, change);
    const answer = await socket
      .timeout(20_000)
      .emitWithAck('message.send', body);
    if (!isAcceptedOrExplained(answer.status ?? 200, answer))
      unexplained.push(describeChange(change));
  }

  assert.deepEqual([...unexplained, ...(await server.errors())], []);
});

test('a range that lies outside a file is named as the cause', async () => {
  const { worker } = await aScene(server);
  const { id } = await aFile(worker);
  const { body } = await worker.get(`/files/${id}`, undefined, {
    Range: 'bytes=999999-',
  });
  assert.match(body.message, /Range/);
});

test('a socket with an odd token is told to sign in', async () => {
  for (const token of badValuesFor('e30.e30.e30').flat()) {
    await assert.rejects(openSocket(server.url, token), /unauthorized/);
  }
});
