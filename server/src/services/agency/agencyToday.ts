import { wallClock } from '@rotalight/core/time/zone';
import type { CallerContext } from '../../context';
import { selectAgency } from './queries';

/** The date in the zone of the caller's agency. */
export async function agencyToday({ db, clock, caller }: CallerContext) {
  const { timeZone } = await selectAgency(db, caller.agencyId);
  return wallClock(clock.now(), timeZone).date;
}
