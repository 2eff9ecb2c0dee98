import { SECOND_MS } from '@rotalight/core/time/dates';
import type { Context } from '../context';
import { authenticate } from '../services/auth/authenticate';
import { roomsOf, type SocketServer } from './live';
import { receiveMessage } from './receiveMessage';
import { toSocketError } from './socketError';

/** Lets a socket in with an access token, for as long as that token lasts. */
export function acceptSockets(io: SocketServer, context: Context) {
  io.use((socket, next) => {
    authenticate(context, socket.handshake.auth.token).then(
      caller => {
        socket.data.caller = caller;
        next();
      },
      (error: unknown) => {
        const data = toSocketError(error, context.log);
        next(Object.assign(new Error(data.code), { data }));
      },
    );
  });

  io.on('connection', socket => {
    const { caller } = socket.data;
    void socket.join(roomsOf(caller));
    socket.on(
      'message.send',
      (...given) => void receiveMessage(context, caller, given),
    );
  });

  const expiryTimer = setInterval(() => {
    const now = context.clock.now();
    for (const socket of io.sockets.sockets.values()) {
      if (socket.data.caller.tokenExpiresAt <= now) socket.disconnect(true);
    }
  }, SECOND_MS);

  return { stop: () => clearInterval(expiryTimer) };
}
