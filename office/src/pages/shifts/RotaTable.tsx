import { Badge } from '@mantine/core';
import type { Tone } from '@rotalight/core/look/colors';
import type { RotaShift } from '@rotalight/core/shifts/rota';
import { DialogButton } from '../../components/DialogButton';
import { PagedTable } from '../../components/PagedTable';
import { ShiftTimes } from '../../components/ShiftTimes';
import { TwoLines } from '../../components/TwoLines';
import { WorkerName } from '../../components/WorkerName';
import { useFormat } from '../../hooks/useAgency';
import type { List } from '../../hooks/useQueries';
import { AssignDialog } from './AssignDialog';
import { CancelShiftDialog } from './CancelShiftDialog';
import { ChangeRateDialog } from './ChangeRateDialog';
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
  if (status === 'cancelled') return null;
  if (status === 'completed') {
    return (
      <DialogButton
        size="xs"
        variant="light"
        dialog={<ChangeRateDialog shift={shift} />}
      >
        Change rate
      </DialogButton>
    );
  }
  return (
    <>
      {(status === 'open' || status === 'assigned') && (
        <DialogButton
          size="xs"
          variant={status === 'open' ? 'filled' : 'light'}
          dialog={<AssignDialog shift={shift} holder={shift.assignee} />}
        >
          {status === 'open' ? 'Assign' : 'Reassign'}
        </DialogButton>
      )}
      <DialogButton
        size="xs"
        variant="light"
        dialog={<ChangeShiftDialog shift={shift} />}
      >
        Change
      </DialogButton>
      <DialogButton
        size="xs"
        variant="light"
        color="red"
        dialog={<CancelShiftDialog shift={shift} />}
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
        When: shift => <ShiftTimes shift={shift} />,
        Shift: ({ role, site, loneWorker }) => (
          <TwoLines
            main={role}
            detail={loneWorker ? `${site.name}, lone working` : site.name}
          />
        ),
        Rate: ({ payRate, rateUnit }) => (
          <TwoLines
            main={format.money(payRate)}
            detail={rateUnit === 'hour' ? 'hourly' : 'fixed'}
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
