import { isInCheckInWindow } from '@rotalight/core/attendance/checkIn';
import type { Fix } from '@rotalight/core/attendance/fence';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { Problem } from '../services/problem';
import { useAccount } from './useAccount';
import { useAgency } from './useAgency';
import { useWrites } from './useOutbox';
import { useDevice } from './useServices';

const NO_POSITION = { lat: null, lng: null, accuracyM: null };

export function useAttendance(shift: ShiftDetail) {
  const { outbox } = useAccount();
  const { system } = useDevice();
  const { welfareIntervalMin } = useAgency().config;
  const writes = [...useWrites('checkIn'), ...useWrites('checkOut')].filter(
    write => write.body.shiftId === shift.id,
  );
  const refused = writes.filter(write => write.refusal);

  return {
    isQueued: writes.length > refused.length,
    isCheckInUnsent: writes.some(write => write.kind === 'checkIn'),
    checkInRefusal: refused.find(write => write.kind === 'checkIn')?.refusal,

    checkIn: async (fix: Fix | null, outsideReason?: string) => {
      if (!isInCheckInWindow(shift, system.now()))
        throw new Problem('error.outside_window');
      await outbox.add('checkIn', {
        shiftId: shift.id,
        ...(fix ?? NO_POSITION),
        outsideReason,
        welfareIntervalMin: shift.loneWorker ? welfareIntervalMin : null,
      });
      await Promise.all(refused.map(outbox.discard));
    },
    scan: (code: string) => outbox.add('scan', { shiftId: shift.id, code }),
    checkOut: () => outbox.add('checkOut', { shiftId: shift.id }),
  };
}
