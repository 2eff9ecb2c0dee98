import { isRefusal } from '@rotalight/core/api/ApiError';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import type { QueryClient } from '@tanstack/react-query';

export const shiftKeys = {
  all: ['shifts'],
  mine: ['shifts', 'mine'],
  open: ['shifts', 'open'],
  declined: ['shifts', 'declined'],
  filterChoices: ['shifts', 'filterChoices'],
  detail: (shiftId: string) => ['shifts', 'detail', shiftId],
};

/** Shows a change at once, then fetches what else it may have changed. */
export function changeMyShifts(
  queryClient: QueryClient,
  change: (shifts: ShiftDetail[]) => ShiftDetail[],
) {
  queryClient.setQueryData<ShiftDetail[]>(
    shiftKeys.mine,
    shifts =>
      shifts &&
      change(shifts).sort((one, other) =>
        one.startAt.localeCompare(other.startAt),
      ),
  );
  // This also drops a fetch that began before the change, and would undo it.
  void queryClient.invalidateQueries({ queryKey: shiftKeys.all });
}

/** For `catch`: a refusal means that the phone's shifts are out of date. */
export function refetchIfRefused(queryClient: QueryClient) {
  return (error: unknown): never => {
    if (isRefusal(error)) {
      void queryClient.invalidateQueries({ queryKey: shiftKeys.all });
    }
    throw error;
  };
}

export function putMyShift(queryClient: QueryClient, shift: ShiftDetail) {
  changeMyShifts(queryClient, shifts => [
    ...shifts.filter(other => other.id !== shift.id),
    shift,
  ]);
}
