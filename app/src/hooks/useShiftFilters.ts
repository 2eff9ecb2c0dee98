import { useIsFocused } from '@react-navigation/native';
import { metresBetween } from '@rotalight/core/attendance/fence';
import type { FilterChoices } from '@rotalight/core/shifts/schemas';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import {
  roughly,
  withoutPastDate,
  type ShiftFilters,
} from '../services/shifts/filters';
import { shiftKeys } from '../services/shifts/shiftCache';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useDevice } from './useServices';
import { useToday } from './useToday';

// The cache keeps them across restarts, for this user alone.
const filtersKey = ['shiftFilters'];
const NOTICEABLE_MOVE_M = 500;

export function useShiftFilters() {
  const { queryClient } = useAccount();
  const today = useToday();
  const { data: saved = {} } = useQuery<ShiftFilters>({
    queryKey: filtersKey,
    queryFn: skipToken,
  });
  const update = (next: (current?: ShiftFilters) => ShiftFilters) =>
    void queryClient.setQueryData(filtersKey, next);

  return {
    filters: withoutPastDate(saved, today),
    change: (changes: ShiftFilters) =>
      update(current => ({ ...current, ...changes })),
    clear: () => update(current => ({ position: current?.position })),
  };
}

/** Measures the distance filter from where the worker is, each time that they look. */
export function useFollowedPosition() {
  const { location, crashReporter } = useDevice();
  const { filters, change } = useShiftFilters();
  const isFocused = useIsFocused();
  // Offline, a new position would swap the saved list for one that can't load.
  const isOnline = useIsOnline();

  const follow = useEffectEvent(async () => {
    if (!filters.withinKm || !filters.position) return;
    const fix = await location.getFix();
    if (fix && metresBetween(fix, filters.position) > NOTICEABLE_MOVE_M) {
      change({ position: roughly(fix) });
    }
  });
  useEffect(() => {
    if (isFocused && isOnline) follow().catch(crashReporter.report);
  }, [isFocused, isOnline, crashReporter]);
}

/** Gives the roles and rates on offer: at once when cached, or else fetched. */
export function useFilterChoices() {
  const { api, queryClient } = useAccount();
  const query = {
    queryKey: shiftKeys.filterChoices,
    queryFn: () => api.get<FilterChoices>('/shifts/filters'),
  };
  const { data } = useQuery(query);
  return async () => data ?? queryClient.fetchQuery(query);
}
