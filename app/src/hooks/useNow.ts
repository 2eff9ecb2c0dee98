import { MINUTE_MS, SECOND_MS } from '@rotalight/core/time/dates';
import { useMemo, useSyncExternalStore } from 'react';
import { useDevice } from './useServices';

function everySecond(tick: () => void) {
  const timer = setInterval(tick, SECOND_MS);
  return () => clearInterval(timer);
}

/** A number that follows from the time. Its component redraws when it changes. */
export function useFromClock(read: (now: Date) => number): number {
  const { system } = useDevice();
  return useSyncExternalStore(everySecond, () => read(system.now()));
}

/** The time, rounded down to a step. Its component redraws once a step. */
export function useNow(stepMs = MINUTE_MS): Date {
  const nowMs = useFromClock(
    now => Math.floor(now.getTime() / stepMs) * stepMs,
  );
  return useMemo(() => new Date(nowMs), [nowMs]);
}
