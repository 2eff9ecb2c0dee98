import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDatabase, databaseUrl, dropDatabase } from '../databases';
import { devEnvironment, projectRoot } from '../environment';
import { startMailbox, type ReceivedMail } from '../mailbox';
import { freePort } from '../ports';
import { eventually } from '../testing/eventually';
import { startCommand } from '../testing/processes';
import { nameTestDatabase } from '../testing/testDatabaseName';

/** A new agency on an empty database, set up with an operator's own commands. */
export async function deploy(coordinatorEmail: string) {
  const mails: ReceivedMail[] = [];
  const mailbox = await startMailbox(mail => mails.push(mail));
  const database = nameTestDatabase();
  await createDatabase(database);
  const port = await freePort();
  const env = {
    ...devEnvironment,
    DATABASE_URL: databaseUrl(database),
    FILES_DIR: path.join(tmpdir(), database),
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: mailbox.url,
  };

  const npmRun = (...args: string[]) =>
    promisify(execFile)('npm', ['run', ...args], {
      cwd: projectRoot,
      env: { ...process.env, ...env },
    });
  await npmRun('migrate');
  await npmRun(
    'create-agency',
    '--',
    '--name=Harbour Staffing',
    `--email=${coordinatorEmail}`,
    '--time-zone=Europe/London',
    '--currency=GBP',
    '--locale=en-GB',
  );
  const server = await startCommand(['npm', 'start'], env, /Listening/);

  return {
    url: env.PUBLIC_URL,
    codeMailedTo: (email: string) =>
      eventually(() => {
        const mail = mails.findLast(
          ({ to, subject }) => to === email && /^\d{6} /.test(subject),
        );
        if (!mail) throw new Error(`No code was mailed to ${email}.`);
        return mail.subject.slice(0, 6);
      }),
    async remove() {
      await server.stop();
      await mailbox.close();
      await dropDatabase(database);
      await rm(env.FILES_DIR, { recursive: true });
    },
  };
}
