import { Button, Stack } from '@mantine/core';
import type { List } from '../hooks/useQueries';
import { Loaded } from './Loaded';
import { RowsTable, type TableLayout } from './RowsTable';

export function PagedTable<Row extends { id: string }>({
  list,
  ...layout
}: TableLayout<Row> & { list: List<Row> }) {
  return (
    <Stack gap="xs">
      <Loaded query={list}>
        {rows => <RowsTable rows={rows} {...layout} />}
      </Loaded>
      {list.hasNextPage && (
        <Button
          variant="light"
          loading={list.isFetchingNextPage}
          onClick={() => void list.fetchNextPage()}
        >
          Show more
        </Button>
      )}
    </Stack>
  );
}
