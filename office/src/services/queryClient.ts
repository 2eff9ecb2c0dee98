import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' } },
});

/** Fetches again what is on screen: all of it, or what came from one path. */
export function refresh(path?: string): Promise<void> {
  return queryClient.invalidateQueries(path ? { queryKey: [path] } : {});
}
