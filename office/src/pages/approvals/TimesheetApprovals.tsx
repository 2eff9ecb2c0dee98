import { Checkbox, Stack, Text } from '@mantine/core';
import { fullName } from '@rotalight/core/staff/user';
import type {
  StaffTimesheet,
  Timesheet,
} from '@rotalight/core/timesheets/schemas';
import { useState } from 'react';
import { PagedTable } from '../../components/PagedTable';
import { ReviewButtons } from '../../components/ReviewButtons';
import { ShiftTimes } from '../../components/ShiftTimes';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import { useList } from '../../hooks/useQueries';
import { BulkApproval } from './BulkApproval';
import { Concerns } from './Concerns';

function WorkersWords({ words }: { words?: string | null }) {
  if (!words) return null;
  return (
    <Text size="sm" maw={180} style={{ overflowWrap: 'anywhere' }}>
      “{words}”
    </Text>
  );
}

function Attendance({ timesheet }: { timesheet: Timesheet }) {
  const format = useFormat();
  const { attendance, site } = timesheet.shift;
  const { checkInAt: startAt, checkOutAt: endAt } = attendance ?? {};
  return (
    <Stack gap={4}>
      {startAt && (
        <Text size="sm" fw={500}>
          {endAt
            ? format.times({ startAt, endAt }, site.timeZone)
            : `From ${format.time(startAt, site.timeZone)}`}
        </Text>
      )}
      <Concerns timesheet={timesheet} />
      <WorkersWords words={attendance?.outsideReason} />
    </Stack>
  );
}

export function TimesheetApprovals() {
  const format = useFormat();
  const list = useList<StaffTimesheet>('/admin/timesheets');
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const shown = list.data ?? [];
  // A ticked row leaves the list once it is decided.
  const selectedIds = tickedIds.filter(id => shown.some(row => row.id === id));

  const toggle = (id: string) =>
    setTickedIds(ids =>
      ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
    );
  const dayOf = ({ startAt, shift }: Timesheet) =>
    format.day(startAt, 'short', shift.site.timeZone);
  const nameOf = (row: StaffTimesheet) =>
    `${fullName(row.worker)}’s timesheet for ${dayOf(row)}`;

  return (
    <Stack gap="sm">
      {shown.length > 0 && (
        <BulkApproval
          shown={shown}
          selectedIds={selectedIds}
          onSelect={setTickedIds}
        />
      )}
      <PagedTable
        list={list}
        empty="No timesheets are waiting."
        columns={{
          Worker: row => (
            <Checkbox
              label={
                <TwoLines
                  main={fullName(row.worker)}
                  detail={`${row.shift.role}, ${row.shift.site.name}`}
                />
              }
              aria-label={`Select ${nameOf(row)}`}
              checked={selectedIds.includes(row.id)}
              onChange={() => toggle(row.id)}
            />
          ),
          Shift: ({ shift }) => <ShiftTimes shift={shift} />,
          Attendance: row => <Attendance timesheet={row} />,
          'Signed for': row => (
            <>
              <TwoLines
                main={format.times(row, row.shift.site.timeZone)}
                detail={`${row.breakMin} min break`}
              />
              <WorkersWords words={row.notes} />
            </>
          ),
          Pay: row => (
            <TwoLines
              main={format.money(row.estimatedPay)}
              detail={`${row.hours} h`}
            />
          ),
        }}
        actions={row => (
          <ReviewButtons
            path={`/admin/timesheets/${row.id}/review`}
            subject={nameOf(row)}
          />
        )}
      />
    </Stack>
  );
}
