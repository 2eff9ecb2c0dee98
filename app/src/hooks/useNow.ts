import { MINUTE_MS, SECOND_MS } from '@rotalight/core/time/dates';
import { useMemo, useSyncExternalStore } from 'react';
import { useDevice } from './useServices';

function everySecond(tick: () => void) {
  const timer = setInterval(tick, SECOND_MS);
  return () => clearInterval(timer);
}

/** The time, rounded down to a step. Its component redraws once a step. */
export function useNow(stepMs = MINUTE_MS): Date {
  const { system } = useDevice();
  const nowMs = useSyncExternalStore(
    everySecond,
    () => Math.floor(system.now().getTime() / stepMs) * stepMs,
  );
  return useMemo(() => new Date(nowMs), [nowMs]);
}
