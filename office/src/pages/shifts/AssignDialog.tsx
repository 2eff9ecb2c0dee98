import { Badge, Group, Stack } from '@mantine/core';
import type { Candidate, RotaShift } from '@rotalight/core/shifts/rota';
import { fullName } from '@rotalight/core/staff/user';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Dialog } from '../../components/Dialog';
import { PagedTable } from '../../components/PagedTable';
import { SearchBox } from '../../components/SearchBox';
import { ShiftLines, type ShiftOutline } from '../../components/ShiftLines';
import { WorkerName } from '../../components/WorkerName';
import { useCloseDialog } from '../../hooks/useCloseDialog';
import { useList } from '../../hooks/useQueries';
import { api } from '../../services/api';

const blockedReasons = {
  overlaps_shift: 'On another shift',
  unavailable: 'Unavailable',
};

function Freedom({ candidate }: { candidate: Candidate }) {
  const { blockedReason, shortRestMin } = candidate;
  if (blockedReason)
    return <Badge color="grey">{blockedReasons[blockedReason]}</Badge>;
  if (shortRestMin === null) return <Badge color="green">Free</Badge>;
  return (
    <Badge color="amber">
      Free, with {Math.floor(shortRestMin / 60)} h of rest
    </Badge>
  );
}

type Props = { shift: ShiftOutline; holder?: RotaShift['assignee'] };

export function AssignDialog({ shift, holder }: Props) {
  const close = useCloseDialog();
  const [search, setSearch] = useState('');
  const candidates = useList<Candidate>(
    `/admin/shifts/${shift.id}/candidates`,
    { search },
  );
  const isHolder = (candidate: Candidate) => candidate.id === holder?.id;
  const assign = (assigneeId: string | null) =>
    api.post(`/admin/shifts/${shift.id}/assign`, { assigneeId }).then(close);

  const action = (candidate: Candidate) =>
    !isHolder(candidate) && (
      <ActionButton
        size="xs"
        aria-label={`Assign ${fullName(candidate)}`}
        disabled={candidate.blockedReason !== null}
        action={() => assign(candidate.id)}
      >
        Assign
      </ActionButton>
    );

  return (
    <Dialog title="Assign shift" size="xl">
      <Stack>
        <Group justify="space-between">
          <ShiftLines shift={shift} />
          {holder && (
            <ActionButton
              variant="light"
              color="red"
              action={() => assign(null)}
            >
              Unassign {fullName(holder)}
            </ActionButton>
          )}
        </Group>
        <SearchBox label="Search by name" onSearch={setSearch} />
        <PagedTable
          list={candidates}
          columns={{
            Worker: candidate => <WorkerName worker={candidate} />,
            'At that time': candidate =>
              isHolder(candidate) ? (
                <Badge>Holds this shift</Badge>
              ) : (
                <Freedom candidate={candidate} />
              ),
          }}
          actions={action}
          empty={
            search
              ? 'Nobody has that name.'
              : 'Invite workers under Staff first.'
          }
        />
      </Stack>
    </Dialog>
  );
}
