import type { Server } from 'node:http';

/** Under the 30 seconds that most hosts allow before they kill a process. */
const PATIENCE_MS = 25_000;

/** Ends each connection after its running call. `close` ends only idle ones. */
export function drainConnections(http: Server) {
  http.keepAliveTimeout = 1;
  http.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  setTimeout(() => http.closeAllConnections(), PATIENCE_MS).unref();
}
