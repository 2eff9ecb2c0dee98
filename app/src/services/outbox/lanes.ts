import type { Lane } from './WriteKind';
import { writeKinds, type Write } from './writeKinds';

export function laneOf(write: Write): Lane {
  return writeKinds[write.kind].lane;
}

/** The write that a lane should send now. */
export function nextInLane(writes: Write[], lane: Lane): Write | undefined {
  const waiting = writes.filter(write => !write.refusal);
  const oldest = waiting.find(write => laneOf(write) === lane);
  switch (lane) {
    case 'help':
      // A second call doesn't wait for the position that follows the first.
      return waiting.find(write => write.kind === 'help') ?? oldest;
    case 'safety':
      return oldest;
    case 'paperwork':
      // It waits for whatever came before it, in any lane.
      return oldest === waiting[0] ? oldest : undefined;
  }
}
