import type { Lane } from './WriteKind';
import { writeKinds, type Write } from './writeKinds';

export function laneOf(write: Write): Lane {
  return writeKinds[write.kind].lane;
}

/**
 * The write that a lane should send now. Each lane keeps its order. Paperwork
 * also waits for whatever came before it; the other two wait for nothing.
 */
export function nextInLane(writes: Write[], lane: Lane): Write | undefined {
  const waiting = writes.filter(write => !write.refusal);
  const inLane = waiting.filter(write => laneOf(write) === lane);
  // A call for help goes ahead even of the position that follows an earlier one.
  const next = inLane.find(write => write.kind === 'help') ?? inLane[0];
  return lane === 'paperwork' && next !== waiting[0] ? undefined : next;
}
