import { Badge, Group } from '@mantine/core';
import { concernsOf, type Concern } from '@rotalight/core/timesheets/concerns';
import type { Timesheet } from '@rotalight/core/timesheets/schemas';

const names: Record<Concern, string> = {
  no_attendance: 'No check-in',
  no_check_out: 'No check-out',
  early_start: 'Earlier start',
  late_end: 'Later end',
  short_break: 'Shorter break',
  off_rota: 'Outside the shift',
  overtime: 'Longer than the shift',
  overlaps: 'Hours claimed twice',
  rejected_before: 'Rejected before',
  signed_early: 'Signed early',
  shift_changed: 'Shift changed',
  clock: 'Wrong clock',
  outside: 'Off site',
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
