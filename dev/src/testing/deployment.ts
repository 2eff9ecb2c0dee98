import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { NewAgency } from '@rotalight/core/agency/schemas';
import { addMinutes } from '@rotalight/core/time/dates';
import { readSettings } from '@rotalight/server/config/settings';
import { createDatabase } from '@rotalight/server/database/database';
import { createPool } from '@rotalight/server/database/pool';
import { createAgency } from '@rotalight/server/services/agency/createAgency';
import { signInWithoutCode } from '../backstage';
import { databaseUrl, dropDatabase } from '../databases';
import { devEnvironment } from '../environment';
import { startMailbox, type ReceivedMail } from '../mailbox';
import { startDatabaseProxy } from './databaseProxy';
import { startProcess } from './processes';
import { createTestDatabase } from './testDatabase';

/** The least that the settings allow, so that a leaked connection soon shows. */
export const POOL_SIZE = 3;

/** A production server keeps the real time. */
export function minutesFromNow(minutes: number): string {
  return addMinutes(new Date(), minutes).toISOString();
}

/** What `npm start` runs. */
export async function startProductionServer(settings: Record<string, string>) {
  const running = await startProcess(
    'server/src/server.ts',
    { ...devEnvironment, PORT: '0', POOL_SIZE: `${POOL_SIZE}`, ...settings },
    /Listening on port (\d+)/,
  );
  return { ...running, url: `http://127.0.0.1:${running.match[1]}` };
}

/** Production servers that share a new database, behind a proxy, and a mailbox. */
export async function startDeployment(serverCount: number) {
  const name = await createTestDatabase();
  const pool = createPool(databaseUrl(name), 2, console);
  const proxy = await startDatabaseProxy(databaseUrl(name));
  const mails: ReceivedMail[] = [];
  const mailbox = await startMailbox(mail => mails.push(mail));
  const filesFolder = await mkdtemp(path.join(tmpdir(), 'rotalight-'));
  const db = createDatabase(pool);
  const backstage = {
    db,
    settings: readSettings(devEnvironment),
    clock: { now: () => new Date() },
  };

  /** With as much of a test server as a scene needs. */
  const startServer = async () => ({
    ...(await startProductionServer({
      DATABASE_URL: proxy.url,
      SMTP_URL: mailbox.url,
      FILES_DIR: filesFolder,
    })),
    mailsTo: (address: string) => mails.filter(mail => mail.to === address),
    createAgency: (details: NewAgency) => createAgency(db, details, new Date()),
    signInWithoutCode: (email: string) => signInWithoutCode(backstage, email),
  });
  const servers = await Promise.all(
    Array.from({ length: serverCount }, startServer),
  );

  return {
    servers,
    proxy,
    /** Goes round the proxy. */
    pool,
    async stop() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await Promise.all([pool.end(), proxy.close(), mailbox.close()]);
      await dropDatabase(name);
      await rm(filesFolder, { recursive: true });
    },
  };
}
