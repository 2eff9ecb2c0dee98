import { SECOND_MS } from '@rotalight/core/time/dates';
import type { Context } from '../context';
import { toApiError } from '../middleware/errors';
import { authenticate } from '../services/auth/authenticate';
import { roomsOf, type SocketServer } from './live';

/** Lets a socket in with an access token, for as long as that token lasts. */
export function acceptSockets(io: SocketServer, context: Context) {
  io.use((socket, next) => {
    authenticate(context, socket.handshake.auth.token).then(
      caller => {
        socket.data.caller = caller;
        next();
      },
      (error: unknown) => {
        const { status, body } = toApiError(error, context.log);
        next(
          Object.assign(new Error(body.code), { data: { status, ...body } }),
        );
      },
    );
  });

  io.on('connection', socket => socket.join(roomsOf(socket.data.caller)));

  const expiryTimer = setInterval(() => {
    const now = context.clock.now();
    for (const socket of io.sockets.sockets.values()) {
      if (socket.data.caller.tokenExpiresAt <= now) socket.disconnect(true);
    }
  }, SECOND_MS);

  return { stop: () => clearInterval(expiryTimer) };
}
