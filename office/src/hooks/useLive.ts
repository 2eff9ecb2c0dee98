import type { ServerEvents } from '@rotalight/core/live/events';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { socket } from '../services/socket';

/** Runs whenever the server emits the event, usually to `refresh` a path. */
export function useLiveEvent(
  event: keyof ServerEvents,
  onEvent: () => unknown,
) {
  const handle = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = () => void handle();
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }, [event]);
}

function watchConnection(listener: () => void) {
  socket.on('connect', listener).on('disconnect', listener);
  return () => void socket.off('connect', listener).off('disconnect', listener);
}

export function useIsLive(): boolean {
  return useSyncExternalStore(watchConnection, () => socket.connected);
}
