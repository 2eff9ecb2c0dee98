import { runCommand } from './commands/runCommand';
import { openFileStore } from './config/fileStore';
import { createLogger } from './config/logger';
import { createMailer } from './config/mailer';
import { readSettings } from './config/settings';
import { createPool } from './database/pool';
import { startServer } from './startServer';

runCommand(async () => {
  const settings = readSettings(process.env);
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
  log.info(`Listening on port ${server.port}`);

  await new Promise(stopAsked => {
    process.on('SIGTERM', stopAsked);
    process.on('SIGINT', stopAsked);
  });
  await server.stop();
  mailer.close();
  await pool.end();
});
