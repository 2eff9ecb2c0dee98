import { after, before, beforeEach } from 'node:test';
import { startTestServer } from './startTestServer';
import type { TestServer } from './TestServer';

/** One server for a node:test file. It is filled in before the first test. */
export function useTestServer(): TestServer {
  const server = {} as TestServer;
  before(async () => Object.assign(server, await startTestServer()));
  beforeEach(() => server.reset());
  after(() => server.stop());
  return server;
}
