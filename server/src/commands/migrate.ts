import { readDatabaseUrl } from '../config/settings';
import { migrate } from '../database/migrate';
import { requireReachableDatabase } from '../database/readiness';
import { runCommand } from './runCommand';

runCommand(async () => {
  const databaseUrl = readDatabaseUrl(process.env);
  await requireReachableDatabase(databaseUrl);
  const ran = await migrate(databaseUrl);
  for (const name of ran) console.log(`Ran ${name}`);
  console.log('The database is up to date.');
});
