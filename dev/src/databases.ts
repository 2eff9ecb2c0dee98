import { Client, escapeIdentifier } from 'pg';
import { devEnvironment } from './environment';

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

export async function queryOnce(
  database: string,
  statement: string,
  values?: unknown[],
) {
  const client = new Client({
    connectionString: databaseUrl(database),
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
  await queryOnce(
    'postgres',
    `create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string) {
  await queryOnce(
    'postgres',
    `drop database if exists ${escapeIdentifier(name)}`,
  );
}
