import type { Server } from 'node:http';
import { setTimeout } from 'node:timers/promises';

/** Under the 30 seconds that most hosts allow before they kill a process. */
const PATIENCE_MS = 25_000;

/** Ends each connection after its running call. `close` ends only idle ones. */
export function drainConnections(http: Server) {
  http.keepAliveTimeout = 1;
  http.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  void setTimeout(PATIENCE_MS, null, { ref: false }).then(() =>
    http.closeAllConnections(),
  );
}
