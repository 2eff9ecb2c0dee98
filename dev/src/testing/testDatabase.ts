import { migrate } from '@rotalight/server/database/migrate';
import { createDatabase, databaseUrl } from '../databases';
import { nameTestDatabase } from './testDatabaseName';

/** A migrated database: cloned when `npm test` has made a template. */
export async function createTestDatabase(): Promise<string> {
  const name = nameTestDatabase();
  const template = process.env.TEST_TEMPLATE_DATABASE;
  await createDatabase(name, template);
  if (!template) await migrate(databaseUrl(name));
  return name;
}
