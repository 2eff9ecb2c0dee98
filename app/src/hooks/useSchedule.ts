import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { addDays } from '@rotalight/core/time/dates';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Dates } from '../services/schedule/calendar';
import { createPlanner } from '../services/schedule/dayPlan';
import { shiftKeys } from '../services/shifts/shiftCache';
import { useAccount } from './useAccount';
import { useIsModuleOn } from './useAgency';
import { useBlocks } from './useAvailability';
import { RECENT_DAYS, useMyShifts } from './useShifts';
import { useToday } from './useToday';

/** Shifts and blocks by day. Dates before the recent shifts are fetched when asked for. */
export function useSchedule(dates: Dates) {
  const { api, queryClient } = useAccount();
  const showsBlocks = useIsModuleOn('availability');
  const isEarlier = dates.from <= addDays(useToday(), -RECENT_DAYS);

  const recent = useMyShifts();
  const blocks = useBlocks();
  const earlier = useQuery({
    queryKey: [...shiftKeys.all, 'earlier', dates],
    queryFn: () =>
      api.getAll<ShiftDetail>('/shifts', { scope: 'mine', ...dates }),
    enabled: isEarlier,
  });

  const planOn = useMemo(() => {
    if (!recent.data) return undefined;
    const shifts = [...(earlier.data ?? []), ...recent.data];
    const byId = new Map(shifts.map(shift => [shift.id, shift]));
    return createPlanner(
      [...byId.values()],
      showsBlocks ? (blocks.data ?? []) : [],
    );
  }, [recent.data, earlier.data, blocks.data, showsBlocks]);

  return {
    data: planOn,
    error: recent.error,
    refetch: () => queryClient.refetchQueries({ type: 'active' }),
    isFetchingEarlier: earlier.isLoading,
    hasGaps: earlier.isLoadingError || (showsBlocks && blocks.isLoadingError),
  };
}
