import { runCommand } from '@rotalight/server/commands/runCommand';
import { openFileStore } from '@rotalight/server/config/fileStore';
import { createLogger } from '@rotalight/server/config/logger';
import { createMailer } from '@rotalight/server/config/mailer';
import { readSettings } from '@rotalight/server/config/settings';
import { createDatabase } from '@rotalight/server/database/database';
import { migrate } from '@rotalight/server/database/migrate';
import { createPool } from '@rotalight/server/database/pool';
import { startServer } from '@rotalight/server/startServer';
import { ensureDevDatabase } from './devDatabase';
import { devRoutes } from './devRoutes';
import { devEnvironment } from './environment';
import { startMailbox, type ReceivedMail } from './mailbox';
import { choosePorts } from './ports';
import { seed } from './seed/seed';
import { testLogins } from './testLogins';
import { startOffice, startPreview } from './viteServers';

runCommand(async () => {
  await ensureDevDatabase();
  await migrate(devEnvironment.DATABASE_URL);

  const mails: ReceivedMail[] = [];
  const mailbox = await startMailbox(mail => {
    mails.push(mail);
    if (/^\d{6} /.test(mail.subject))
      console.log(`To ${mail.to}: ${mail.subject}`);
  });

  const ports = await choosePorts(Number(devEnvironment.PORT));
  const apiUrl = `http://localhost:${ports.api}`;
  const settings = readSettings({
    ...devEnvironment,
    PORT: String(ports.api),
    PUBLIC_URL: apiUrl,
    SMTP_URL: mailbox.url,
    PASSKEY_ORIGINS: `http://localhost:${ports.preview}`,
  });
  const log = createLogger();
  const pool = createPool(settings.DATABASE_URL, settings.POOL_SIZE, log);
  const files = await openFileStore(settings.FILES_DIR);
  const clock = { now: () => new Date() };
  await startServer({
    settings,
    log,
    pool,
    files,
    clock,
    mailer: createMailer(settings),
  });

  const backstage = { db: createDatabase(pool), settings, clock };
  await seed(backstage);
  const previewUrl = await startPreview(
    ports.preview,
    apiUrl,
    devRoutes(backstage, mails),
  );
  const officeUrl = await startOffice(ports.office, apiUrl);

  const lines = [
    ['Preview', previewUrl],
    ['Office', officeUrl],
    ['API', `${apiUrl} (reference at ${apiUrl}/docs)`],
    ...Object.values(testLogins).map(({ title, email }) => [title, email]),
  ];
  console.log('\nRotalight is running. Sign-in codes are printed here.\n');
  for (const [name = '', value] of lines)
    console.log(`  ${name.padEnd(15)}${value}`);
});
