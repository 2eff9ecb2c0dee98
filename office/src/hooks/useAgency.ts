import type { Agency } from '@rotalight/core/agency/schemas';
import { createFormat } from '@rotalight/core/format/createFormat';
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
  return useMemo(() => createFormat(agency, agency.timeZone), [agency]);
}
