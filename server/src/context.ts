import type { User } from '@rotalight/core/staff/user';
import type { FileStore } from './config/fileStore';
import type { Logger } from './config/logger';
import type { Mailer } from './config/mailer';
import type { Settings } from './config/settings';
import type { Database } from './database/database';
import type { MailQueue } from './jobs/mailQueue';
import type { Live } from './sockets/live';

/** What every service works with. */
export type Context = {
  settings: Settings;
  clock: { now(): Date };
  log: Logger;
  db: Database;
  files: FileStore;
  mailer: Mailer;
  mailQueue: MailQueue;
  live: Live;
};

export type Caller = {
  userId: string;
  agencyId: string;
  role: User['role'];
  sessionId: string;
  signedInAt: string;
  tokenExpiresAt: Date;
};

export type CallerContext = Context & {
  caller: Caller;
  /** How far the caller's clock was ahead of ours when the call was sent. */
  clockAheadMs: number;
};
