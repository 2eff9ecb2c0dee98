import type { CalendarFeed } from '@rotalight/core/schedule/schemas';
import { useQuery } from '@tanstack/react-query';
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

  async function show(feed: CalendarFeed) {
    await queryClient.cancelQueries({ queryKey: feedKey });
    queryClient.setQueryData(feedKey, feed);
  }

  return {
    async create() {
      await show(await api.post<CalendarFeed>('/calendar'));
    },
    async revoke() {
      await api.delete('/calendar');
      await show({ url: null });
    },
  };
}
