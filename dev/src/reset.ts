import { rm } from 'node:fs/promises';
import { runCommand } from '@rotalight/server/commands/runCommand';
import { dropDatabase } from './databases';
import { devDatabase, ensureDevDatabase } from './devDatabase';
import { devFilesFolder } from './environment';

runCommand(async () => {
  await ensureDevDatabase();
  await dropDatabase(devDatabase);
  await rm(devFilesFolder, { recursive: true, force: true });
  console.log(
    `Dropped ${devDatabase}. The next "npm run dev" seeds it afresh.`,
  );
});
