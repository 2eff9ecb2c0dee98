import { Badge, Group, Text } from '@mantine/core';
import type { TodayShift, TodayView } from '@rotalight/core/attendance/today';
import { fullName } from '@rotalight/core/staff/user';
import { SECOND_MS } from '@rotalight/core/time/dates';
import { DialogButton } from '../../components/DialogButton';
import { NoteButton } from '../../components/NoteButton';
import { PagedTable } from '../../components/PagedTable';
import type { TableLayout } from '../../components/RowsTable';
import { ShiftLines } from '../../components/ShiftLines';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useList } from '../../hooks/useQueries';
import { api } from '../../services/api';
import { AssignDialog } from '../shifts/AssignDialog';
import { WelfareBadge } from './WelfareBadge';

export const keptFresh = { refetchInterval: 15 * SECOND_MS };

function Arrival({ shift }: { shift: TodayShift }) {
  const t = useLabels();
  const format = useFormat();
  const { attendance, checkOutNote, site } = shift;
  if (!attendance) return null;
  return (
    <>
      <Group gap={4}>
        {format.time(attendance.checkInAt, site.timeZone)}
        {attendance.flags.map(flag => (
          <Badge key={flag} color="amber">
            {t(`attendance.flag.${flag}`)}
          </Badge>
        ))}
      </Group>
      <Text size="sm">{attendance.outsideReason}</Text>
      {checkOutNote && (
        <Text size="sm">Checked out by the office: {checkOutNote}</Text>
      )}
    </>
  );
}

function checkOutButton({ attendance, worker }: TodayShift) {
  if (!attendance || !worker) return null;
  return (
    <NoteButton
      size="xs"
      variant="light"
      label="Check out"
      title={`Check out ${fullName(worker)}`}
      field="note"
      hint="Say why. This ends any welfare checks, so make sure that they are safe first."
      action={note =>
        api.post(`/admin/attendance/${attendance.id}/check-out`, { note })
      }
    />
  );
}

function assignButton(shift: TodayShift) {
  if (shift.worker) return null;
  return (
    <DialogButton size="xs" dialog={<AssignDialog shift={shift} />}>
      Assign
    </DialogButton>
  );
}

const who = ({ worker }: TodayShift) =>
  worker ? (
    <TwoLines main={fullName(worker)} detail={worker.phone} />
  ) : (
    'Nobody'
  );
const what = (shift: TodayShift) => <ShiftLines shift={shift} />;
const progress = ({ checkpoints: { scanned, total } }: TodayShift) =>
  total > 0 ? `${scanned} of ${total}` : 'None';
const welfare = (shift: TodayShift) => <WelfareBadge shift={shift} />;
const checkedIn = {
  Worker: who,
  Shift: what,
  'Checked in': (shift: TodayShift) => <Arrival shift={shift} />,
};

const layouts: Record<TodayView, TableLayout<TodayShift>> = {
  onShift: {
    columns: { ...checkedIn, Checkpoints: progress, Welfare: welfare },
    actions: checkOutButton,
    empty: 'Nobody is checked in.',
  },
  late: {
    columns: { Worker: who, Shift: what, Welfare: welfare },
    empty: 'Nobody is late.',
  },
  flagged: {
    columns: checkedIn,
    empty: 'No check-in has been flagged in the last 24 hours.',
  },
  unfilled: {
    columns: { Shift: what, 'Requested by': who },
    actions: assignButton,
    empty: 'No shift in the next 24 hours is unfilled.',
  },
};

export function ShiftsPanel({ view }: { view: TodayView }) {
  const list = useList<TodayShift>('/admin/today/shifts', { view }, keptFresh);
  return <PagedTable list={list} {...layouts[view]} />;
}
