import { hasCode } from '@rotalight/core/api/ApiError';
import type { Shift, ShiftDetail } from '@rotalight/core/shifts/schemas';
import { addDays } from '@rotalight/core/time/dates';
import { wallClock } from '@rotalight/core/time/zone';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { withQueuedAttendance } from '../services/attendance/withQueuedAttendance';
import { changePages, findInPages } from '../services/pagedCache';
import { toShiftQuery, type ShiftFilters } from '../services/shifts/filters';
import {
  putMyShift,
  refetchIfRefused,
  shiftKeys,
} from '../services/shifts/shiftCache';
import { useAccount } from './useAccount';
import { useAgency } from './useAgency';
import { useOutbox } from './useOutbox';
import { usePagedQuery } from './usePagedQuery';
import { useDevice } from './useServices';
import { useToday } from './useToday';

export const RECENT_DAYS = 42;

/**
 * The worker's recent and coming shifts, whole, so that each opens offline.
 * Whatever is waiting in the outbox shows as done.
 */
export function useMyShifts() {
  const { api, userId } = useAccount();
  const { system } = useDevice();
  const { welfareIntervalMin } = useAgency().config;
  const writes = useOutbox();

  return useQuery({
    queryKey: shiftKeys.mine,
    queryFn() {
      const from = addDays(wallClock(system.now(), 'UTC').date, -RECENT_DAYS);
      return api.getAll<ShiftDetail>('/shifts', { scope: 'mine', from });
    },
    select: useCallback(
      (shifts: ShiftDetail[]) =>
        shifts.map(shift =>
          withQueuedAttendance(shift, writes, { userId, welfareIntervalMin }),
        ),
      [writes, userId, welfareIntervalMin],
    ),
  });
}

export function useOpenShifts(filters: ShiftFilters) {
  const { queryClient } = useAccount();
  const today = useToday();
  const query = usePagedQuery<Shift>(shiftKeys.open, '/shifts', {
    scope: 'open',
    ...toShiftQuery(filters, today),
  });

  // Each day, place and filter has a list of its own. Only the newest is kept.
  const { dataUpdatedAt } = query;
  useEffect(() => {
    if (dataUpdatedAt === 0) return;
    queryClient.removeQueries({ queryKey: shiftKeys.open, type: 'inactive' });
  }, [queryClient, dataUpdatedAt]);

  return query;
}

/** Those that the worker asked for and was refused, until each is over. */
export function useDeclinedShifts() {
  const { api } = useAccount();
  return useQuery({
    queryKey: shiftKeys.declined,
    queryFn: () => api.getAll<ShiftDetail>('/shifts', { scope: 'declined' }),
  });
}

/** Any shift: one of the worker's own, or else fetched, from its list's row on. */
export function useShift(shiftId: string) {
  const { api, queryClient } = useAccount();
  const myShifts = useMyShifts();
  const own = myShifts.data?.find(shift => shift.id === shiftId);

  const fetched = useQuery({
    queryKey: shiftKeys.detail(shiftId),
    queryFn: () => api.get<ShiftDetail>(`/shifts/${shiftId}`),
    enabled: !own,
  });
  if (own) return { data: own, error: null, refetch: myShifts.refetch };

  const { error, refetch } = fetched;
  if (hasCode(error, 'not_found')) return { data: undefined, error, refetch };

  const declined = queryClient
    .getQueryData<ShiftDetail[]>(shiftKeys.declined)
    ?.find(shift => shift.id === shiftId);
  const row = findInPages<Shift>(queryClient, shiftKeys.open, shiftId);
  const data =
    fetched.data ??
    declined ??
    (row && { ...row, checkpoints: [], attendance: null, request: null });
  return { data, error, refetch };
}

export function useAcceptShift() {
  const { api, queryClient } = useAccount();

  return async (shiftId: string) => {
    const removeRow = () =>
      changePages<Shift>(queryClient, shiftKeys.open, shifts =>
        shifts.filter(shift => shift.id !== shiftId),
      );
    try {
      const taken = await api
        .post<ShiftDetail>(`/shifts/${shiftId}/accept`)
        .catch(refetchIfRefused(queryClient));
      removeRow();
      putMyShift(queryClient, taken);
      return taken;
    } catch (error) {
      if (hasCode(error, 'shift_taken')) removeRow();
      throw error;
    }
  };
}
