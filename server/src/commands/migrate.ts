import { readDatabaseUrl } from '../config/settings';
import { migrate } from '../database/migrate';
import { runCommand } from './runCommand';

runCommand(async () => {
  const ran = await migrate(readDatabaseUrl(process.env));
  for (const name of ran) console.log(`Ran ${name}`);
  console.log('The database is up to date.');
});
