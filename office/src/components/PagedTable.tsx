import { Stack } from '@mantine/core';
import type { List } from '../hooks/useQueries';
import { Loaded } from './Loaded';
import { RowsTable, type TableLayout } from './RowsTable';
import { ShowMore } from './ShowMore';

export function PagedTable<Row extends { id: string }>({
  list,
  ...layout
}: TableLayout<Row> & { list: List<Row> }) {
  return (
    <Stack gap="xs">
      <Loaded query={list}>
        {rows => <RowsTable rows={rows} {...layout} />}
      </Loaded>
      <ShowMore list={list} />
    </Stack>
  );
}
