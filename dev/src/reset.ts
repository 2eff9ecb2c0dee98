import { rm } from 'node:fs/promises';
import { runCommand } from '@rotalight/server/commands/runCommand';
import { devDatabase, dropDatabase } from './databases';
import { devFilesFolder } from './environment';

runCommand(async () => {
  await dropDatabase(devDatabase);
  await rm(devFilesFolder, { recursive: true, force: true });
  console.log(
    `Dropped ${devDatabase}. The next "npm run dev" seeds it afresh.`,
  );
});
