import type { Agency } from '@rotalight/core/agency/schemas';
import { createFormat } from '@rotalight/core/format/createFormat';
import type { Instant } from '@rotalight/core/time/dates';
import { wallClock } from '@rotalight/core/time/zone';
import { createContext, useContext, useMemo } from 'react';

export const AgencyContext = createContext<Agency | null>(null);

export function useAgency(): Agency {
  const agency = useContext(AgencyContext);
  if (!agency) throw new Error('The agency is known only after sign-in.');
  return agency;
}

/** Names a site's zone wherever it differs from the agency's. */
export function useFormat() {
  const agency = useAgency();
  return useMemo(() => {
    const format = createFormat(agency, agency.timeZone);
    /** 15 Jan 2027, 09:30 */
    const moment = (at: Instant) =>
      `${format.day(at, 'medium')}, ${format.time(at)}`;
    return { ...format, moment };
  }, [agency]);
}

/** The date where the agency is. */
export function useToday(): string {
  return wallClock(new Date(), useAgency().timeZone).date;
}
