import { test as base, expect } from '@playwright/test';
import { anAgency, aWorker, type TestAgency } from '../testing/builders';
import type { Client } from '../testing/client';
import { startTestServer } from '../testing/startTestServer';
import type { TestServer } from '../testing/TestServer';
import { START_TIME } from '../testing/time';
import { rememberSignIn } from './gestures';

type Fixtures = {
  agency: TestAgency;
  /** Ana Silva. */
  worker: Client;
  openOffice: (path: string) => Promise<void>;
};

function throwOnPolicyViolation() {
  addEventListener('securitypolicyviolation', event => {
    throw new Error(`${event.violatedDirective} blocked ${event.blockedURI}`);
  });
}

/**
 * Gives each test an agency of its own, in the built office on the real server.
 * Both clocks stand still. An uncaught error on the page fails the test.
 */
export const test = base.extend<Fixtures, { now: string; server: TestServer }>({
  now: [START_TIME, { scope: 'worker' }],
  server: [
    async ({ now }, give) => {
      const server = await startTestServer();
      await server.setTime(now);
      await give(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  agency: async ({ server }, give) => give(await anAgency(server)),
  worker: async ({ agency }, give) => give(await aWorker(agency)),
  async openOffice({ page, now, server, agency }, give) {
    await page.clock.setFixedTime(now);
    await page.addInitScript(throwOnPolicyViolation);
    await rememberSignIn(page, agency.coordinator);
    await give(async path => {
      await page.goto(`${server.url}/office/${path}`);
      await page.getByRole('heading', { level: 1 }).waitFor();
    });
    expect(await page.pageErrors()).toEqual([]);
  },
});
