import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from '../config/logger';
import type { Mail, Mailer } from '../config/mailer';
import type { Db } from '../database/database';
import { repeat } from './repeat';

const QUEUE = 'mail';

/** A mail goes ahead of all that are waiting with a lower one. */
export const mailPriority = { routine: 0, alert: 1, help: 2 };

export type QueuedMail = Mail & { priority?: number };

export type MailQueue = {
  /** Inside a transaction, the mails go only if it commits. */
  add(db: Db, mails: QueuedMail[]): Promise<void>;
  stop(): Promise<void>;
};

function through(connection: Db['connection']): PgBoss.Db {
  return { executeSql: (text, values) => connection.query(text, values) };
}

/** Mail that is retried until it is sent, by whichever server is running. */
export async function startMailQueue(
  pool: Pool,
  mailer: Mailer,
  log: Logger,
): Promise<MailQueue> {
  // pg-boss's defaults suit batch work: a killed server's mail would wait 15
  // minutes.
  const boss = new PgBoss({
    db: through(pool),
    schedule: false,
    maintenanceIntervalSeconds: 5,
  });
  const report = (error: unknown) => log.error('The mail queue failed', error);
  boss.on('error', report);
  await boss.start();
  await boss.createQueue(QUEUE, {
    name: QUEUE,
    expireInSeconds: 60,
    retryDelay: 1,
    retryBackoff: true,
    retryLimit: 16,
  });

  async function deliver(job: PgBoss.Job<Mail>) {
    try {
      await mailer.send(job.data);
    } catch (error) {
      log.error('A mail was not sent, and will be retried', error);
      return boss.fail(QUEUE, job.id);
    }
    return boss.complete(QUEUE, job.id);
  }
  // pg-boss's own `work` doesn't await its last statement, so a database outage
  // at that moment would end the process.
  const sending = repeat(() =>
    boss
      .fetch<Mail>(QUEUE, { batchSize: 50 })
      .then(
        jobs => Promise.all(jobs.map(job => deliver(job).catch(report))),
        report,
      ),
  );

  return {
    async add(db, mails) {
      if (mails.length === 0) return;
      const jobs = mails.map(
        ({ priority = mailPriority.routine, ...data }) => ({
          name: QUEUE,
          data,
          priority,
        }),
      );
      await boss.insert(jobs, { db: through(db.connection) });
    },
    async stop() {
      await sending.stop();
      await boss.stop();
    },
  };
}
