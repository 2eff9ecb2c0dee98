import type { Release, ShiftRequest } from '@rotalight/core/shifts/requests';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import {
  changeMyShifts,
  putMyShift,
  refetchIfRefused,
} from '../services/shifts/shiftCache';
import { useAccount } from './useAccount';

export function useAskForRelease() {
  const { api, queryClient } = useAccount();
  return async (shiftId: string, release: Release) => {
    const shift = await api
      .post<ShiftDetail>(`/shifts/${shiftId}/release`, release)
      .catch(refetchIfRefused(queryClient));
    putMyShift(queryClient, shift);
  };
}

export function useCancelRequest() {
  const { api, queryClient } = useAccount();
  return async (requestId: string) => {
    const request = await api
      .post<ShiftRequest>(`/requests/${requestId}/cancel`)
      .catch(refetchIfRefused(queryClient));
    changeMyShifts(queryClient, shifts =>
      shifts.flatMap(shift => {
        if (shift.id !== request.shiftId) return shift;
        return request.kind === 'take' ? [] : { ...shift, request };
      }),
    );
  };
}
