import assert from 'node:assert/strict';
import { test } from 'node:test';
import { id as idSchema } from '@rotalight/core/api/fields';
import { callerIn, nameOf, send } from '@rotalight/dev/testing/calls/call';
import { examples } from '@rotalight/dev/testing/calls/examples';
import { fieldsOf, withField } from '@rotalight/dev/testing/calls/fields';
import { aScene, withNewWorker } from '@rotalight/dev/testing/calls/scene';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';
import { routes } from '../routes';

const server = useTestServer();

/** Every row, of any table, that holds one of the ids. */
async function rowsHolding(...ids) {
  if (ids.length === 0) return [];
  const tables = await server.query(
    `select format('select t::text as row from %I t', tablename) as rows
    from pg_tables where schemaname = 'public'`,
  );
  return server.query(
    `select row from (${tables.map(table => table.rows).join(' union all ')}) rows
    where row like any ($1) order by row`,
    [ids.map(id => `%${id}%`)],
  );
}

function idsIn(call) {
  return fieldsOf(call).filter(
    field => idSchema.safeParse(field.value).success,
  );
}

function isLenient(call, { path }) {
  return call.lenientFields?.includes(path.join('.'));
}

async function assertGuarded({ route }, call) {
  const { coordinator, worker } = await aScene(server);
  const refusalOf = async caller => {
    const { status, body } = await send(server.url, route, call, caller);
    return `${status} ${body.code}`;
  };

  assert.equal(await refusalOf(null), '401 unauthorized');
  for (const user of [coordinator, worker]) {
    if (!route.roles.includes(user.role))
      assert.equal(await refusalOf(user), '403 forbidden');
    await server.query(`update users set status = 'suspended' where id = $1`, [
      user.id,
    ]);
    assert.equal(await refusalOf(user), '403 suspended');
  }
}

/** People whose role may make the call, but not for the owner's records. */
async function strangersTo(owner, { roles }, call) {
  const rival = await aScene(server);
  const strangers = [rival.worker, rival.coordinator].map(user => ({
    user,
    scene: rival,
  }));
  if (roles.includes('staff') && !call.isAgencyWide) {
    const scene = await withNewWorker(owner);
    strangers.push({ user: scene.worker, scene });
  }
  return strangers.filter(({ user }) => roles.includes(user.role));
}

/** The stranger makes the owner's call, then their own with each id swapped in. */
async function assertKeptOut(
  { route, prepare },
  { owner, call, records },
  stranger,
) {
  const sendAsStranger = each => send(server.url, route, each, stranger.user);
  if (call.shows) {
    const { text } = await sendAsStranger(call);
    assert.ok(!text.includes(call.shows), `A stranger was shown ${text}`);
  }
  if (records.length === 0) return;

  const own = await prepare(stranger.scene);
  for (const field of records) {
    const name = field.path.join('.');
    if (name === call.agencyWideField && stranger.scene.id === owner.id)
      continue;
    const { status, text } = await sendAsStranger(withField(own, field));
    const isFilter = field.path[0] === 'query';
    if (!isFilter)
      assert.equal(
        status,
        isLenient(call, field) ? 200 : 404,
        `${name}: ${text}`,
      );
    assert.ok(!text.includes(owner.worker.id), `${name} showed ${text}`);
  }
}

/** A repeated write gets the stored record, which must not work for a stranger. */
async function assertNotReplayed(
  { route, prepare },
  { owner, writeIds },
  stranger,
) {
  for (const field of writeIds) {
    const scene = await withNewWorker(stranger.scene);
    const replay = withField(await prepare(scene), field);
    const { status, text } = await send(
      server.url,
      route,
      replay,
      callerIn(scene, route),
    );
    assert.ok(
      status < 500 && !text.includes(callerIn(owner, route).id),
      `A replay got ${text}`,
    );
  }
}

async function assertUnchangedBy(ids, work) {
  await server.sweep();
  const before = await rowsHolding(...ids);
  await work();
  assert.deepEqual(await rowsHolding(...ids), before);
}

test('every route has an example in dev/src/testing/calls', () => {
  const uncovered = routes.filter(
    route => !examples.some(example => example.route === route),
  );
  assert.deepEqual(uncovered.map(nameOf), []);
});

test('only these routes need no sign-in', () => {
  assert.deepEqual(
    routes
      .filter(route => !route.roles)
      .map(nameOf)
      .sort(),
    [
      'GET /.well-known/apple-app-site-association',
      'GET /.well-known/assetlinks.json',
      'GET /calendar/:token/shifts.ics',
      'GET /health',
      'POST /auth/code',
      'POST /auth/passkey',
      'POST /auth/passkey/options',
      'POST /auth/refresh',
      'POST /auth/verify',
    ],
  );
});

for (const example of examples.filter(({ route }) => route.roles)) {
  test(`${example.name} serves its owner and nobody else`, async () => {
    const { route, prepare } = example;
    const owner = await aScene(server);
    const call = await prepare(owner);
    const ids = idsIn(call);
    const stored = JSON.stringify(
      await rowsHolding(...ids.map(id => id.value)),
    );
    const records = ids.filter(id => stored.includes(id.value));
    const writeIds = ids.filter(id => !records.includes(id));
    const owned = [
      owner.worker.id,
      ...records.filter(id => !isLenient(call, id)).map(id => id.value),
    ];
    const strangers = await strangersTo(owner, route, call);

    await assertUnchangedBy(owned, async () => {
      await assertGuarded(example, call);
      for (const stranger of strangers)
        await assertKeptOut(example, { owner, call, records }, stranger);
    });

    const { ok, text } = await send(
      server.url,
      route,
      call,
      callerIn(owner, route),
    );
    assert.ok(
      ok && (!call.shows || text.includes(call.shows)),
      `The owner got ${text}`,
    );

    if (writeIds.length === 0) return;
    await assertUnchangedBy([owner.worker.id], async () => {
      for (const stranger of strangers)
        await assertNotReplayed(example, { owner, writeIds }, stranger);
    });
  });
}
