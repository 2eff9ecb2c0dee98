import type { ClientEvents, ServerEvents } from '@rotalight/core/live/events';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import type { Logger } from '../config/logger';
import type { Caller } from '../context';

/** Nothing makes a client keep to the types of its events. */
type UncheckedEvents = Record<
  keyof ClientEvents,
  (...given: unknown[]) => void
>;

/** The events whose payload names the one user that it is for. */
type PersonalEvent = 'notification.new' | 'welfare.due';

type EmitToEach = <Event extends PersonalEvent>(
  event: Event,
  payloads: Parameters<ServerEvents[Event]>[0][],
) => void;

export type SocketServer = Server<
  UncheckedEvents,
  ServerEvents,
  { emitToEach: EmitToEach },
  { caller: Caller }
>;

export function createSocketServer(pool: Pool, log: Logger): SocketServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    adapter: createAdapter(pool, {
      errorHandler: error =>
        log.error('An event did not reach the other servers', error),
    }),
  });
}

/** A client whose connection drops comes back, and fetches what it has missed. */
export function makeSocketsCatchUp(io: SocketServer): void {
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
}

export function roomsOf(caller: Caller): string[] {
  return [
    `user:${caller.userId}`,
    `session:${caller.sessionId}`,
    `${caller.role}:${caller.agencyId}`,
  ];
}

export type Live = ReturnType<typeof createLive>;

/** The audiences that an event can have, across every server. */
export function createLive(io: SocketServer) {
  const emitToEachHere: EmitToEach = (event, payloads) => {
    for (const payload of payloads) {
      const room = `user:${payload.userId}`;
      if (io.sockets.adapter.rooms.has(room))
        (io as Server).local.to(room).emit(event, payload);
    }
  };
  io.on('emitToEach', emitToEachHere);

  /** An ordinary emit costs a statement, whereas this costs one for them all. */
  const emitToEach: EmitToEach = (event, payloads) => {
    if (payloads.length === 0) return;
    emitToEachHere(event, payloads);
    io.serverSideEmit('emitToEach', event, payloads);
  };

  return {
    emitToEach,
    user: (userId: string) => io.to(`user:${userId}`),
    session: (sessionId: string) => io.to(`session:${sessionId}`),
    staff: (agencyId: string) => io.to(`staff:${agencyId}`),
    coordinators: (agencyId: string) => io.to(`coordinator:${agencyId}`),
    userAndCoordinators: (userId: string, agencyId: string) =>
      io.to([`user:${userId}`, `coordinator:${agencyId}`]),
    everyone: (agencyId: string) =>
      io.to([`staff:${agencyId}`, `coordinator:${agencyId}`]),
  };
}
