import { runCommand } from './commands/runCommand';
import { openFileStore } from './config/fileStore';
import { createLogger } from './config/logger';
import { createMailer } from './config/mailer';
import { readSettings } from './config/settings';
import { createPool } from './database/pool';
import { requireMigratedDatabase } from './database/readiness';
import { startServer } from './startServer';

runCommand(async () => {
  const settings = readSettings(process.env);
  await requireMigratedDatabase(settings.DATABASE_URL);
  const log = createLogger();
  const pool = createPool(settings.DATABASE_URL, settings.POOL_SIZE, log);
  const mailer = createMailer(settings);
  const files = await openFileStore(settings.FILES_DIR);
  const clock = { now: () => new Date() };

  const server = await startServer({
    settings,
    log,
    pool,
    mailer,
    files,
    clock,
  });

  await new Promise(stopAsked => {
    process.on('SIGTERM', stopAsked);
    process.on('SIGINT', stopAsked);
    log.info(`Listening on port ${server.port}`);
  });
  log.info('Stopping once the running calls have finished');
  await server.stop();
  mailer.close();
  await pool.end();
});
