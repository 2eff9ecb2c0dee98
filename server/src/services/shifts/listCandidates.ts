import type { SearchQuery } from '@rotalight/core/api/paging';
import { shortRestMinutes } from '@rotalight/core/shifts/rest';
import type { Candidate } from '@rotalight/core/shifts/rota';
import type { CallerContext } from '../../context';
import { toPage } from '../../database/paging';
import { selectAgency } from '../agency/queries';
import { findUnavailableWorkers } from '../availability/unavailability';
import { orNotFound } from '../refusals';
import { selectShift } from './queries';
import { selectCandidates } from './rotaQueries';

export async function listCandidates(
  { db, caller }: CallerContext,
  shiftId: string,
  query: SearchQuery,
) {
  const shift = await orNotFound(
    'shift',
    selectShift(db, caller.agencyId, shiftId),
  );

  const { minRestHours } = (await selectAgency(db, caller.agencyId)).config;
  const rows = await selectCandidates(db, shift, minRestHours, query);
  const userIds = rows.map(row => row.id);
  const unavailable = await findUnavailableWorkers(db, userIds, shift);

  const candidates = rows.map(({ heldNearby, ...worker }): Candidate => ({
    ...worker,
    blockedReason:
      worker.blockedReason ??
      (unavailable.has(worker.id) ? 'unavailable' : null),
    shortRestMin: shortRestMinutes(shift, heldNearby, minRestHours),
  }));
  return toPage(candidates, query.limit, ({ lastName, firstName, id }) => [
    lastName,
    firstName,
    id,
  ]);
}
