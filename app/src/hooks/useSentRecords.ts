import { useQuery } from '@tanstack/react-query';
import type { Query } from '../components/ui/Loaded';
import { recordKeys, type Collection } from '../services/sentRecords';
import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';

/** What is only on the phone, and then whatever the server is known to have. */
export function useSentRecords<Item extends { id: string }>(
  collection: Collection,
  unsent: Item[],
) {
  const query = usePagedQuery<Item>(
    recordKeys.list(collection),
    `/${collection}`,
  );
  if (unsent.length === 0) return query;

  // After a lost reply, a record is both on the server and in the outbox.
  const stored = query.data ?? [];
  const isUnstored = (item: Item) => !stored.some(({ id }) => id === item.id);
  return { ...query, data: [...unsent.filter(isUnstored), ...stored] };
}

/** A record from its list, or fetched when it lies beyond the pages so far. */
export function useSentRecord<Item extends { id: string }>(
  collection: Collection,
  list: Query<Item[]>,
  id: string,
): Query<Item> {
  const { api } = useAccount();
  const listed = list.data?.find(item => item.id === id);
  const fetched = useQuery({
    queryKey: recordKeys.detail(collection, id),
    queryFn: () => api.get<Item>(`/${collection}/${id}`),
    enabled: !listed,
  });
  return listed
    ? { data: listed, error: null, refetch: list.refetch }
    : fetched;
}
