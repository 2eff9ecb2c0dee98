import { Button } from '@mantine/core';
import type { List } from '../hooks/useQueries';

type Props<Row> = { list: List<Row>; label?: string };

export function ShowMore<Row>({ list, label = 'Show more' }: Props<Row>) {
  if (!list.hasNextPage) return null;
  return (
    <Button
      variant="light"
      fullWidth
      loading={list.isFetchingNextPage}
      onClick={() => void list.fetchNextPage()}
    >
      {label}
    </Button>
  );
}
