import { Button, Checkbox, Group } from '@mantine/core';
import { limits } from '@rotalight/core/api/limits';
import { concernsOf } from '@rotalight/core/timesheets/concerns';
import type { Timesheet } from '@rotalight/core/timesheets/schemas';
import { ActionButton } from '../../components/ActionButton';
import { api } from '../../services/api';
import { showDone } from '../../services/messages';

async function approveAll(ids: string[]) {
  let total = 0;
  for (let from = 0; from < ids.length; from += limits.pageRows) {
    const { approved } = await api.post<{ approved: number }>(
      '/admin/timesheets/approve',
      {
        ids: ids.slice(from, from + limits.pageRows),
      },
    );
    total += approved;
  }
  showDone(`Timesheets approved: ${total}.`);
}

type Props = {
  shown: Timesheet[];
  selectedIds: string[];
  onSelect: (ids: string[]) => void;
};

export function BulkApproval({ shown, selectedIds, onSelect }: Props) {
  const select = (rows: Timesheet[]) => onSelect(rows.map(row => row.id));
  const matching = shown.filter(row => concernsOf(row).length === 0);
  const count = selectedIds.length;
  const isAllSelected = count === shown.length;

  return (
    <Group pl="md">
      <Checkbox
        label="Select all shown"
        checked={isAllSelected}
        indeterminate={count > 0 && !isAllSelected}
        onChange={() => select(isAllSelected ? [] : shown)}
      />
      <Button variant="subtle" mr="auto" onClick={() => select(matching)}>
        Select those that match ({matching.length})
      </Button>
      <ActionButton
        disabled={count === 0}
        action={() => approveAll(selectedIds)}
      >
        Approve selected ({count})
      </ActionButton>
    </Group>
  );
}
