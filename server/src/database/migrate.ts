import path from 'node:path';
import { runner } from 'node-pg-migrate';

/** Resolves to the names of the migrations that it ran. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const ran = await runner({
    databaseUrl,
    dir: path.join(__dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return ran.map(migration => migration.name);
}
