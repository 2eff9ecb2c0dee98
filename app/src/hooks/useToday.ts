import { wallClock } from '@rotalight/core/time/zone';
import { useNow } from './useNow';
import { useDevice } from './useServices';

/** The phone's own date, as `YYYY-MM-DD`. */
export function useToday(): string {
  const { system } = useDevice();
  return wallClock(useNow(), system.timeZone()).date;
}
