import { nameTestDatabase } from '../testing/testDatabaseName';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from '@playwright/test';
import { databaseUrl, dropDatabase } from '../databases';
import { startProcess } from '../testing/processes';

/** What `npm run dev` starts, less Metro, on a database and ports of its own. */
export function useDevStack() {
  const name = nameTestDatabase();
  const env = {
    DATABASE_URL: databaseUrl(name),
    FILES_DIR: path.join(tmpdir(), name),
    PORT: '0',
  };
  let stack: Awaited<ReturnType<typeof startProcess>>;

  test.beforeAll(async () => {
    stack = await startProcess('dev/src/start.ts', env, /Preview +(\S+)\n/);
  });
  test.afterAll(async () => {
    await stack.stop();
    await dropDatabase(name);
    await rm(env.FILES_DIR, { recursive: true });
  });

  return {
    previewUrl: () => String(stack.match[1]),
    output: () => stack.output(),
  };
}
