import type { ConfigChange } from '@rotalight/core/agency/schemas';
import type { CallerContext } from '../../context';
import { updateConfig } from './queries';

export async function changeConfig(
  { db, clock, live, caller }: CallerContext,
  change: ConfigChange,
) {
  const agency = await updateConfig(db, caller.agencyId, change, clock.now());
  live.everyone(agency.id).emit('config.changed');
  return agency;
}
