import type { Page } from '@rotalight/core/api/paging';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

// Each of these reaches every paged list under a key, whatever its filters.

type Pages<Item> = InfiniteData<Page<Item>>;
type Record = { id: string };

export function findInPages<Item extends Record>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
) {
  return queryClient
    .getQueriesData<Pages<Item>>({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === id);
}

export function changePages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  change: (items: Item[], isFirstPage: boolean) => Item[],
) {
  queryClient.setQueriesData<Pages<Item>>(
    { queryKey },
    list =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({
          ...page,
          items: change(page.items, index === 0),
        })),
      },
  );
}

/** Puts an item at the top, in place of any that it supersedes. */
export function putFirst<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
  isSuperseded: (other: Item) => boolean,
) {
  changePages<Item>(queryClient, queryKey, (items, isFirstPage) => {
    const others = items.filter(other => !isSuperseded(other));
    return isFirstPage ? [item, ...others] : others;
  });
}
