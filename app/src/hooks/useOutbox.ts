import { useMemo } from 'react';
import type { Kind, Write } from '../services/outbox/writeKinds';
import { useStoreState } from './useServices';

/** Everything that is waiting or was refused, oldest first. */
export function useOutbox(): Write[] {
  return useStoreState(state => state.outbox);
}

export function useOutboxByState() {
  const writes = useOutbox();
  return {
    waiting: writes.filter(write => !write.refusal),
    refused: writes.filter(write => write.refusal),
  };
}

export function useWrites<K extends Kind>(kind: K) {
  const writes = useOutbox();
  return useMemo(
    () =>
      writes.filter(
        (write): write is Extract<Write, { kind: K }> => write.kind === kind,
      ),
    [writes, kind],
  );
}
