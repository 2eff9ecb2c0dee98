import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Pool } from 'pg';
import { buildApp } from './app';
import type { Context } from './context';
import { createDatabase } from './database/database';
import { drainConnections } from './drainConnections';
import { createHttpServer } from './httpServer';
import { startMailQueue } from './jobs/mailQueue';
import { startSweep } from './jobs/sweep';
import { acceptSockets } from './sockets/acceptSockets';
import { lendToAdapter } from './sockets/adapterPool';
import {
  createLive,
  createSocketServer,
  makeSocketsCatchUp,
} from './sockets/live';

type Parts = Omit<Context, 'db' | 'mailQueue' | 'live'> & { pool: Pool };

/** Starts the API, its sockets and its jobs on the parts that it is handed. */
export async function startServer({ pool, ...parts }: Parts) {
  const mailQueue = await startMailQueue(pool, parts.mailer, parts.log);
  const lent = lendToAdapter(pool, () => makeSocketsCatchUp(io));
  const io = createSocketServer(lent.pool, parts.log);
  const context: Context = {
    ...parts,
    db: createDatabase(pool),
    mailQueue,
    live: createLive(io),
  };

  const http = createHttpServer(buildApp(context));
  io.attach(http);
  const sockets = acceptSockets(io, context);
  await once(http.listen(parts.settings.PORT), 'listening');
  const sweep = startSweep(context);

  return {
    port: (http.address() as AddressInfo).port,
    sweep: sweep.runNow,
    /** Lets running calls and mails finish. */
    async stop() {
      sockets.stop();
      lent.stop();
      drainConnections(http);
      await Promise.all([io.close(), sweep.stop()]);
      await mailQueue.stop();
    },
  };
}
