import { Badge, Stack } from '@mantine/core';
import type { ListedUser } from '@rotalight/core/staff/schemas';
import { fullName, type User } from '@rotalight/core/staff/user';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DialogButton } from '../../components/DialogButton';
import { PagedTable } from '../../components/PagedTable';
import { SearchBox } from '../../components/SearchBox';
import { TwoLines } from '../../components/TwoLines';
import { useList } from '../../hooks/useQueries';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { api } from '../../services/api';
import { ProfileDialog } from '../profile/ProfileDialog';
import { PersonDialog } from './PersonDialog';

const employmentNames = {
  employee: 'Employee',
  subcontractor: 'Subcontractor',
};

function Status({ person }: { person: ListedUser }) {
  if (person.status === 'suspended')
    return <Badge color="red">Suspended</Badge>;
  return person.isCheckedIn ? (
    <Badge color="green">On shift</Badge>
  ) : (
    <Badge color="grey">Active</Badge>
  );
}

function SuspendButton({ person }: { person: ListedUser }) {
  const setStatus = (status: User['status']) =>
    api.patch(`/admin/staff/${person.id}`, { status });
  if (person.status === 'suspended') {
    return (
      <ActionButton
        size="xs"
        variant="light"
        action={() => setStatus('active')}
      >
        Restore
      </ActionButton>
    );
  }
  return (
    <ConfirmButton
      size="xs"
      variant="light"
      color="red"
      label="Suspend"
      question={`Suspend ${fullName(person)}?`}
      consequence={
        person.isCheckedIn
          ? 'They are checked in right now. Once suspended they can’t answer a welfare check, ask for help or check out. Reach them first.'
          : 'They are signed out at once, and can’t sign in until you restore them. Any shifts that they hold stay theirs.'
      }
      action={() => setStatus('suspended')}
    />
  );
}

function PersonActions({ person }: { person: ListedUser }) {
  const isSelf = useSignedInUser()?.id === person.id;
  return (
    <>
      {person.role === 'staff' && (
        <DialogButton
          size="xs"
          variant="light"
          dialog={<ProfileDialog userId={person.id} name={fullName(person)} />}
        >
          Profile
        </DialogButton>
      )}
      <DialogButton
        size="xs"
        variant="light"
        dialog={<PersonDialog role={person.role} person={person} />}
      >
        Edit
      </DialogButton>
      {!isSelf && <SuspendButton person={person} />}
    </>
  );
}

export function PeoplePanel({ role }: { role: User['role'] }) {
  const [search, setSearch] = useState('');
  const people = useList<ListedUser>('/admin/staff', { role, search });
  return (
    <Stack>
      <SearchBox label="Search by name or e-mail" onSearch={setSearch} />
      <PagedTable
        list={people}
        columns={{
          Name: person => (
            <TwoLines
              main={fullName(person)}
              detail={
                role === 'staff' && employmentNames[person.employmentType]
              }
            />
          ),
          Contact: person => (
            <TwoLines
              main={
                <span style={{ overflowWrap: 'anywhere' }}>{person.email}</span>
              }
              detail={person.phone ?? 'No phone number'}
            />
          ),
          Status: person => <Status person={person} />,
        }}
        actions={person => <PersonActions person={person} />}
        empty={
          search
            ? 'Nobody matches that.'
            : 'Nobody yet. Invite a worker, or import a list.'
        }
      />
    </Stack>
  );
}
