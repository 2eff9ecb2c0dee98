import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Drops a fetch that is under way, as it may have been answered before the change. */
export function refresh(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient
    .cancelQueries({ queryKey })
    .then(() =>
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
    );
}
