import { Badge, Group, Text } from '@mantine/core';
import type { TodayShift, TodayView } from '@rotalight/core/attendance/today';
import type { Format } from '@rotalight/core/format/createFormat';
import { resolveLabels } from '@rotalight/core/labels/resolve';
import { fullName } from '@rotalight/core/staff/user';
import { SECOND_MS } from '@rotalight/core/time/dates';
import { PagedTable } from '../../components/PagedTable';
import type { TableLayout } from '../../components/RowsTable';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import { useList } from '../../hooks/useQueries';
import { NoteButton } from './NoteButton';
import { WelfareBadge } from './WelfareBadge';

export const keptFresh = { refetchInterval: 15 * SECOND_MS };

const english = resolveLabels({});

function Arrival({ shift }: { shift: TodayShift }) {
  const format = useFormat();
  const { attendance, checkOutNote, site } = shift;
  if (!attendance) return null;
  return (
    <>
      <Group gap={4}>
        {format.time(attendance.checkInAt, site.timeZone)}
        {attendance.flags.map(flag => (
          <Badge key={flag} color="amber">
            {english[`attendance.flag.${flag}`]}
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
      subject={fullName(worker)}
      hint="Say why. This ends any welfare checks, so make sure that they are safe first."
      path={`/admin/attendance/${attendance.id}/check-out`}
    />
  );
}

function layouts(format: Format): Record<TodayView, TableLayout<TodayShift>> {
  const who = ({ worker }: TodayShift) =>
    worker && <TwoLines main={fullName(worker)} detail={worker.phone} />;
  const what = (shift: TodayShift) => (
    <TwoLines
      main={`${shift.role}, ${shift.site.name}`}
      detail={`${format.day(shift.startAt, 'short', shift.site.timeZone)} ${format.times(shift, shift.site.timeZone)}`}
    />
  );
  const progress = ({ checkpoints: { scanned, total } }: TodayShift) =>
    total > 0 && `${scanned} of ${total}`;
  const welfare = (shift: TodayShift) => <WelfareBadge shift={shift} />;
  const checkedIn = {
    Worker: who,
    Shift: what,
    'Checked in': (shift: TodayShift) => <Arrival shift={shift} />,
  };

  return {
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
      empty: 'No shift in the next 24 hours is unfilled.',
    },
  };
}

export function TodayShifts({ view }: { view: TodayView }) {
  const layout = layouts(useFormat())[view];
  const list = useList<TodayShift>('/admin/today/shifts', { view }, keptFresh);
  return <PagedTable list={list} {...layout} />;
}
