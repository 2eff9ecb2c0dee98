import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveLabels } from '@rotalight/core/labels/resolve';
import { anAssignedShift } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import {
  approveRequest,
  aRequestedShift,
  aShiftToRelease,
  declineRequest,
} from '@rotalight/dev/testing/requests';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const labels = resolveLabels({});

const approve = ({ agency, shift }) => approveRequest(agency, shift.request);
const decline = ({ agency, shift }) => declineRequest(agency, shift.request);
const change = ({ agency, shift }) =>
  agency.coordinator.patch(`/admin/shifts/${shift.id}`, { role: 'Porter' });
const cancel = ({ agency, shift }) =>
  agency.coordinator.post(`/admin/shifts/${shift.id}/cancel`, {});

const causes = {
  shift_assigned: [anAssignedShift],
  shift_changed: [anAssignedShift, change],
  shift_cancelled: [anAssignedShift, cancel],
  request_approved: [aRequestedShift, approve],
  request_rejected: [aRequestedShift, decline],
  release_approved: [aShiftToRelease, approve],
  release_rejected: [aShiftToRelease, decline],
};
for (const [kind, [build, act]] of Object.entries(causes)) {
  test(`${kind} is e-mailed to the worker`, async () => {
    const scene = await build(server);
    await act?.(scene);
    await eventually(async () => {
      const mails = await server.mailsTo(scene.worker.email);
      assert.ok(
        mails.some(({ subject }) => subject === labels[`notification.${kind}`]),
        'No such mail came.',
      );
    });
  });
}
