import { useBlocks } from '../../hooks/useAvailability';

/** Has the blocks on the phone before the schedule is first opened. */
export function AvailabilitySync() {
  useBlocks();
  return null;
}
