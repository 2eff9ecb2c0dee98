import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { space } from '../../styles/tokens';
import { Loaded, type Query } from './Loaded';
import { Loading } from './Loading';

type Paging = {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
};

type Props<Item> = {
  query: Query<Item[]> & Partial<Paging>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  empty: ReactElement;
};

/** A virtualised list of cards that pages as it scrolls and refreshes on a pull. */
export function List<Item extends { id: string }>({
  query,
  renderItem,
  header,
  empty,
}: Props<Item>) {
  const pull = usePullToRefresh(query.refetch);

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage)
      void query.fetchNextPage?.();
  }

  return (
    <Loaded query={query}>
      {items => (
        <FlashList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <View style={styles.spaced}>{renderItem(item)}</View>
          )}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.spaced}
          ListEmptyComponent={empty}
          ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
          onEndReached={loadMore}
          refreshControl={<RefreshControl {...pull} />}
          // Or a record added at the top would land out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  spaced: { paddingBottom: space.md },
});
