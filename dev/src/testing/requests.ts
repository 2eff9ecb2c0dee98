import type { ShiftRequest } from '@rotalight/core/shifts/requests';
import type { NewShift, ShiftDetail } from '@rotalight/core/shifts/schemas';
import {
  anAgency,
  anAssignedShift,
  aShift,
  aWorker,
  type TestAgency,
} from './builders';
import { recordFrom } from './client';
import type { TestServer } from './TestServer';

/** A new agency whose one worker waits to hear about a shift. */
export async function aRequestedShift(
  server: TestServer,
  terms?: Partial<NewShift>,
) {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const { id } = await aShift(agency, { needsApproval: true, ...terms });
  const shift = await recordFrom<ShiftDetail>(
    worker.post(`/shifts/${id}/accept`),
  );
  return { agency, worker, shift };
}

/** A new agency whose one worker has asked to give up their shift. */
export async function aShiftToRelease(server: TestServer) {
  const { agency, worker, shift: held } = await anAssignedShift(server);
  const shift = await recordFrom<ShiftDetail>(
    worker.post(`/shifts/${held.id}/release`, { reason: 'I am ill.' }),
  );
  return { agency, worker, shift };
}

export function approveRequest(
  { coordinator }: TestAgency,
  { id }: ShiftRequest,
) {
  return coordinator.post(`/admin/requests/${id}/review`, {
    decision: 'approved',
  });
}

export function declineRequest(
  { coordinator }: TestAgency,
  { id }: ShiftRequest,
  reason = 'Not this time.',
) {
  return coordinator.post(`/admin/requests/${id}/review`, {
    decision: 'rejected',
    reason,
  });
}
