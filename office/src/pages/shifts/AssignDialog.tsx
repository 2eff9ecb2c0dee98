import { Badge, Group, Modal, Stack } from '@mantine/core';
import type { Candidate, RotaShift } from '@rotalight/core/shifts/rota';
import { fullName } from '@rotalight/core/staff/user';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { PagedTable } from '../../components/PagedTable';
import { SearchBox } from '../../components/SearchBox';
import { useList } from '../../hooks/useQueries';
import { api } from '../../services/api';
import { ShiftLines, WorkerName } from './cells';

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

type Props = { shift: RotaShift; onClose: () => void };

export function AssignDialog({ shift, onClose }: Props) {
  const [search, setSearch] = useState('');
  const candidates = useList<Candidate>(
    `/admin/shifts/${shift.id}/candidates`,
    { search },
  );
  const isHolder = (candidate: Candidate) => candidate.id === shift.assigneeId;
  const assign = (assigneeId: string | null) =>
    api.post(`/admin/shifts/${shift.id}/assign`, { assigneeId }).then(onClose);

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
    <Modal opened title="Assign shift" size="xl" onClose={onClose}>
      <Stack>
        <Group justify="space-between">
          <ShiftLines shift={shift} />
          {shift.assignee && (
            <ActionButton
              variant="light"
              color="red"
              action={() => assign(null)}
            >
              Unassign {fullName(shift.assignee)}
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
    </Modal>
  );
}
