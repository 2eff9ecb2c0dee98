import { spawnSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM_PATH ??
  spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout.trim();
if (!executablePath) {
  throw new Error(
    'There is no chromium on PATH. Install it, or set CHROMIUM_PATH.',
  );
}

export default defineConfig({
  testDir: 'src/browserTests',
  outputDir: '../test-results',
  globalSetup: './src/browserTests/buildOffice.ts',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 60_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath },
  },
});
