import type { CalendarFeed } from '@rotalight/core/schedule/schemas';
import { useQuery } from '@tanstack/react-query';
import { showSaved } from '../services/showSaved';
import { useAccount } from './useAccount';

const feedKey = ['calendar'];

export function useCalendarFeed() {
  const { api } = useAccount();
  return useQuery({
    queryKey: feedKey,
    queryFn: () => api.get<CalendarFeed>('/calendar'),
    // The link needs no sign-in, so it is kept off the phone's disk.
    meta: { isSaved: false },
  });
}

export function useFeedChanges() {
  const { api, queryClient } = useAccount();

  const show = (feed: CalendarFeed) =>
    showSaved(queryClient, feedKey, () => feed);

  return {
    async create() {
      show(await api.post<CalendarFeed>('/calendar'));
    },
    async revoke() {
      await api.delete('/calendar');
      show({ url: null });
    },
  };
}
