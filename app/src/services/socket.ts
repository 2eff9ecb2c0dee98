import {
  ApiError,
  unreachable,
  type ApiErrorBody,
} from '@rotalight/core/api/ApiError';
import type { TokenKeeper } from '@rotalight/core/auth/tokenKeeper';
import type { ClientEvents, ServerEvents } from '@rotalight/core/live/events';
import { SECOND_MS } from '@rotalight/core/time/dates';
import { io, type Socket } from 'socket.io-client';
import type { CrashReporter } from '../device/types';
import { retrying } from './retrying';

const LONGEST_WAIT_MS = 30 * SECOND_MS;

export type LiveSocket = Socket<ServerEvents, ClientEvents>;
type HandshakeError = Error & { data?: ApiErrorBody & { status: number } };

/**
 * The one socket. socket.io's own reconnection is off: it gives up when the
 * server refuses or closes a socket, which is what an expired token gets.
 */
export function createConnection(
  apiUrl: string,
  tokens: TokenKeeper,
  crashReporter: CrashReporter,
) {
  const socket: LiveSocket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  let isClosed = false;

  function handshake(token: string) {
    return new Promise<void>((resolve, reject) => {
      if (socket.connected || isClosed) return resolve();

      function settle(cause?: HandshakeError | string) {
        socket
          .off('connect', settle)
          .off('connect_error', settle)
          .off('disconnect', settle);
        if (!cause) return resolve();
        const refusal = typeof cause === 'object' && cause.data;
        reject(refusal ? new ApiError(refusal.status, refusal) : unreachable());
      }
      socket
        .on('connect', settle)
        .on('connect_error', settle)
        .on('disconnect', settle);
      socket.auth = { token };
      socket.connect();
    });
  }

  const connecting = retrying(
    () => tokens.withToken(handshake),
    LONGEST_WAIT_MS,
    crashReporter,
  );
  socket.on('disconnect', connecting.runNow);

  return {
    socket,
    connectNow: connecting.runNow,
    close() {
      isClosed = true;
      connecting.stop();
      socket.disconnect();
    },
  };
}
