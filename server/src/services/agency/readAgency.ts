import type { CallerContext } from '../../context';
import { selectAgency } from './queries';

export async function readAgency({ db, caller }: CallerContext) {
  const agency = await selectAgency(db, caller.agencyId);
  if (caller.role === 'coordinator') return agency;
  // These can be managers' private addresses.
  return { ...agency, config: { ...agency.config, alertEmails: [] } };
}
