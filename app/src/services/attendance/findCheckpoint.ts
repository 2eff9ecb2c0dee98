import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { hashCheckpointCode } from '@rotalight/core/sites/checkpointCode';

export function findCheckpoint(shift: ShiftDetail, code: string) {
  const hash = hashCheckpointCode(shift.siteId, code);
  return shift.checkpoints.find(({ codeHash }) => codeHash === hash);
}
