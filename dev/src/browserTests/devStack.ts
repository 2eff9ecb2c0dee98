import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SignIn } from '@rotalight/core/auth/schemas';
import { databaseUrl, dropDatabase } from '../databases';
import { createClient } from '../testing/client';
import { startProcess } from '../testing/processes';
import { nameTestDatabase } from '../testing/testDatabaseName';

/** What `npm run dev` starts, less Metro, on a database and ports of its own. */
export async function startDevStack() {
  const database = nameTestDatabase();
  const env = {
    DATABASE_URL: databaseUrl(database),
    FILES_DIR: path.join(tmpdir(), database),
    PORT: '0',
  };
  const running = await startProcess(
    'dev/src/start.ts',
    env,
    /Preview +(\S+)\s+Office +(\S+)\s+API +(\S+) /,
  );
  const [, previewUrl, officeUrl, apiUrl = ''] = running.match;

  return {
    previewUrl,
    officeUrl,
    apiUrl,
    async actAs({ email }: { email: string }) {
      const url = new URL(`/dev/sign-in/${email}`, previewUrl);
      const response = await fetch(url, { method: 'POST' });
      return createClient(apiUrl, (await response.json()) as SignIn);
    },
    async remove() {
      await running.stop();
      await dropDatabase(database);
      await rm(env.FILES_DIR, { recursive: true });
    },
  };
}
