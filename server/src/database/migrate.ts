import path from 'node:path';
import { runner } from 'node-pg-migrate';

export const migrationsFolder = path.join(__dirname, '../../migrations');

/** Resolves to the names of the migrations that it ran. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const ran = await runner({
    databaseUrl,
    dir: migrationsFolder,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return ran.map(migration => migration.name);
}
