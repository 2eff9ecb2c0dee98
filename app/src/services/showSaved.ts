import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Puts a saved change in the cache at once. It then fetches afresh, as a fetch
 * that began before the change would otherwise undo it on arrival.
 */
export function showSaved<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  change: (known: Data | undefined) => Data | undefined,
) {
  queryClient.setQueryData<Data>(queryKey, change);
  void queryClient.invalidateQueries({ queryKey });
}
