import type { Page } from '@rotalight/core/api/paging';
import type { Shift, ShiftDetail } from '@rotalight/core/shifts/schemas';
import { recordFrom, type Client } from '../testing/client';
import type { Cast } from './cast';

async function shiftsOf(worker: Client, scope: string) {
  const page = worker.get(`/shifts?scope=${scope}`);
  return (await recordFrom<Page<Shift>>(page)).items;
}

async function requestShift(worker: Client) {
  const shift = (await shiftsOf(worker, 'open')).find(
    ({ needsApproval, blockedReason }) => needsApproval && !blockedReason,
  );
  return recordFrom<ShiftDetail>(worker.post(`/shifts/${shift?.id}/accept`));
}

export async function seedRequests({
  coordinator,
  employee,
  subcontractor,
}: Cast) {
  const { request: declined } = await requestShift(employee);
  await requestShift(employee);
  await requestShift(subcontractor);
  await recordFrom(
    coordinator.post(`/admin/requests/${declined?.id}/review`, {
      decision: 'rejected',
      reason: 'The home asked for somebody who has done its induction.',
    }),
  );

  const held = (await shiftsOf(subcontractor, 'mine')).findLast(
    ({ status }) => status === 'assigned',
  );
  await recordFrom(
    subcontractor.post(`/shifts/${held?.id}/release`, {
      reason: 'My forklift refresher course was moved to that day.',
    }),
  );
}
