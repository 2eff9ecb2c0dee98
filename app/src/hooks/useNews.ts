import { hasCode } from '@rotalight/core/api/ApiError';
import type { NewsItem } from '@rotalight/core/news/schemas';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount';
import { inboxKeys } from './useInbox';
import { usePagedQuery } from './usePagedQuery';

/** Each item carries its whole body, so that it opens offline. */
const PAGE_ITEMS = 20;

export function useNews() {
  return usePagedQuery<NewsItem>(inboxKeys.list('news'), '/news', {
    limit: PAGE_ITEMS,
  });
}

/** From the list, or else fetched: a notification can open one that isn't there yet. */
export function useNewsItem(newsId: string) {
  const { api } = useAccount();
  const listed = useNews().data?.find(item => item.id === newsId);
  const { data, error, refetch } = useQuery({
    queryKey: ['news', 'item', newsId],
    queryFn: () => api.get<NewsItem>(`/news/${newsId}`),
    enabled: !listed,
    meta: { isSaved: false },
  });
  const fetched = hasCode(error, 'not_found') ? undefined : data;
  return { data: listed ?? fetched, error, refetch };
}
