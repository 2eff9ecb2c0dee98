import { createDatabase, queryOnce } from './databases';
import { devEnvironment } from './environment';
import { testLogins } from './testLogins';

export const devDatabase = new URL(devEnvironment.DATABASE_URL).pathname.slice(
  1,
);

async function holdsRealPeople(): Promise<boolean> {
  const tables = await queryOnce(
    devDatabase,
    `select where to_regclass('users') is not null`,
  );
  if (tables.rowCount === 0) return false;

  const seededEmails = Object.values(testLogins).map(login => login.email);
  const unseeded = await queryOnce(
    devDatabase,
    'select from users having not bool_or(email = any ($1))',
    [seededEmails],
  );
  return unseeded.rowCount === 1;
}

/** A deployment reads `.env` too, so its database could be named by mistake. */
export async function ensureDevDatabase() {
  const found = await queryOnce(
    'postgres',
    'select from pg_database where datname = $1',
    [devDatabase],
  );
  if (found.rowCount === 0) await createDatabase(devDatabase);

  if (await holdsRealPeople()) {
    throw new Error(
      `DATABASE_URL names "${devDatabase}", which holds people and none of the test logins. Name another database for development.`,
    );
  }
}
