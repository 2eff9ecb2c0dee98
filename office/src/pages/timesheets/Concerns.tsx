import { Badge, Group } from '@mantine/core';
import { concernsOf, type Concern } from '@rotalight/core/timesheets/concerns';
import type { Timesheet } from '@rotalight/core/timesheets/schemas';

const names: Record<Concern, string> = {
  no_attendance: 'No check-in',
  no_check_out: 'No check-out',
  early_start: 'Starts before check-in',
  late_end: 'Ends after check-out',
  short_break: 'Shorter break than planned',
  signed_early: 'Signed before its end',
  shift_changed: 'Shift had changed',
  clock: 'Phone’s clock was wrong',
  outside: 'Checked in off site',
  no_location: 'No position',
  mocked: 'Simulated position',
};

export function Concerns({ timesheet }: { timesheet: Timesheet }) {
  const concerns = concernsOf(timesheet);
  return (
    <Group gap={4}>
      {concerns.length === 0 && <Badge color="green">Matches</Badge>}
      {concerns.map(concern => (
        <Badge key={concern} color="amber">
          {names[concern]}
        </Badge>
      ))}
    </Group>
  );
}
