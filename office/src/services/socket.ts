import type { ServerEvents } from '@rotalight/core/live/events';
import { SECOND_MS } from '@rotalight/core/time/dates';
import { io, type Socket } from 'socket.io-client';
import { refresh } from './queryClient';
import { readSignIn } from './session';

export const socket: Socket<ServerEvents> = io({
  transports: ['websocket'],
  autoConnect: false,
  auth: give => give({ token: readSignIn()?.accessToken }),
});

// Events aren't kept for a socket that is away.
socket.on('connect', () => void refresh());

/** Keeps the socket open until the returned stop is called. */
export function stayConnected() {
  let timer: ReturnType<typeof setTimeout> | undefined;

  // socket.io retries a lost network itself, but not a token that has expired.
  // Any call refreshes that.
  function reopenSoon() {
    if (socket.active) return;
    timer = setTimeout(
      () =>
        void refresh('/config').then(() => readSignIn() && socket.connect()),
      SECOND_MS,
    );
  }
  socket.on('disconnect', reopenSoon).on('connect_error', reopenSoon).connect();

  return () => {
    socket
      .off('disconnect', reopenSoon)
      .off('connect_error', reopenSoon)
      .disconnect();
    clearTimeout(timer);
  };
}
