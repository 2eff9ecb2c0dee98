import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addMinutes } from '@rotalight/core/time/dates';
import { openFileStore } from '@rotalight/server/config/fileStore';
import type { Mail, Mailer } from '@rotalight/server/config/mailer';
import { readSettings } from '@rotalight/server/config/settings';
import { createDatabase } from '@rotalight/server/database/database';
import { createPool } from '@rotalight/server/database/pool';
import { createAgency } from '@rotalight/server/services/agency/createAgency';
import { startServer } from '@rotalight/server/startServer';
import { signInWithoutCode } from '../backstage';
import { databaseUrl, dropDatabase } from '../databases';
import { devEnvironment } from '../environment';
import { createTestDatabase } from './testDatabase';
import type { TestServer } from './TestServer';
import { START_TIME } from './time';

/** Four files at once stay well under PostgreSQL's default 100 connections. */
const POOL_SIZE = 8;

function freshState() {
  const errors: string[] = [];
  return { now: new Date(START_TIME), isMailDown: false, errors };
}

/** The real server on a database of its own, with a clock and a mailer handed in. */
export async function startTestServer(): Promise<TestServer> {
  let state = freshState();
  const change = (changes: Partial<typeof state>) => {
    state = { ...state, ...changes };
    return Promise.resolve();
  };

  const mails: Mail[] = [];
  const mailer: Mailer = {
    send(mail) {
      if (state.isMailDown) return Promise.reject(new Error('Mail is down.'));
      mails.push(mail);
      return Promise.resolve();
    },
    close: () => undefined,
  };
  const log = {
    info: () => undefined,
    error: (message: string, cause: unknown) =>
      state.errors.push(`${message}: ${String(cause)}`),
  };

  const database = await createTestDatabase();
  const pool = createPool(databaseUrl(database), POOL_SIZE, log);
  const settings = readSettings({ ...devEnvironment, PORT: '0' });
  const filesFolder = await mkdtemp(path.join(tmpdir(), 'rotalight-'));
  const files = await openFileStore(filesFolder);
  const db = createDatabase(pool);
  const clock = { now: () => state.now };
  const start = () =>
    startServer({
      settings,
      pool,
      files,
      mailer,
      log,
      clock,
    });
  const first = await start();
  const others: (typeof first)[] = [];

  async function reset() {
    await Promise.all(others.splice(0).map(other => other.stop()));
    state = freshState();
  }

  return {
    url: `http://127.0.0.1:${first.port}`,
    filesFolder,
    setTime: instant => change({ now: new Date(instant) }),
    passMinutes: minutes => change({ now: addMinutes(state.now, minutes) }),
    async sweep() {
      await Promise.all([first, ...others].map(each => each.sweep()));
    },
    setMailDown: isMailDown => change({ isMailDown }),
    mailsTo: address =>
      Promise.resolve(mails.filter(mail => mail.to === address)),
    errors: () => Promise.resolve(state.errors),
    createAgency: details => createAgency(db, details, state.now),
    signInWithoutCode: email =>
      signInWithoutCode({ db, settings, clock }, email),
    query: async (statement, values) =>
      (await pool.query<object>(statement, values)).rows,
    async startAnother() {
      const other = await start();
      others.push(other);
      return `http://127.0.0.1:${other.port}`;
    },
    reset,
    async stop() {
      await reset();
      await first.stop();
      await pool.end();
      await dropDatabase(database);
      await rm(filesFolder, { recursive: true });
    },
  };
}
