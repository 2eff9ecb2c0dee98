import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '@rotalight/server/commands/runCommand';
import { dropDatabase } from '../databases';
import { projectRoot } from '../environment';
import { createTestDatabase } from './testDatabase';

function nodeTestsIn(folder: string): string[] {
  return readdirSync(path.join(projectRoot, folder), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => file.endsWith('.test.ts'))
    .map(file => path.join(folder, file));
}

const nodeTests = ['core/src', 'server/src', 'dev/src'].flatMap(nodeTestsIn);

const suites: Record<string, [string, ...string[]]> = {
  'core and server': [
    'node',
    '--import=tsx',
    '--test',
    '--test-concurrency=4',
    '--test-reporter=spec',
    ...nodeTests,
  ],
  phone: ['jest', '--config=app/jest.config.js', '--maxWorkers=3'],
  browser: ['playwright', 'test', '--config=dev/playwright.config.ts'],
};

runCommand(async () => {
  const template = await createTestDatabase();
  const env = { ...process.env, TEST_TEMPLATE_DATABASE: template };

  const failed: string[] = [];
  for (const [name, [command, ...args]] of Object.entries(suites)) {
    console.log(`\nTesting: ${name}`);
    const { status } = spawnSync(command, args, {
      cwd: projectRoot,
      env,
      stdio: 'inherit',
    });
    if (status !== 0) failed.push(name);
  }

  await dropDatabase(template);
  if (failed.length > 0)
    throw new Error(`Tests failed in: ${failed.join(', ')}`);
  console.log('\nEvery suite passed.');
});
