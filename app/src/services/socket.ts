import { ApiError, unreachable } from '@rotalight/core/api/ApiError';
import type { TokenKeeper } from '@rotalight/core/auth/tokenKeeper';
import type {
  ClientEvents,
  ServerEvents,
  SocketError,
} from '@rotalight/core/live/events';
import { SECOND_MS } from '@rotalight/core/time/dates';
import { io, type Socket } from 'socket.io-client';
import type { CrashReporter } from '../device/types';
import { retrying } from './retrying';

const LONGEST_WAIT_MS = 30 * SECOND_MS;
const LAUNCH_GAP_WAIT_MS = 30 * SECOND_MS;

export type LiveSocket = Socket<ServerEvents, ClientEvents>;
type HandshakeError = Error & { data?: SocketError };

/**
 * socket.io's own reconnection is off: it gives up when the server refuses or
 * closes a socket, which is what an expired token gets.
 */
export function createSocket(apiUrl: string): LiveSocket {
  return io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
}

/** Keeps the one socket open, with a fresh token each time. */
export function createConnection(
  socket: LiveSocket,
  tokens: TokenKeeper,
  crashReporter: CrashReporter,
) {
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
    connectNow: connecting.runNow,
    /** A socket closed in mid-handshake would say nothing, and never be retried. */
    drop: () => socket.connected && socket.disconnect(),
    close() {
      isClosed = true;
      connecting.stop();
      socket.disconnect();
    },
  };
}

/**
 * Tells the listener after each opening, as whatever was sent between the last
 * fetch and then was missed. When the socket opens at its first try that gap is
 * a moment long, so it waits until the launch is over. Returns its stop.
 */
export function watchForGaps(socket: LiveSocket, onGap: () => void) {
  let waitMs = LAUNCH_GAP_WAIT_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = () => clearTimeout(timer);

  socket
    .on('connect_error', () => (waitMs = 0))
    .on('disconnect', () => (waitMs = 0))
    .on('connect', () => {
      stop();
      timer = setTimeout(onGap, waitMs);
    });
  return stop;
}
