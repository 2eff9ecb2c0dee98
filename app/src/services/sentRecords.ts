import type { Sender } from './outbox/WriteKind';
import { putFirst } from './pagedCache';

/** What a worker sends in and then reads back, newest first. It names the path too. */
export type Collection = 'expenses' | 'reports';

export const recordKeys = {
  list: (collection: Collection) => [collection, 'list'],
  detail: (collection: Collection, id: string) => [collection, 'detail', id],
};

/** Sends a record, and puts the server's copy at the top of its list. */
export async function sendRecord(
  { api, queryClient }: Sender,
  collection: Collection,
  body: object,
) {
  const record = await api.post<{ id: string }>(`/${collection}`, body);
  const queryKey = recordKeys.list(collection);

  // A fetch that began before the record was stored would leave it out.
  await queryClient.cancelQueries({ queryKey });
  putFirst(queryClient, queryKey, record, other => other.id === record.id);
  void queryClient.invalidateQueries({ queryKey });
}
