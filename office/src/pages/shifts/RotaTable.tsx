import { Badge } from '@mantine/core';
import type { Tone } from '@rotalight/core/look/colors';
import type { RotaShift } from '@rotalight/core/shifts/rota';
import { DialogButton } from '../../components/DialogButton';
import { PagedTable } from '../../components/PagedTable';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import type { List } from '../../hooks/useQueries';
import { AssignDialog } from './AssignDialog';
import { CancelShiftDialog } from './CancelShiftDialog';
import { WorkerName } from './cells';
import { ChangeShiftDialog } from './ChangeShiftDialog';

export const statuses: Record<
  RotaShift['status'],
  { label: string; tone: Tone }
> = {
  open: { label: 'Unfilled', tone: 'amber' },
  requested: { label: 'Requested', tone: 'amber' },
  assigned: { label: 'Assigned', tone: 'blue' },
  inProgress: { label: 'On shift', tone: 'green' },
  completed: { label: 'Completed', tone: 'grey' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};

function ShiftActions({ shift }: { shift: RotaShift }) {
  const { status } = shift;
  if (status === 'completed' || status === 'cancelled') return null;
  return (
    <>
      {(status === 'open' || status === 'assigned') && (
        <DialogButton
          size="xs"
          variant={status === 'open' ? 'filled' : 'light'}
          dialog={close => <AssignDialog shift={shift} onClose={close} />}
        >
          {status === 'open' ? 'Assign' : 'Reassign'}
        </DialogButton>
      )}
      <DialogButton
        size="xs"
        variant="light"
        dialog={close => <ChangeShiftDialog shift={shift} onClose={close} />}
      >
        Change
      </DialogButton>
      <DialogButton
        size="xs"
        variant="subtle"
        color="red"
        dialog={close => <CancelShiftDialog shift={shift} onClose={close} />}
      >
        Cancel
      </DialogButton>
    </>
  );
}

export function RotaTable({ list }: { list: List<RotaShift> }) {
  const format = useFormat();
  return (
    <PagedTable
      list={list}
      columns={{
        When: shift => (
          <TwoLines
            main={format.day(shift.startAt, 'short', shift.site.timeZone)}
            detail={format.times(shift, shift.site.timeZone)}
          />
        ),
        Shift: ({ role, site, loneWorker }) => (
          <TwoLines
            main={role}
            detail={loneWorker ? `${site.name}, lone working` : site.name}
          />
        ),
        Rate: ({ payRate, rateUnit }) => (
          <TwoLines
            main={format.money(payRate)}
            detail={rateUnit === 'hour' ? 'an hour' : 'a shift'}
          />
        ),
        Worker: ({ assignee }) => assignee && <WorkerName worker={assignee} />,
        Status: ({ status }) => (
          <Badge color={statuses[status].tone}>{statuses[status].label}</Badge>
        ),
      }}
      actions={shift => <ShiftActions shift={shift} />}
      empty="No shifts here. Add some, or look at another day."
    />
  );
}
