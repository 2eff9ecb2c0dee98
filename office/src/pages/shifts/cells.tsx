import { Badge, Group, Text } from '@mantine/core';
import type { PendingRequest } from '@rotalight/core/shifts/rota';
import type { Shift } from '@rotalight/core/shifts/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';

export function ShiftLines({ shift }: { shift: Shift }) {
  const format = useFormat();
  const { name, timeZone } = shift.site;
  return (
    <TwoLines
      main={`${shift.role}, ${name}`}
      detail={`${format.day(shift.startAt, 'short', timeZone)}, ${format.times(shift, timeZone)}`}
    />
  );
}

export function WorkerName({ worker }: { worker: PendingRequest['worker'] }) {
  return (
    <Group gap="xs">
      <Text size="sm" fw={500}>
        {fullName(worker)}
      </Text>
      {worker.hasRightToWorkLapsed && (
        <Badge color="red">Right to work lapsed</Badge>
      )}
    </Group>
  );
}
