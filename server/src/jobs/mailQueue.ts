import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from '../config/logger';
import type { Mail, Mailer } from '../config/mailer';
import type { Db } from '../database/database';

const QUEUE = 'mail';

export type MailQueue = {
  /**
   * Inside a transaction, the mails go only if it commits. Urgent ones go ahead
   * of all that are waiting.
   */
  add(db: Db, mails: Mail[], options?: { isUrgent: boolean }): Promise<void>;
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
  boss.on('error', error => log.error('The mail queue failed', error));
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
      // Throwing would fail the whole batch, and send the others twice.
      await boss.fail(QUEUE, job.id);
    }
  }
  await boss.work<Mail>(
    QUEUE,
    { pollingIntervalSeconds: 0.5, batchSize: 50 },
    jobs => Promise.all(jobs.map(deliver)),
  );

  return {
    add: (db, mails, options) =>
      boss.insert(
        mails.map(mail => ({
          name: QUEUE,
          data: mail,
          priority: options?.isUrgent ? 1 : 0,
        })),
        { db: through(db.connection) },
      ),
    stop: () => boss.stop(),
  };
}
