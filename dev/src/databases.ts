import { Client, escapeIdentifier } from 'pg';
import { devEnvironment } from './environment';

export const devDatabase = new URL(devEnvironment.DATABASE_URL).pathname.slice(
  1,
);

/** The address of another database on the server that `DATABASE_URL` names. */
export function databaseUrl(name: string): string {
  const url = new URL(devEnvironment.DATABASE_URL);
  url.pathname = name;
  return url.href;
}

function cannotConnect(cause: Error & { code?: string }): Error {
  const { host, username } = new URL(devEnvironment.DATABASE_URL);
  return new Error(
    `Can't sign in to PostgreSQL at ${host} as "${username}": ${cause.message || cause.code}\n` +
      'Start it, or set DATABASE_URL in the environment or in .env. The README has the line that makes the role.',
    { cause },
  );
}

async function administer(statement: string, values?: string[]) {
  const client = new Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((cause: Error) => {
    throw cannotConnect(cause);
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string, template = 'template0') {
  await administer(
    `create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string) {
  await administer(`drop database if exists ${escapeIdentifier(name)}`);
}

export async function ensureDevDatabase() {
  const found = await administer('select from pg_database where datname = $1', [
    devDatabase,
  ]);
  if (found.rowCount === 0) await createDatabase(devDatabase);
}
