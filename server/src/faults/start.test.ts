import assert from 'node:assert/strict';
import { test } from 'node:test';
import { databaseUrl, dropDatabase } from '@rotalight/dev/databases';
import { startDatabaseProxy } from '@rotalight/dev/testing/databaseProxy';
import { startProductionServer } from '@rotalight/dev/testing/deployment';
import { createTestDatabase } from '@rotalight/dev/testing/testDatabase';
import { Pool } from 'pg';

const PASSWORD = 'never-to-be-printed';

/** What a server said as it refused to start. */
function refusalOn(url) {
  return startProductionServer({ DATABASE_URL: url }).then(
    server => server.stop().then(() => assert.fail('The server started.')),
    error => error.message,
  );
}

async function aDatabaseAfter(t, statement) {
  const name = await createTestDatabase();
  t.after(() => dropDatabase(name));
  const pool = new Pool({ connectionString: databaseUrl(name) });
  await pool.query(statement);
  await pool.end();
  return databaseUrl(name);
}

test('an unreachable database stops the start, naming the setting and no password', async t => {
  const proxy = await startDatabaseProxy(databaseUrl('unreachable'));
  t.after(proxy.close);
  proxy.cut();
  const url = Object.assign(new URL(proxy.url), { password: PASSWORD });

  const refusal = await refusalOn(url.href);

  assert.match(refusal, /code 1:.*PostgreSQL is running.*DATABASE_URL/s);
  assert.ok(!refusal.includes(PASSWORD));
});

test('an address that can’t be read is not printed', async () => {
  const refusal = await refusalOn(
    `postgres://ana:${PASSWORD}@127.0.0.1:port/x`,
  );
  assert.match(refusal, /DATABASE_URL/);
  assert.ok(!refusal.includes(PASSWORD));
});

test('a database that was never migrated stops the start, naming the command', async t => {
  const url = await aDatabaseAfter(t, 'drop table migrations');
  assert.match(await refusalOn(url), /code 1:.*DATABASE_URL.*npm run migrate/s);
});

test('a database that lacks one migration stops the start, naming it', async t => {
  const url = await aDatabaseAfter(
    t,
    `delete from migrations where name = '0015_pay'`,
  );
  assert.match(await refusalOn(url), /0015_pay.*npm run migrate/);
});
