import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Client } from 'pg';
import { describeFailure } from '../commands/runCommand';
import { migrationsFolder } from './migrate';

async function connectTo(databaseUrl: string) {
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 5000,
    });
    await client.connect();
    return client;
  } catch (cause) {
    throw new Error(
      `Can't connect to the database: ${describeFailure(cause)}\n` +
        'Check that PostgreSQL is running, and that the setting DATABASE_URL is right.',
      { cause },
    );
  }
}

async function selectMigrationsRun(client: Client) {
  const table = await client.query(
    `select where to_regclass('migrations') is not null`,
  );
  if (table.rowCount === 0) return [];
  const run = await client.query<{ name: string }>(
    'select name from migrations',
  );
  return run.rows.map(migration => migration.name);
}

export async function requireReachableDatabase(databaseUrl: string) {
  const client = await connectTo(databaseUrl);
  await client.end();
}

/** A newer database passes, so that servers can be upgraded one at a time. */
export async function requireMigratedDatabase(databaseUrl: string) {
  const client = await connectTo(databaseUrl);
  const run = await selectMigrationsRun(client).finally(() => client.end());
  const missing = (await readdir(migrationsFolder))
    .filter(file => file.endsWith('.sql'))
    .map(file => path.parse(file).name)
    .find(name => !run.includes(name));
  if (missing) {
    throw new Error(
      `The database in the setting DATABASE_URL lacks the migration ${missing}. Run "npm run migrate".`,
    );
  }
}
