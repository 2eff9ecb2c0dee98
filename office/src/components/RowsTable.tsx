import { Card, Group, Table, VisuallyHidden } from '@mantine/core';
import { colors } from '@rotalight/core/look/colors';
import type { ReactNode } from 'react';
import { Empty } from './Empty';

export type TableLayout<Row> = {
  /** Each column's title, and how to draw its cell. */
  columns: Record<string, (row: Row) => ReactNode>;
  /** The buttons at the end of a row. */
  actions?: (row: Row) => ReactNode;
  /** What to say, and to do next, when there are no rows. */
  empty: string;
};

export function RowsTable<Row extends { id: string }>({
  rows,
  columns,
  actions,
  empty,
}: TableLayout<Row> & { rows: Row[] }) {
  if (rows.length === 0) {
    return (
      <Card>
        <Empty>{empty}</Empty>
      </Card>
    );
  }

  return (
    <Card p={0}>
      <Table.ScrollContainer minWidth={400} type="native" tabIndex={0}>
        <Table verticalSpacing="sm" horizontalSpacing="sm">
          <Table.Thead bg={colors.surface}>
            <Table.Tr>
              {Object.keys(columns).map(title => (
                <Table.Th key={title}>{title}</Table.Th>
              ))}
              {actions && (
                <Table.Th pos="relative">
                  <VisuallyHidden>Actions</VisuallyHidden>
                </Table.Th>
              )}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.map(row => (
              <Table.Tr key={row.id}>
                {Object.entries(columns).map(([title, cell]) => (
                  <Table.Td key={title}>{cell(row)}</Table.Td>
                ))}
                {actions && (
                  <Table.Td>
                    <Group
                      gap="xs"
                      justify="flex-end"
                      miw={{ sm: 'max-content' }}
                    >
                      {actions(row)}
                    </Group>
                  </Table.Td>
                )}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
    </Card>
  );
}
